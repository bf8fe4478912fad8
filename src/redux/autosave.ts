import type { AppStateService, Unsubscribe } from '../utils/platform/services';
import { reportSaveFailure } from './flows/messages';
import type { AppStore, RootState } from './store';

export const AUTOSAVE_DELAY_MS = 500;

interface AutosaveOptions<Value> {
  /** Returns the value to store, or null while it must not be stored. */
  selectValue: (state: RootState) => Value | null;
  writeValue: (value: Value) => Promise<void>;
  delayMs: number;
}

/** Writes a value `delayMs` after it changes, and when the app deactivates. */
export function startAutosave<Value>(
  store: AppStore,
  appState: AppStateService,
  { selectValue, writeValue, delayMs }: AutosaveOptions<Value>,
): Unsubscribe {
  let observedValue = selectValue(store.getState());
  let pendingValue: Value | null = null;
  let hasFailed = false;
  let timeout: ReturnType<typeof setTimeout> | undefined;

  async function flushValue(): Promise<void> {
    clearTimeout(timeout);
    timeout = undefined;
    const value = pendingValue;
    if (value === null) {
      return;
    }
    pendingValue = null;
    try {
      await writeValue(value);
      hasFailed = false;
    } catch {
      pendingValue = observedValue;
      // Consecutive failures are reported once, not after every edit.
      if (!hasFailed) {
        store.dispatch(reportSaveFailure());
      }
      hasFailed = true;
    }
  }

  const unsubscribeFromStore = store.subscribe(() => {
    const value = selectValue(store.getState());
    if (value !== observedValue) {
      observedValue = value;
      pendingValue = value;
      // The timer is not restarted, so continuous edits cannot defer the write.
      timeout ??= setTimeout(flushValue, delayMs);
    }
  });
  const unsubscribeFromActivity = appState.subscribeToActivity(isActive => {
    if (!isActive) {
      flushValue();
    }
  });

  return () => {
    unsubscribeFromStore();
    unsubscribeFromActivity();
    flushValue();
  };
}
