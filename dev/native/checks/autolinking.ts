import { readdirSync } from 'node:fs';
import path from 'node:path';
import { PROJECT_DIRECTORY } from '../projectDirectory';
import type { AutolinkedLibrary, Platform } from '../reactNativeCli';
import { readPackageManifest } from './packageManifest';

function hasNativeCode(packageName: string): boolean {
  const entries = readdirSync(
    path.join(PROJECT_DIRECTORY, 'node_modules', packageName),
  );
  return entries.some(
    entry => entry === 'android' || entry.endsWith('.podspec'),
  );
}

/** Throws unless `libraries` links every dependency that has native code. */
export function checkAutolinking(
  platform: Platform,
  libraries: AutolinkedLibrary[],
): void {
  const linkedNames = libraries
    .filter(library => library.platforms[platform])
    .map(library => library.name);
  const { dependencies = {} } = readPackageManifest(PROJECT_DIRECTORY);
  const unlinkedNames = Object.keys(dependencies)
    .filter(name => name !== 'react-native' && hasNativeCode(name))
    .filter(name => !linkedNames.includes(name));
  if (unlinkedNames.length > 0) {
    throw new Error(
      `Not autolinked on ${platform}: ${unlinkedNames.join(', ')}`,
    );
  }
}
