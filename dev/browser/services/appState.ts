import type { AppStateService } from '../../../src/utils/platform/services';

/** A hidden tab stands in for the background. */
export const browserAppState: AppStateService = {
  subscribeToActivity(listener) {
    const reportActivity = (): void =>
      listener(document.visibilityState === 'visible');
    document.addEventListener('visibilitychange', reportActivity);
    return () =>
      document.removeEventListener('visibilitychange', reportActivity);
  },
};
