import { AppState } from 'react-native';
import type { AppStateService, Unsubscribe } from '../services';

function subscribeToActivity(
  listener: (isActive: boolean) => void,
): Unsubscribe {
  const subscription = AppState.addEventListener('change', status =>
    listener(status === 'active'),
  );
  return () => subscription.remove();
}

export const appStateService: AppStateService = { subscribeToActivity };
