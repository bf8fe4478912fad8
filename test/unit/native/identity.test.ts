import { displayName, name as componentName } from '../../../app.json';
import { version } from '../../../package.json';
import { readPropertyList, readText } from './projectFiles';
import { appTarget } from './xcodeProject';

const APPLICATION_ID = 'app.fieldloom';

test('both systems show the display name of app.json', () => {
  expect(readText('android/app/src/main/res/values/strings.xml')).toContain(
    `<string name="app_name">${displayName}</string>`,
  );
  expect(readPropertyList('ios/Fieldloom/Info.plist').CFBundleDisplayName).toBe(
    displayName,
  );
});

test('both systems start the component that index.js registers', () => {
  expect(
    readText('android/app/src/main/java/app/fieldloom/MainActivity.kt'),
  ).toContain(`getMainComponentName(): String = "${componentName}"`);
  expect(readText('ios/Fieldloom/AppDelegate.swift')).toContain(
    `withModuleName: "${componentName}"`,
  );
});

test('Android has the application id and the package version', () => {
  const buildScript = readText('android/app/build.gradle');

  expect(buildScript).toContain(`applicationId "${APPLICATION_ID}"`);
  expect(buildScript).toContain(`versionName "${version}"`);
});

test.each(['Debug', 'Release'])(
  'iOS %s has the application id and the package version',
  configurationName => {
    const { buildConfigurations } =
      appTarget.props.buildConfigurationList.props;
    const configuration = buildConfigurations.find(
      ({ props }) => props.name === configurationName,
    );

    expect(configuration?.props.buildSettings).toMatchObject({
      PRODUCT_BUNDLE_IDENTIFIER: APPLICATION_ID,
      MARKETING_VERSION: version,
    });
  },
);
