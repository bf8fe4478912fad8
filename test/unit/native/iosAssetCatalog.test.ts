import path from 'node:path';
import type { PlistObject } from 'plist';
import sharp from 'sharp';
import {
  expectFilesToExist,
  listFiles,
  readPropertyList,
  readText,
  resolvePath,
} from './projectFiles';

const CATALOG_DIRECTORY = 'ios/Fieldloom/Images.xcassets';

test.each(
  listFiles(CATALOG_DIRECTORY, /\.(appiconset|imageset)\/Contents\.json$/),
)('%s names only images that exist', contentsPath => {
  const contents: { images: { filename: string }[] } = JSON.parse(
    readText(contentsPath),
  );

  expectFilesToExist(
    contents.images.map(image =>
      path.join(path.dirname(contentsPath), image.filename),
    ),
  );
});

test('the launch screen names only assets that exist', () => {
  const launchScreen = readPropertyList('ios/Fieldloom/Info.plist')
    .UILaunchScreen as PlistObject;

  expectFilesToExist([
    `${CATALOG_DIRECTORY}/${launchScreen.UIColorName}.colorset`,
    `${CATALOG_DIRECTORY}/${launchScreen.UIImageName}.imageset`,
  ]);
});

test.each(listFiles(`${CATALOG_DIRECTORY}/AppIcon.appiconset`, /\.png$/))(
  '%s is 1024 pixels square without alpha',
  async iconPath => {
    await expect(
      sharp(resolvePath(iconPath)).metadata(),
    ).resolves.toMatchObject({ width: 1024, height: 1024, hasAlpha: false });
  },
);
