import { execFileSync } from 'node:child_process';
import { PROJECT_DIRECTORY } from './projectDirectory';

export const PLATFORMS = ['android', 'ios'] as const;
export type Platform = (typeof PLATFORMS)[number];

/** One entry of `dependencies` in the output of `react-native config`. */
export interface AutolinkedLibrary {
  name: string;
  root: string;
  platforms: {
    android: { sourceDir: string } | null;
    ios: { podspecPath: string } | null;
  };
}

/** Returns stdout, and throws on a non-zero exit code. */
export function runReactNativeCli(cliArguments: string[]): string {
  return execFileSync('npx', ['react-native', ...cliArguments], {
    cwd: PROJECT_DIRECTORY,
    encoding: 'utf8',
  });
}

export function listAutolinkedLibraries(): AutolinkedLibrary[] {
  const config: { dependencies: Record<string, AutolinkedLibrary> } =
    JSON.parse(runReactNativeCli(['config']));
  return Object.values(config.dependencies);
}
