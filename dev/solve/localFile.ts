import { createReadStream } from 'node:fs';
import { buffer } from 'node:stream/consumers';
import type { IncomingFile } from '../../src/utils/platform/services';

export function openLocalFile(path: string): IncomingFile {
  return {
    async readText(maxByteCount) {
      // `end` is inclusive, so an oversized file yields one extra byte.
      const bytes = await buffer(createReadStream(path, { end: maxByteCount }));
      return bytes.length > maxByteCount
        ? null
        : new TextDecoder('utf-8', { fatal: true }).decode(bytes);
    },
  };
}
