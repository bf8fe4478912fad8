import { createReadStream } from 'node:fs';
import { resolve } from 'node:path';
import { buffer } from 'node:stream/consumers';
import type { IncomingFile } from '../../src/utils/platform/services';

export function openLocalFile(path: string): IncomingFile {
  // npm runs scripts in the project root. INIT_CWD is the caller's directory.
  const absolutePath = resolve(process.env.INIT_CWD ?? '', path);
  return {
    async readText(maxByteCount) {
      // `end` is inclusive, so an oversized file yields one extra byte.
      const bytes = await buffer(
        createReadStream(absolutePath, { end: maxByteCount }),
      );
      return bytes.length > maxByteCount
        ? null
        : new TextDecoder('utf-8', { fatal: true }).decode(bytes);
    },
  };
}
