import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { checkAutolinking } from './checks/autolinking';
import { checkBundleSources } from './checks/bundleSources';
import { checkCodegen } from './checks/codegen';
import { compileBytecode, findHermesCompiler } from './checks/hermesBytecode';
import { buildReleaseBundle } from './checks/releaseBundle';
import {
  listAutolinkedLibraries,
  PLATFORMS,
  type AutolinkedLibrary,
  type Platform,
} from './reactNativeCli';

function checkPlatform(
  platform: Platform,
  libraries: AutolinkedLibrary[],
  outputDirectory: string,
): void {
  checkAutolinking(platform, libraries);
  console.log(`${platform}: ${libraries.length} libraries are autolinked`);

  checkCodegen(platform, libraries, outputDirectory);
  console.log(`${platform}: codegen emits every library's spec`);

  const { bundlePath, sourceMapPath } = buildReleaseBundle(
    platform,
    outputDirectory,
  );
  checkBundleSources(JSON.parse(readFileSync(sourceMapPath, 'utf8')));
  console.log(`${platform}: the release bundle has no dev/ or test/ module`);

  const compilerPath = findHermesCompiler();
  if (compilerPath === null) {
    console.warn(
      `${platform}: SKIPPED hermesc, which has no binary for this host`,
    );
    return;
  }
  const byteCount = compileBytecode(compilerPath, bundlePath);
  console.log(`${platform}: hermesc compiles the bundle to ${byteCount} bytes`);
}

function checkNativeBuild(): void {
  const libraries = listAutolinkedLibraries();
  for (const platform of PLATFORMS) {
    const outputDirectory = mkdtempSync(path.join(tmpdir(), 'fieldloom-'));
    try {
      checkPlatform(platform, libraries, outputDirectory);
    } finally {
      rmSync(outputDirectory, { recursive: true });
    }
  }
}

checkNativeBuild();
