import type {
  FileService,
  IncomingFile,
} from '../../../src/utils/platform/services';

function wrapFile(file: File): IncomingFile {
  return {
    readText: async maxByteCount =>
      file.size > maxByteCount
        ? null
        : new TextDecoder('utf-8', { fatal: true }).decode(
            await file.arrayBuffer(),
          ),
  };
}

/** A file dropped on the page stands in for the system's "open with". */
export const browserFiles: FileService = {
  pickFile() {
    return new Promise(resolve => {
      const input = document.createElement('input');
      input.type = 'file';
      input.onchange = input.oncancel = () => {
        const file = input.files?.[0];
        resolve(file ? wrapFile(file) : null);
      };
      input.click();
    });
  },

  subscribeToIncomingFiles(listener) {
    const subscription = new AbortController();
    const options = { signal: subscription.signal };
    window.addEventListener(
      'dragover',
      event => event.preventDefault(),
      options,
    );
    window.addEventListener(
      'drop',
      event => {
        event.preventDefault();
        for (const file of event.dataTransfer?.files ?? []) {
          listener(wrapFile(file));
        }
      },
      options,
    );
    return () => subscription.abort();
  },
};
