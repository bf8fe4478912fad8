import path from 'node:path';
import sharp from 'sharp';
import {
  expectFilesToExist,
  findElements,
  listFiles,
  readText,
  readXml,
  resolvePath,
} from './projectFiles';

const SOURCE_DIRECTORY = 'android/app/src';
const RESOURCE_DIRECTORY = `${SOURCE_DIRECTORY}/main/res`;
const RESOURCE_REFERENCE = /@(color|drawable|mipmap|string|style|xml)\/\w+/g;
const APPCOMPAT_REFERENCE = /\/abc_/;

const xmlPaths = listFiles(SOURCE_DIRECTORY, /\.xml$/);
const buildScript = readText('android/app/build.gradle');

function listFileResources() {
  return listFiles(RESOURCE_DIRECTORY, /\.(png|xml)$/).map(filePath => {
    const { dir, name } = path.parse(filePath);
    const [type] = path.basename(dir).split('-');
    return `@${type}/${name}`;
  });
}

function listValueResources() {
  return listFiles(`${RESOURCE_DIRECTORY}/values`, /\.xml$/)
    .flatMap(filePath => findElements(readXml(filePath), '*'))
    .map(element => `@${element.tagName}/${element.getAttribute('name')}`);
}

test.each(xmlPaths)('%s is well-formed', xmlPath => {
  expect(() => readXml(xmlPath)).not.toThrow();
});

test('every referenced resource is defined', () => {
  const definedResources = [...listFileResources(), ...listValueResources()];
  const references = xmlPaths
    .flatMap(xmlPath => readText(xmlPath).match(RESOURCE_REFERENCE) ?? [])
    .filter(reference => !APPCOMPAT_REFERENCE.test(reference));

  expect(references).not.toHaveLength(0);
  expect(
    references.filter(reference => !definedResources.includes(reference)),
  ).toEqual([]);
});

test.each(['ic_launcher', 'ic_launcher_round'])(
  '%s has all three adaptive layers',
  name => {
    const icon = readXml(`${RESOURCE_DIRECTORY}/mipmap-anydpi-v26/${name}.xml`);

    expect(findElements(icon, '*').map(element => element.tagName)).toEqual([
      'adaptive-icon',
      'background',
      'foreground',
      'monochrome',
    ]);
  },
);

test.each([
  ['mdpi', 108],
  ['hdpi', 162],
  ['xhdpi', 216],
  ['xxhdpi', 324],
  ['xxxhdpi', 432],
])('the %s adaptive foreground is %i pixels square', async (density, size) => {
  const iconPath = resolvePath(
    `${RESOURCE_DIRECTORY}/mipmap-${density}/ic_launcher_foreground.png`,
  );

  await expect(sharp(iconPath).metadata()).resolves.toMatchObject({
    width: size,
    height: size,
  });
});

test('the directory that build.gradle copies contains the text fonts', () => {
  const fontDirectory = buildScript.match(
    /from rootProject\.file\("(.+)"\)/,
  )?.[1];

  expectFilesToExist([
    `android/${fontDirectory}/SourceSans3-Regular.ttf`,
    `android/${fontDirectory}/SourceSans3-SemiBold.ttf`,
  ]);
});

test('build.gradle contains no literal signing password', () => {
  expect(buildScript).not.toMatch(/(store|key)Password[\s=(]*['"]/);
});
