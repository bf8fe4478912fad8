import { readdirSync } from 'node:fs';
import {
  runReactNativeCli,
  type AutolinkedLibrary,
  type Platform,
} from '../reactNativeCli';
import { readPackageManifest, type CodegenConfig } from './packageManifest';

function getExpectedPathSuffix(
  platform: Platform,
  config: CodegenConfig,
): string {
  if (config.type === 'components') {
    return `/components/${config.name}/Props.cpp`;
  }
  const extension = platform === 'android' ? 'cpp' : 'mm';
  return `/${config.name}-generated.${extension}`;
}

/** Throws unless codegen emits the native source of every library's spec. */
export function checkCodegen(
  platform: Platform,
  libraries: AutolinkedLibrary[],
  outputDirectory: string,
): void {
  runReactNativeCli([
    'codegen',
    `--platform=${platform}`,
    `--outputPath=${outputDirectory}`,
  ]);

  const generatedPaths = readdirSync(outputDirectory, {
    recursive: true,
    encoding: 'utf8',
  });
  const missingSuffixes = libraries
    .flatMap(library => readPackageManifest(library.root).codegenConfig ?? [])
    .map(config => getExpectedPathSuffix(platform, config))
    .filter(
      suffix => !generatedPaths.some(filePath => filePath.endsWith(suffix)),
    );
  if (missingSuffixes.length > 0) {
    throw new Error(
      `Codegen for ${platform} did not emit: ${missingSuffixes.join(', ')}`,
    );
  }
}
