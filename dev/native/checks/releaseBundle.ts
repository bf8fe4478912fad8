import path from 'node:path';
import { runReactNativeCli, type Platform } from '../reactNativeCli';

interface ReleaseBundle {
  bundlePath: string;
  sourceMapPath: string;
}

export function buildReleaseBundle(
  platform: Platform,
  outputDirectory: string,
): ReleaseBundle {
  const bundlePath = path.join(outputDirectory, `index.${platform}.bundle`);
  const sourceMapPath = `${bundlePath}.map`;
  runReactNativeCli([
    'bundle',
    '--entry-file=index.js',
    `--platform=${platform}`,
    '--dev=false',
    // Gradle and Xcode also skip minification when the target is Hermes.
    '--minify=false',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${sourceMapPath}`,
    `--assets-dest=${outputDirectory}`,
  ]);
  return { bundlePath, sourceMapPath };
}
