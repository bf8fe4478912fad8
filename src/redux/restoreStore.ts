import type { Services, Unsubscribe } from '../utils/platform/services';
import { createEmptyDocument } from '../utils/scene/document';
import { createIdentitySource } from '../utils/scene/identity';
import { DraftRepository } from '../utils/storage/draftRepository';
import { SceneRepository } from '../utils/storage/sceneRepository';
import { SettingsRepository } from '../utils/storage/settingsRepository';
import { AUTOSAVE_DELAY_MS, startAutosave } from './autosave';
import { createEditorState, type EditorState } from './editor/history';
import { createStore, type AppStore, type FlowDependencies } from './store';

export interface RestoredStore {
  store: AppStore;
  /** Keeps the draft and the settings stored until the result is called. */
  startPersistence: () => Unsubscribe;
}

function hasEdits({ past, future, replacementCount }: EditorState): boolean {
  return past.length > 0 || future.length > 0 || replacementCount > 0;
}

/** Creates the store from the stored draft and settings. Never rejects. */
export async function restoreStore(
  services: Services,
  renderThumbnail: FlowDependencies['renderThumbnail'],
): Promise<RestoredStore> {
  const { storage, appState } = services;
  const draftRepository = new DraftRepository(storage);
  const settingsRepository = new SettingsRepository(storage);
  const [draft, settings] = await Promise.all([
    draftRepository.readDraft(),
    settingsRepository.readSettings(),
  ]);
  const document =
    draft ?? createEmptyDocument(settings.display, createIdentitySource());
  const store = createStore(
    {
      services,
      sceneRepository: new SceneRepository(storage),
      renderThumbnail,
    },
    { editor: createEditorState(document), settings },
  );

  function startPersistence(): Unsubscribe {
    const stopDraftAutosave = startAutosave(store, appState, {
      selectValue: ({ editor }) =>
        draftRepository.hasUnloadedDraft && !hasEdits(editor)
          ? null
          : editor.document,
      writeValue: value => draftRepository.writeDraft(value),
      delayMs: AUTOSAVE_DELAY_MS,
    });
    const stopSettingsAutosave = startAutosave(store, appState, {
      selectValue: state => state.settings,
      writeValue: value => settingsRepository.writeSettings(value),
      delayMs: 0,
    });
    return () => {
      stopDraftAutosave();
      stopSettingsAutosave();
    };
  }

  return { store, startPersistence };
}
