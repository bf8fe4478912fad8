import type { Services } from '../services';
import { appStateService } from './appStateService';
import { captureService } from './captureService';
import { createFileService } from './fileService';
import { createKeyValueStorage } from './keyValueStorage';
import { shareService } from './shareService';

/** Call it once per React root: each root has its own initial URL. */
export function createPhoneServices(): Services {
  return {
    storage: createKeyValueStorage(),
    share: shareService,
    capture: captureService,
    files: createFileService(),
    appState: appStateService,
  };
}
