import type { Unsubscribe } from '../../utils/platform/services';
import type { Flow } from '../store';

export function subscribeToActivity(
  listener: (isActive: boolean) => void,
): Flow<Unsubscribe> {
  return (_dispatch, _getState, { services }) =>
    services.appState.subscribeToActivity(listener);
}
