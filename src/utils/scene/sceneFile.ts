import { z } from 'zod';
import type { IncomingFile } from '../platform/services';
import { MAX_FILE_BYTE_COUNT } from './limits';
import { parseJson, type ParseResult } from './parseJson';
import {
  completeScene,
  createEnumSchema,
  OBJECT_MESSAGE,
  sceneSchema,
} from './sceneSchema';
import type { IdentitySource, Scene } from './types';

const FILE_FORMAT = 'efield-scene';
const FILE_VERSION = 1;

export const SCENE_FILE_EXTENSION = '.efield.json';
export const INVALID_SCENE_MESSAGE = 'This file is not a valid scene';

const sceneFileSchema = z.object(
  {
    format: createEnumSchema([FILE_FORMAT]),
    version: z.literal(
      FILE_VERSION,
      `must be the number ${FILE_VERSION} for this release of Fieldloom`,
    ),
    scene: sceneSchema,
  },
  OBJECT_MESSAGE,
);

export function serializeSceneFile(scene: Scene): string {
  const file = { format: FILE_FORMAT, version: FILE_VERSION, scene };
  return `${JSON.stringify(file, null, 2)}\n`;
}

export function parseSceneFile(
  text: string,
  identity: IdentitySource,
): ParseResult<Scene> {
  return parseJson(
    text,
    sceneFileSchema.transform(file => completeScene(file.scene, identity)),
  );
}

export async function readSceneFile(
  file: IncomingFile,
  identity: IdentitySource,
): Promise<ParseResult<Scene>> {
  let text: string | null;
  try {
    text = await file.readText(MAX_FILE_BYTE_COUNT);
  } catch {
    return {
      isValid: false,
      cause: 'It could not be opened, or is not UTF-8 text.',
    };
  }
  if (text === null) {
    return { isValid: false, cause: 'It is larger than the limit of 1 MB.' };
  }
  return parseSceneFile(text, identity);
}

/** Derives a base name that is safe in a path and in a `file://` URL. */
export function createFileName(sceneName: string, extension: string): string {
  const stem = sceneName.replace(/[^\p{L}\p{M}\p{N}()+_-]+/gu, ' ').trim();
  return `${stem || 'Scene'}${extension}`;
}
