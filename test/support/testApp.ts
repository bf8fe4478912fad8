import { selectIsUnsaved, selectScene } from '../../src/redux/editor/selectors';
import { addCharge } from '../../src/redux/flows/editing';
import { loadLibrary } from '../../src/redux/flows/library';
import { saveSceneAs } from '../../src/redux/flows/saving';
import { restoreStore } from '../../src/redux/restoreStore';
import type { Flow } from '../../src/redux/store';
import {
  promptAnswered,
  type Prompt,
  type PromptAnswer,
} from '../../src/redux/uiSlice';
import { MemoryStorage } from './memoryStorage';

export const CONFIRM: PromptAnswer = { choice: 'confirm', text: '' };
export const DISCARD: PromptAnswer = { choice: 'discard', text: '' };
export const CANCEL: PromptAnswer = { choice: 'cancel', text: '' };

export function enterName(text: string): PromptAnswer {
  return { choice: 'confirm', text };
}

export function createTextFile(text: string) {
  return { readText: async () => text };
}

/** Starts the real store and flows on stand-in services. */
export async function launchApp(storage = new MemoryStorage()) {
  const activityListeners = new Set<(isActive: boolean) => void>();
  const services = {
    storage,
    share: { shareFile: jest.fn() },
    capture: { captureCanvas: jest.fn() },
    files: { pickFile: jest.fn(), subscribeToIncomingFiles: jest.fn() },
    appState: {
      subscribeToActivity(listener: (isActive: boolean) => void) {
        activityListeners.add(listener);
        return () => activityListeners.delete(listener);
      },
    },
  };
  const { store, startPersistence } = await restoreStore(
    services,
    () => 'thumbnail',
  );

  return {
    ...store,
    storage,
    services,
    startPersistence,
    getScene: () => selectScene(store.getState()),
    getNotice: () => store.getState().ui.notice?.message,
    isUnsaved: () => selectIsUnsaved(store.getState()),
    enterBackground: () =>
      activityListeners.forEach(listener => listener(false)),

    async listNames() {
      await store.dispatch(loadLibrary());
      return store
        .getState()
        .library.scenes.map(scene => scene.name)
        .sort();
    },

    /** Adds a charge, saves under `name` and returns the saved scene. */
    async editAndSave(name: string) {
      store.dispatch(addCharge(1));
      await store.dispatch(saveSceneAs(name));
      return selectScene(store.getState());
    },

    /** Runs `flow`, answers its prompts in order and returns those prompts. */
    async runFlow(flow: Flow<Promise<unknown>>, ...answers: PromptAnswer[]) {
      const prompts: Prompt[] = [];
      const unsubscribe = store.subscribe(() => {
        const [pending] = store.getState().ui.prompts;
        if (pending) {
          prompts.push(pending.prompt);
          store.dispatch(
            promptAnswered({
              id: pending.id,
              answer: answers.shift() ?? CANCEL,
            }),
          );
        }
      });
      await store.dispatch(flow);
      unsubscribe();
      return prompts;
    },
  };
}

export type TestApp = Awaited<ReturnType<typeof launchApp>>;
