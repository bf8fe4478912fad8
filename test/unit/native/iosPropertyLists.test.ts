import { readPropertyList, readText, readXml } from './projectFiles';

const INFO_PATH = 'ios/Fieldloom/Info.plist';
const PRIVACY_MANIFEST_PATH = 'ios/Fieldloom/PrivacyInfo.xcprivacy';

test.each([INFO_PATH, PRIVACY_MANIFEST_PATH])('%s is well-formed', filePath => {
  expect(() => readXml(filePath)).not.toThrow();
});

describe('Info.plist', () => {
  const info = readPropertyList(INFO_PATH);

  test('has only the purpose string that linking Photos requires', () => {
    const purposeKeys = Object.keys(info).filter(key =>
      key.endsWith('UsageDescription'),
    );

    expect(purposeKeys).toEqual(['NSPhotoLibraryUsageDescription']);
  });

  test('supports every orientation', () => {
    expect(info.UISupportedInterfaceOrientations).toEqual([
      'UIInterfaceOrientationPortrait',
      'UIInterfaceOrientationPortraitUpsideDown',
      'UIInterfaceOrientationLandscapeLeft',
      'UIInterfaceOrientationLandscapeRight',
    ]);
  });

  test('does not opt out of split screen', () => {
    expect(info).not.toHaveProperty('UIRequiresFullScreen');
  });

  test('declares an alternate handler for JSON', () => {
    expect(info.CFBundleDocumentTypes).toMatchObject([
      { LSItemContentTypes: ['public.json'], LSHandlerRank: 'Alternate' },
    ]);
  });

  test('requests a copy of each opened file', () => {
    expect(info.LSSupportsOpeningDocumentsInPlace).toBe(false);
  });

  test('declares a single scene whose delegate class exists', () => {
    expect(info.UIApplicationSceneManifest).toMatchObject({
      UIApplicationSupportsMultipleScenes: false,
      UISceneConfigurations: {
        UIWindowSceneSessionRoleApplication: [
          { UISceneDelegateClassName: '$(PRODUCT_MODULE_NAME).SceneDelegate' },
        ],
      },
    });
    expect(readText('ios/Fieldloom/SceneDelegate.swift')).toContain(
      'class SceneDelegate:',
    );
  });
});

describe('the privacy manifest', () => {
  const privacyManifest = readPropertyList(PRIVACY_MANIFEST_PATH);

  test('declares no tracking and no collected data', () => {
    expect(privacyManifest).toMatchObject({
      NSPrivacyTracking: false,
      NSPrivacyCollectedDataTypes: [],
    });
  });

  test.each([
    ['FileTimestamp', 'C617.1'],
    ['DiskSpace', 'E174.1'],
  ])('covers the %s API that react-native-fs links', (category, reason) => {
    expect(privacyManifest.NSPrivacyAccessedAPITypes).toContainEqual({
      NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${category}`,
      NSPrivacyAccessedAPITypeReasons: [reason],
    });
  });
});
