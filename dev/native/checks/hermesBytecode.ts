import { execFileSync } from 'node:child_process';
import { statSync } from 'node:fs';
import path from 'node:path';

const COMPILER_PATHS_BY_HOST: Partial<Record<string, string>> = {
  'darwin-arm64': 'hermesc/osx-bin/hermesc',
  'darwin-x64': 'hermesc/osx-bin/hermesc',
  'linux-x64': 'hermesc/linux64-bin/hermesc',
};

/** Returns null on a host without a prebuilt compiler, such as Linux on Arm. */
export function findHermesCompiler(): string | null {
  const relativePath =
    COMPILER_PATHS_BY_HOST[`${process.platform}-${process.arch}`];
  const packageDirectory = path.dirname(require.resolve('hermes-compiler'));
  return relativePath ? path.join(packageDirectory, relativePath) : null;
}

/** Returns the bytecode's size in bytes, and throws on a compile error. */
export function compileBytecode(
  compilerPath: string,
  bundlePath: string,
): number {
  const bytecodePath = `${bundlePath}.hbc`;
  // -w: hermesc warns about every global that the runtime provides.
  execFileSync(compilerPath, [
    '-emit-binary',
    '-O',
    '-w',
    `-out=${bytecodePath}`,
    bundlePath,
  ]);
  return statSync(bytecodePath).size;
}
