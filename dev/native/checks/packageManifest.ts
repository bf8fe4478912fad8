import { readFileSync } from 'node:fs';
import path from 'node:path';

export interface CodegenConfig {
  name: string;
  type: 'all' | 'components' | 'modules';
}

interface PackageManifest {
  dependencies?: Record<string, string>;
  codegenConfig?: CodegenConfig;
}

export function readPackageManifest(packageDirectory: string): PackageManifest {
  return JSON.parse(
    readFileSync(path.join(packageDirectory, 'package.json'), 'utf8'),
  );
}
