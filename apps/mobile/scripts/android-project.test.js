const fs = require('node:fs');
const path = require('node:path');
const { XMLParser } = require('fast-xml-parser');
const { name: componentName } = require('../app.json');
const { version } = require('../package.json');

const ANDROID_DIRECTORY = path.resolve(__dirname, '../android');

const MAIN_DIRECTORY = path.join(ANDROID_DIRECTORY, 'app/src/main');
const SOURCE_DIRECTORY = path.join(MAIN_DIRECTORY, 'java/com/saybite/app');
const VIEW_ACTION = { name: 'android.intent.action.VIEW' };

const parser = new XMLParser({
  ignoreAttributes: false,
  attributeNamePrefix: '',
  removeNSPrefix: true,
  isArray: (_name, _path, _isLeaf, isAttribute) => !isAttribute,
});

const readText = filePath => fs.readFileSync(path.resolve(ANDROID_DIRECTORY, filePath), 'utf8');
const parseXml = xmlPath => parser.parse(readText(path.join(MAIN_DIRECTORY, xmlPath)), true);
const findByName = (elements, name) => elements.find(element => element.name === name);

const [manifest] = parseXml('AndroidManifest.xml').manifest;
const [application] = manifest.application;
const mainActivity = findByName(application.activity, '.MainActivity');

describe('the manifest', () => {
  it('requests location while in use, the network and the microphone', () => {
    expect(manifest['uses-permission'].map(permission => permission.name)).toEqual([
      'android.permission.ACCESS_COARSE_LOCATION',
      'android.permission.ACCESS_FINE_LOCATION',
      'android.permission.INTERNET',
      'android.permission.RECORD_AUDIO',
    ]);
  });

  it.each([
    ['speech recognizers', { action: [{ name: 'android.speech.RecognitionService' }] }],
    ['Google Maps', { action: [VIEW_ACTION], data: [{ scheme: 'google.navigation' }] }],
  ])('allows a query for %s', (_, expectedIntent) => {
    expect(manifest.queries[0].intent).toContainEqual(expectedIntent);
  });

  it('takes the Maps key from a placeholder that Gradle sets', () => {
    const { value } = findByName(application['meta-data'], 'com.google.android.geo.API_KEY');
    const [, placeholder] = value.match(/^\$\{(\w+)\}$/);

    expect(readText('app/build.gradle')).toContain(`manifestPlaceholders["${placeholder}"]`);
  });

  it('leaves cleartext traffic to React Native, which allows it in debug builds only', () => {
    expect(application.usesCleartextTraffic).toBe('${usesCleartextTraffic}');
  });

  it.each([
    ['launchMode', 'singleTask'],
    ['screenOrientation', 'portrait'],
    ['windowSoftInputMode', 'adjustResize'],
  ])("sets the main activity's %s to %s", (attribute, expectedValue) => {
    expect(mainActivity[attribute]).toBe(expectedValue);
  });

  it.each([application, ...application.activity])('names the existing class $name', ({ name }) => {
    const className = name.slice(1);

    expect(readText(`${SOURCE_DIRECTORY}/${className}.kt`)).toContain(`class ${className} `);
  });
});

describe('saybite://listen', () => {
  it('opens the main activity from apps, but not from web pages', () => {
    expect(mainActivity['intent-filter']).toContainEqual({
      action: [VIEW_ACTION],
      category: [{ name: 'android.intent.category.DEFAULT' }],
      data: [{ scheme: 'saybite', host: 'listen' }],
    });
  });

  it('is a launcher shortcut', () => {
    const { resource } = findByName(mainActivity['meta-data'], 'android.app.shortcuts');
    const [shortcut] = parseXml(`res/${resource.slice(1)}.xml`).shortcuts[0].shortcut;

    expect(shortcut.intent[0]).toEqual({
      action: VIEW_ACTION.name,
      data: 'saybite://listen',
      targetClass: 'com.saybite.app.ShortcutActivity',
      targetPackage: readText('app/build.gradle').match(/applicationId "(.+)"/)[1],
    });
  });
});

describe('the history database', () => {
  it('is excluded from backups before Android 12', () => {
    expect(application.allowBackup).toBe('false');
  });

  it.each(['cloud-backup', 'device-transfer'])('is excluded from %s', section => {
    const rules = parseXml(`res/${application.dataExtractionRules.slice(1)}.xml`);

    expect(rules['data-extraction-rules'][0][section][0].exclude).toContainEqual({
      domain: 'database',
      path: '.',
    });
  });
});

describe('the resources', () => {
  const xmlPaths = fs
    .readdirSync(MAIN_DIRECTORY, { recursive: true })
    .filter(filePath => filePath.endsWith('.xml'));

  function listDefinedResources(xmlPath) {
    const [directoryType] = path.basename(path.dirname(xmlPath)).split('-');
    if (directoryType !== 'values') {
      return [`@${directoryType}/${path.basename(xmlPath, '.xml')}`];
    }
    return Object.entries(parseXml(xmlPath).resources[0]).flatMap(([type, elements]) =>
      elements.map(element => `@${type}/${element.name}`),
    );
  }

  it.each(xmlPaths)('define everything that %s references', xmlPath => {
    const references = JSON.stringify(parseXml(xmlPath)).match(/@\w+\/\w+/g) ?? [];

    expect(xmlPaths.flatMap(listDefinedResources)).toEqual(expect.arrayContaining(references));
  });
});

describe('the Gradle project', () => {
  it('has the version of package.json', () => {
    expect(readText('app/build.gradle')).toContain(`versionName "${version}"`);
  });

  it('starts the component that index.js registers', () => {
    expect(readText(`${SOURCE_DIRECTORY}/MainActivity.kt`)).toContain(`= "${componentName}"`);
  });

  it('compiles geolocation against the Play services version of react-native-maps', () => {
    const mapsBuildScript = readText(require.resolve('react-native-maps/android/build.gradle'));
    const [, mapsVersion] = mapsBuildScript.match(/play-services-location:.*'([\d.]+)'/);

    expect(readText('build.gradle')).toContain(`playServicesLocationVersion = "${mapsVersion}"`);
  });

  it.each(['settings.gradle', 'app/build.gradle'])('finds node_modules from %s', scriptPath => {
    const [relativePath] = readText(scriptPath).match(/(\.\.\/)+node_modules/);

    expect(
      path.resolve(ANDROID_DIRECTORY, path.dirname(scriptPath), relativePath, 'react-native'),
    ).toBe(path.dirname(require.resolve('react-native/package.json')));
  });
});
