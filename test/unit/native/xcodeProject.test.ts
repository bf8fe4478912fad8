import {
  PBXFileReference,
  PBXResourcesBuildPhase,
  PBXSourcesBuildPhase,
} from '@bacons/xcode';
import path from 'node:path';
import {
  expectFilesToExist,
  listAttributeValues,
  listFiles,
  readPropertyList,
  readText,
  readXml,
} from './projectFiles';
import { appTarget, xcodeProject } from './xcodeProject';

// The library's podspec copies this directory into the app bundle.
const ICON_FONT_DIRECTORY =
  'node_modules/@react-native-vector-icons/material-design-icons/fonts';

function listFileNames(directory: string, pathPattern: RegExp) {
  return listFiles(directory, pathPattern).map(filePath =>
    path.basename(filePath),
  );
}

function listBuildPhaseFileNames(
  buildPhase: PBXResourcesBuildPhase | PBXSourcesBuildPhase | null,
) {
  const buildFiles = buildPhase?.props.files ?? [];
  return buildFiles.map(buildFile => buildFile.props.fileRef?.getDisplayName());
}

const sourceNames = listBuildPhaseFileNames(
  appTarget.getBuildPhase(PBXSourcesBuildPhase),
);
const resourceNames = listBuildPhaseFileNames(
  appTarget.getBuildPhase(PBXResourcesBuildPhase),
);

test('every object id is defined', () => {
  const objectIds = readText(xcodeProject.filePath).match(/\b[0-9A-F]{24}\b/g);

  expect(new Set(objectIds)).toEqual(new Set(xcodeProject.keys()));
});

test('every file reference exists, except build products and Pods', () => {
  const filePaths = Array.from(xcodeProject.values())
    .filter(object => PBXFileReference.is(object))
    .filter(reference => reference.props.sourceTree !== 'BUILT_PRODUCTS_DIR')
    .map(reference => reference.getRealPath())
    .filter(filePath => !filePath.includes('/Pods/'));

  expectFilesToExist(filePaths);
});

test('every Swift file is compiled', () => {
  expect(new Set(sourceNames)).toEqual(
    new Set(listFileNames('ios/Fieldloom', /\.swift$/)),
  );
});

test.each([
  'Images.xcassets',
  'PrivacyInfo.xcprivacy',
  ...listFileNames('assets/fonts', /\.ttf$/),
])('%s is bundled', fileName => {
  expect(resourceNames).toContain(fileName);
});

test('UIAppFonts lists exactly the icon font and the text fonts', () => {
  expect(readPropertyList('ios/Fieldloom/Info.plist').UIAppFonts).toEqual([
    ...listFileNames(ICON_FONT_DIRECTORY, /\.ttf$/),
    ...listFileNames('assets/fonts', /\.ttf$/),
  ]);
});

test('both configurations target iPhone and iPad', () => {
  const { buildConfigurations } = appTarget.props.buildConfigurationList.props;

  expect(
    buildConfigurations.map(
      ({ props }) => props.buildSettings.TARGETED_DEVICE_FAMILY,
    ),
  ).toEqual(['1,2', '1,2']);
});

test('the scheme references only the app target', () => {
  const scheme = readXml(
    'ios/Fieldloom.xcodeproj/xcshareddata/xcschemes/Fieldloom.xcscheme',
  );
  const targetIds = listAttributeValues(
    scheme,
    'BuildableReference',
    'BlueprintIdentifier',
  );

  expect(new Set(targetIds)).toEqual(new Set([appTarget.uuid]));
});
