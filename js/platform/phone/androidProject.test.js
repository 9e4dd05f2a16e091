import appConfig from '../../../app.json';
import packageManifest from '../../../package.json';
import {
  FELLOW_LINKING,
  getLinkedScreenName,
  listFileNames,
  readPublishedAppId,
  readText,
  readXml,
} from '../../../testing/nativeProjects';

const SOURCE_DIRECTORY = 'android/app/src/main';
const RESOURCE_DIRECTORY = `${SOURCE_DIRECTORY}/res`;

const gradleSource = readText('android/app/build.gradle');
const [manifest] = readXml(`${SOURCE_DIRECTORY}/AndroidManifest.xml`).manifest;
const [application] = manifest.application;
const [activity] = application.activity;
const strings = readXml(`${RESOURCE_DIRECTORY}/values/strings.xml`).resources[0].string;

const getGradleValue = (name) => gradleSource.match(new RegExp(`${name} "(.+)"`))[1];
const getMetadata = (element, name) => element['meta-data'].find((item) => item.name === name).resource;
const getString = (reference) => strings.find(({name}) => reference === `@string/${name}`)['#text'];
const readResource = (reference) => readXml(`${RESOURCE_DIRECTORY}/${reference.slice(1)}.xml`);

test('the version is the package version', () => {
  expect(getGradleValue('versionName')).toBe(packageManifest.version);
});

test('the application id is the app id that the server publishes', () => {
  expect(getGradleValue('applicationId')).toBe(readPublishedAppId());
});

test('the activity starts the registered component', () => {
  const classPath = `${getGradleValue('namespace')}${activity.name}`.replaceAll('.', '/');
  expect(readText(`${SOURCE_DIRECTORY}/java/${classPath}.kt`)).toContain(`String = "${appConfig.name}"`);
});

test.each(listFileNames(RESOURCE_DIRECTORY).filter((name) => name.endsWith('.xml')))('%s is well-formed', (name) => {
  expect(() => readXml(`${RESOURCE_DIRECTORY}/${name}`)).not.toThrow();
});

test.each(['cloud-backup', 'device-transfer'])('%s excludes every storage domain', (section) => {
  const [rules] = readResource(application.dataExtractionRules)['data-extraction-rules'];
  const domains = rules[section][0].exclude.map(({domain}) => domain);
  expect(domains).toEqual(['root', 'file', 'database', 'sharedpref', 'external']);
});

describe('links', () => {
  const findFilter = (scheme) => activity['intent-filter'].find(({data}) => data?.[0].scheme === scheme);

  test('the URL scheme has the linking path as its host', () => {
    expect(findFilter('plana').data[0].host).toBe(FELLOW_LINKING.config.path);
  });

  test('the website’s screens are verified app links', () => {
    expect(findFilter('https')).toMatchObject({
      autoVerify: 'true',
      data: [{host: '${serverHost}', pathPrefix: `/${FELLOW_LINKING.config.path}/`}],
    });
  });

  test('Gradle defines the host placeholder', () => {
    expect(gradleSource).toContain('manifestPlaceholders.put("serverHost"');
  });

  test('Gradle defines the asset statements for saved passwords', () => {
    const [, resourceName] = getMetadata(application, 'asset_statements').split('/');
    expect(gradleSource).toContain(`resValue "string", "${resourceName}"`);
  });
});

describe('shortcuts', () => {
  const shortcuts = readResource(getMetadata(activity, 'android.app.shortcuts')).shortcuts[0].shortcut;

  test('each shortcut opens its screen', () => {
    const entries = shortcuts.map(({shortcutShortLabel, intent: [{data}]}) => [
      getString(shortcutShortLabel),
      getLinkedScreenName(data),
    ]);
    expect(Object.fromEntries(entries)).toEqual({'Log case': 'LogCase', Activity: 'Activity'});
  });

  test.each(shortcuts)('$shortcutId targets the activity', ({intent: [intent]}) => {
    expect(intent).toMatchObject({
      targetPackage: getGradleValue('applicationId'),
      targetClass: `${getGradleValue('namespace')}${activity.name}`,
    });
  });

  test.each(shortcuts)('$shortcutId has an icon', ({icon}) => {
    expect(readResource(icon)).toHaveProperty('vector');
  });
});
