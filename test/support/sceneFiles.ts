import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { createIdentitySource } from '../../src/utils/scene/identity';
import { parseSceneFile } from '../../src/utils/scene/sceneFile';
import type { Scene } from '../../src/utils/scene/types';

export function readFixture(path: string) {
  return readFileSync(join(__dirname, '../fixtures', path), 'utf8');
}

export function createFileText(scene: unknown) {
  return JSON.stringify({ format: 'efield-scene', version: 1, scene });
}

export function parseValidFile(text: string) {
  const result = parseSceneFile(text, createIdentitySource());
  if (!result.isValid) {
    throw new Error(`Expected a valid scene file: ${result.cause}`);
  }
  return result.value;
}

export function readReferenceScene(name: string) {
  const baseName = name.toLowerCase().replace(' charge', '').replace(' ', '-');
  return parseValidFile(readFixture(`scenes/${baseName}.efield.json`));
}

export function omitIdsAndDates({
  name,
  law,
  charges,
  display,
  emitter,
}: Scene) {
  return {
    name,
    law,
    charges: charges.map(({ x, y, q, label }) => ({ x, y, q, label })),
    display,
    emitter,
  };
}
