import path from 'node:path';
import { PROJECT_DIRECTORY } from '../projectDirectory';

const ENTRY_FILE = 'index.js';
const DEVELOPMENT_DIRECTORIES = ['dev', 'test'];

/** Throws if `sourceMap` lists a module from `DEVELOPMENT_DIRECTORIES`. */
export function checkBundleSources(sourceMap: { sources: string[] }): void {
  const sourcePaths = sourceMap.sources.map(source =>
    path.relative(PROJECT_DIRECTORY, source),
  );
  // Without this, a change in Metro's path format would disable the check.
  if (!sourcePaths.includes(ENTRY_FILE)) {
    throw new Error(`sourceMap.sources does not include ${ENTRY_FILE}`);
  }
  const developmentPaths = sourcePaths.filter(sourcePath =>
    DEVELOPMENT_DIRECTORIES.includes(sourcePath.split(path.sep)[0]),
  );
  if (developmentPaths.length > 0) {
    throw new Error(
      `The release bundle contains: ${developmentPaths.join(', ')}`,
    );
  }
}
