import { parseArgs } from 'node:util';
import type { Size } from '../../src/utils/interaction/viewport';
import { createIdentitySource } from '../../src/utils/scene/identity';
import {
  INVALID_SCENE_MESSAGE,
  readSceneFile,
} from '../../src/utils/scene/sceneFile';
import { openLocalFile } from './localFile';
import { solveScene } from './solveScene';

const USAGE =
  'Usage: npm run -s solve -- FILE... [--size 800x800] [--seconds 0]';

function parseSize(text: string): Size {
  const match = /^([1-9]\d*)x([1-9]\d*)$/i.exec(text);
  if (!match) {
    throw new Error(`--size must be WIDTHxHEIGHT in points, got "${text}".`);
  }
  return { width: Number(match[1]), height: Number(match[2]) };
}

function parseSeconds(text: string): number {
  const seconds = Number(text);
  if (!Number.isFinite(seconds) || seconds < 0) {
    throw new Error(`--seconds must be a number >= 0, got "${text}".`);
  }
  return seconds;
}

async function solveFiles(): Promise<void> {
  const { values, positionals: paths } = parseArgs({
    allowPositionals: true,
    options: {
      size: { type: 'string', default: '800x800' },
      seconds: { type: 'string', default: '0' },
    },
  });
  const size = parseSize(values.size);
  const seconds = parseSeconds(values.seconds);
  if (paths.length === 0) {
    throw new Error('At least one FILE is required.');
  }
  for (const path of paths) {
    const file = openLocalFile(path);
    const result = await readSceneFile(file, createIdentitySource());
    if (result.isValid) {
      console.log(JSON.stringify(solveScene(result.value, size, seconds)));
    } else {
      const error = `${INVALID_SCENE_MESSAGE}. ${result.cause}`;
      console.log(JSON.stringify({ error }));
      process.exitCode = 1;
    }
  }
}

solveFiles().catch((error: Error) => {
  console.error(`${error.message}\n${USAGE}`);
  process.exitCode = 2;
});
