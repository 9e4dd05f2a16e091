import appConfig from '../../../app.json';
import packageManifest from '../../../package.json';
import {
  FELLOW_LINKING,
  getLinkedScreenName,
  listFileNames,
  readPlist,
  readPublishedAppId,
  readText,
  readXcodeProject,
} from '../../../testing/nativeProjects';
import {FONTS} from '../../theme/tokens';

const info = readPlist('ios/Plana/Info.plist');
const project = readXcodeProject();
const targetId = project.getFirstTarget().uuid;
const sceneDelegateSource = readText('ios/Plana/SceneDelegate.swift');

/** The comment of a build file is "<file name> in <phase>". */
const listPhaseFiles = (phase) => phase.files.map(({comment}) => comment.split(' in ')[0]);

describe('Info.plist', () => {
  test('the scene configuration names the scene delegate class', () => {
    const [configuration] = info.UIApplicationSceneManifest.UISceneConfigurations.UIWindowSceneSessionRoleApplication;
    const [, className] = sceneDelegateSource.match(/class (\w+): UIResponder, UIWindowSceneDelegate/);
    expect(configuration.UISceneDelegateClassName).toBe(`$(PRODUCT_MODULE_NAME).${className}`);
  });

  test.each(['NSFaceIDUsageDescription', 'NSPhotoLibraryUsageDescription'])('%s has a purpose string', (key) => {
    expect(info[key]).toMatch(/^Plana uses /);
  });

  test('the URL scheme is a link prefix', () => {
    expect(FELLOW_LINKING.prefixes).toContain(`${info.CFBundleURLTypes[0].CFBundleURLSchemes[0]}://`);
  });

  test('each shortcut opens its screen', () => {
    const shortcuts = info.UIApplicationShortcutItems.map((item) => [
      item.UIApplicationShortcutItemTitle,
      getLinkedScreenName(item.UIApplicationShortcutItemUserInfo.url),
    ]);
    expect(Object.fromEntries(shortcuts)).toEqual({'Log case': 'LogCase', Activity: 'Activity'});
  });

  test('background fetch is permitted', () => {
    expect(info).toMatchObject({
      UIBackgroundModes: ['fetch'],
      BGTaskSchedulerPermittedIdentifiers: ['com.transistorsoft.fetch'],
    });
  });

  test('every font of the theme is registered', () => {
    expect(info.UIAppFonts).toEqual([...Object.values(FONTS), 'MaterialDesignIcons'].map((name) => `${name}.ttf`));
  });
});

describe('the Xcode target', () => {
  test('it compiles every Swift file', () => {
    const swiftFiles = listFileNames('ios/Plana').filter((name) => name.endsWith('.swift'));
    expect(listPhaseFiles(project.pbxSourcesBuildPhaseObj(targetId)).sort()).toEqual(swiftFiles.sort());
  });

  // The icon font is a resource of its pod.
  test('it bundles every font of the theme', () => {
    const fileNames = Object.values(FONTS).map((name) => `${name}.ttf`);
    expect(listPhaseFiles(project.pbxResourcesBuildPhaseObj(targetId))).toEqual(expect.arrayContaining(fileNames));
  });

  test('the scene starts the registered component', () => {
    expect(sceneDelegateSource).toContain(`withModuleName: "${appConfig.name}"`);
  });
});

describe.each(['Debug', 'Release'])('the %s configuration', (configurationName) => {
  const {buildSettings} = Object.values(project.pbxXCBuildConfigurationSection()).find(
    (configuration) => configuration.name === configurationName && configuration.buildSettings.INFOPLIST_FILE,
  );

  test('the version is the package version', () => {
    expect(buildSettings.MARKETING_VERSION).toBe(packageManifest.version);
  });

  test('the bundle id is the app id that the server publishes', () => {
    expect(buildSettings.PRODUCT_BUNDLE_IDENTIFIER).toBe(`"${readPublishedAppId()}"`);
  });

  test('the entitlements associate links and passwords with PLANA_SERVER_HOST', () => {
    expect(readPlist(`ios/${buildSettings.CODE_SIGN_ENTITLEMENTS}`)).toEqual({
      'com.apple.developer.associated-domains': [
        'applinks:$(PLANA_SERVER_HOST)',
        'webcredentials:$(PLANA_SERVER_HOST)',
      ],
    });
  });

  test('PLANA_SERVER_HOST comes from the URL that the bundle uses', () => {
    expect(buildSettings.PLANA_SERVER_HOST).toContain('$(PLANA_SERVER_URL:file');
  });
});
