import { mkdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';
import { createVariantSvg } from './icons/iconSvg';
import {
  PNG_TARGETS,
  ROUNDED_SQUARE,
  type PngTarget,
} from './icons/iconTargets';
import { PROJECT_DIRECTORY } from './projectDirectory';

const SOURCE_PATH = 'assets/icon/icon.svg';
const FAVICON_PATH = 'dev/browser/public/favicon.svg';

function renderPng(sourceSvg: string, target: PngTarget): Promise<Buffer> {
  const svg = createVariantSvg(sourceSvg, target.variant);
  const image = sharp(Buffer.from(svg))
    .resize(target.pixelSize)
    .grayscale(target.colorMode === 'grayscale');
  if (target.colorMode !== 'rgba') {
    image.removeAlpha();
  }
  return image.png({ compressionLevel: 9 }).toBuffer();
}

async function writeOutput(
  relativePath: string,
  content: Buffer | string,
): Promise<void> {
  const outputPath = path.join(PROJECT_DIRECTORY, relativePath);
  await mkdir(path.dirname(outputPath), { recursive: true });
  await writeFile(outputPath, content);
  console.log(`Wrote ${relativePath}`);
}

async function generateIcons(): Promise<void> {
  const sourceSvg = await readFile(
    path.join(PROJECT_DIRECTORY, SOURCE_PATH),
    'utf8',
  );
  for (const target of PNG_TARGETS) {
    await writeOutput(target.outputPath, await renderPng(sourceSvg, target));
  }
  await writeOutput(FAVICON_PATH, createVariantSvg(sourceSvg, ROUNDED_SQUARE));
}

generateIcons();
