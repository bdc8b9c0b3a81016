const { spawnSync } = require('node:child_process');
const fs = require('node:fs');
const os = require('node:os');
const path = require('node:path');
const plist = require('plist');
const xcode = require('xcode');
const { name: componentName } = require('../app.json');
const { version } = require('../package.json');

const IOS_DIRECTORY = path.resolve(__dirname, '../ios');

const readText = relativePath => fs.readFileSync(path.resolve(IOS_DIRECTORY, relativePath), 'utf8');

const info = plist.parse(readText('Saybite/Info.plist'));
const project = xcode
  .project(path.join(IOS_DIRECTORY, 'Saybite.xcodeproj/project.pbxproj'))
  .parseSync();

function getProjectObjects(type) {
  return Object.values(project.hash.project.objects[type]).filter(value => value.isa === type);
}

describe('Info.plist', () => {
  it('registers the saybite scheme', () => {
    expect(info.CFBundleURLTypes.flatMap(type => type.CFBundleURLSchemes)).toEqual(['saybite']);
  });

  it.each(['comgooglemaps', 'maps'])('allows a query for the %s scheme', scheme => {
    expect(info.LSApplicationQueriesSchemes).toContain(scheme);
  });

  it('names the scene delegate', () => {
    const { UISceneConfigurations } = info.UIApplicationSceneManifest;

    expect(UISceneConfigurations.UIWindowSceneSessionRoleApplication).toMatchObject([
      { UISceneDelegateClassName: '$(PRODUCT_MODULE_NAME).SceneDelegate' },
    ]);
  });

  it.each([
    ['NSAppTransportSecurity', { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true }],
    ['RCTAsyncStorageExcludeFromBackup', true],
    ['UILaunchStoryboardName', 'LaunchScreen'],
    ['UISupportedInterfaceOrientations', ['UIInterfaceOrientationPortrait']],
    ['UIViewControllerBasedStatusBarAppearance', false],
  ])('sets %s to %j', (key, expectedValue) => {
    expect(info[key]).toEqual(expectedValue);
  });
});

describe.each(['LocationWhenInUse', 'Microphone', 'SpeechRecognition'])('%s', permission => {
  it('has a usage description', () => {
    expect(info[`NS${permission}UsageDescription`]).toMatch(/^Saybite .+\.$/);
  });

  it('has its permission handler in the Podfile', () => {
    expect(readText('Podfile').match(/^setup_permissions.*/m)[0]).toContain(permission);
  });
});

describe('the privacy manifest', () => {
  const manifest = plist.parse(readText('Saybite/PrivacyInfo.xcprivacy'));

  it('declares no tracking', () => {
    expect(manifest.NSPrivacyTracking).toBe(false);
  });

  it('declares exactly the data that the Google Maps SDK collects', () => {
    const mapsManifestPath = require.resolve(
      'react-native-maps/ios/AirGoogleMaps/Resources/GoogleMapsPrivacy.bundle/PrivacyInfo.xcprivacy',
    );

    expect(manifest.NSPrivacyCollectedDataTypes).toEqual(
      plist.parse(readText(mapsManifestPath)).NSPrivacyCollectedDataTypes,
    );
  });
});

describe('the Xcode project', () => {
  it.each([
    ['AppDelegate.swift', 'Sources'],
    ['SceneDelegate.swift', 'Sources'],
    ['Images.xcassets', 'Resources'],
    ['LaunchScreen.storyboard', 'Resources'],
    ['PrivacyInfo.xcprivacy', 'Resources'],
  ])('builds %s in %s', (fileName, phaseName) => {
    const [phase] = getProjectObjects(`PBX${phaseName}BuildPhase`);

    expect(phase.files.map(file => file.comment)).toContain(`${fileName} in ${phaseName}`);
  });

  it('references exactly the files in Saybite/', () => {
    const referencedPaths = getProjectObjects('PBXFileReference')
      .map(reference => reference.path.replaceAll('"', ''))
      .filter(referencedPath => referencedPath.startsWith('Saybite/'));
    const existingPaths = fs
      .readdirSync(path.join(IOS_DIRECTORY, 'Saybite'))
      .filter(fileName => !fileName.startsWith('.'))
      .map(fileName => `Saybite/${fileName}`);

    expect(referencedPaths.sort()).toEqual(existingPaths.sort());
  });

  it.each(['Debug', 'Release'])('has the version of package.json in %s', configuration => {
    expect(project.getBuildProperty('MARKETING_VERSION', configuration)).toBe(version);
  });

  it('starts the component that index.js registers', () => {
    expect(readText('Saybite/AppDelegate.swift')).toContain(`withModuleName: "${componentName}"`);
  });
});

describe('the "Check release settings" phase', () => {
  const { shellScript } = getProjectObjects('PBXShellScriptBuildPhase').find(
    phase => phase.name === '"Check release settings"',
  );
  let appDirectory;

  beforeEach(() => {
    appDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'saybite-'));
    fs.mkdirSync(path.join(appDirectory, 'ios'));
  });

  afterEach(() => fs.rmSync(appDirectory, { recursive: true }));

  it.each([
    ['Debug', null, 0],
    ['Release', 'API_URL=https://api.example.com', 0],
    ['Release', 'API_URL="https://api.example.com"', 0],
    ['Release', 'API_URL=http://api.example.com', 1],
    ['Release', 'API_URL=', 1],
    ['Release', null, 1],
  ])('in %s with the settings %p exits with %d', (configuration, settings, expectedStatus) => {
    if (settings !== null) {
      fs.writeFileSync(path.join(appDirectory, '.env'), settings);
    }

    const { status } = spawnSync('sh', ['-c', JSON.parse(shellScript)], {
      env: { ...process.env, CONFIGURATION: configuration, SRCROOT: `${appDirectory}/ios` },
    });

    expect(status).toBe(expectedStatus);
  });
});

describe('the app icon', () => {
  const PNG_WIDTH_OFFSET = 16;
  const PNG_COLOR_TYPE_OFFSET = 25;
  const PNG_COLOR_TYPE_RGB = 2;
  const iconDirectory = path.join(IOS_DIRECTORY, 'Saybite/Images.xcassets/AppIcon.appiconset');
  const { images } = JSON.parse(readText(`${iconDirectory}/Contents.json`));

  describe.each(images)('$filename', ({ filename, size, scale }) => {
    const png = fs.readFileSync(path.join(iconDirectory, filename));

    it('has its declared width', () => {
      expect(png.readUInt32BE(PNG_WIDTH_OFFSET)).toBe(parseFloat(size) * parseFloat(scale));
    });

    it('has no alpha channel, which the App Store refuses', () => {
      expect(png[PNG_COLOR_TYPE_OFFSET]).toBe(PNG_COLOR_TYPE_RGB);
    });
  });
});
