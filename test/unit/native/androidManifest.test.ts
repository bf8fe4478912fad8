import type { Document } from '@xmldom/xmldom';
import { listAutolinkedLibraries } from '../../../dev/native/reactNativeCli';
import {
  expectFilesToExist,
  findElements,
  listAttributeValues,
  listFiles,
  readText,
  readXml,
} from './projectFiles';

const manifest = readXml('android/app/src/main/AndroidManifest.xml');
const [activity] = findElements(manifest, 'activity');
const librarySourceDirectories = listAutolinkedLibraries().map(
  library => `${library.platforms.android?.sourceDir}/src`,
);

function listPermissions(document: Document) {
  return listAttributeValues(document, 'uses-permission', 'android:name');
}

test('every permission of the app and its libraries is removed in the merge', () => {
  const libraryManifests = librarySourceDirectories.map(directory =>
    readXml(`${directory}/main/AndroidManifest.xml`),
  );
  const declaredPermissions = [manifest, ...libraryManifests].flatMap(
    listPermissions,
  );
  const removedPermissions = findElements(manifest, 'uses-permission')
    .filter(element => element.getAttribute('tools:node') === 'remove')
    .map(element => element.getAttribute('android:name'));

  expect(new Set(declaredPermissions)).toEqual(new Set(removedPermissions));
});

test('no library needs the removed androidx.core receiver permission', () => {
  const sourcePaths = librarySourceDirectories.flatMap(directory =>
    listFiles(directory, /\.(java|kt)$/),
  );
  const callerPaths = sourcePaths.filter(sourcePath =>
    readText(sourcePath).includes('ContextCompat.registerReceiver'),
  );

  expect(sourcePaths).not.toHaveLength(0);
  expect(callerPaths).toEqual([]);
});

test.each(['debug', 'debugOptimized'])(
  'the %s build adds only INTERNET',
  buildType => {
    const overlay = readXml(`android/app/src/${buildType}/AndroidManifest.xml`);

    expect(listPermissions(overlay)).toEqual(['android.permission.INTERNET']);
  },
);

test('the release build has no manifest overlay', () => {
  expect(
    listFiles('android/app/src', /release\/AndroidManifest\.xml$/),
  ).toEqual([]);
});

test.each(['VIEW', 'SEND'])(
  'the activity accepts scene files by %s',
  action => {
    const [intentFilter] = findElements(activity, 'intent-filter').filter(
      element =>
        listAttributeValues(element, 'action', 'android:name').includes(
          `android.intent.action.${action}`,
        ),
    );

    expect(
      listAttributeValues(intentFilter, 'data', 'android:mimeType'),
    ).toEqual(['application/json', 'application/octet-stream']);
    expect(
      listAttributeValues(intentFilter, 'category', 'android:name'),
    ).toContain('android.intent.category.DEFAULT');
  },
);

test.each([
  ['receives files in one instance', 'android:launchMode', 'singleTask'],
  ['supports split screen', 'android:resizeableActivity', 'true'],
  ['supports every orientation', 'android:screenOrientation', 'fullUser'],
])('the activity %s', (_description, attributeName, expected) => {
  expect(activity.getAttribute(attributeName)).toBe(expected);
});

test('every declared class has a source file', () => {
  const classNames = ['application', 'activity'].flatMap(tagName =>
    listAttributeValues(manifest, tagName, 'android:name'),
  );

  expectFilesToExist(
    classNames.map(
      className =>
        `android/app/src/main/java/app/fieldloom/${className.slice(1)}.kt`,
    ),
  );
});
