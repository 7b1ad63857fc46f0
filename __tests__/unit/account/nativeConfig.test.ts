import {execFileSync} from 'node:child_process';
import fs from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';

import {LIMITS} from '@/domain/limits';
import {SIGN_IN_PATH} from '@/services/auth/signInRedirect';

const ROOT = path.resolve(__dirname, '../../..');
const MAIN = 'android/app/src/main';
const IMAGES = 'ios/Inkmile/Images.xcassets';

const copy = fs.mkdtempSync(path.join(tmpdir(), 'inkmile-prebuild-'));
const read = file => fs.readFileSync(path.join(copy, file), 'utf8');
const found = (text, pattern) => [...text.matchAll(pattern)].map(hit => hit[1]);

let manifest, plist;

beforeAll(() => {
  for (const name of ['app.json', 'package.json', 'assets', 'plugins'])
    fs.cpSync(path.join(ROOT, name), path.join(copy, name), {recursive: true});
  fs.symlinkSync(
    path.join(ROOT, 'node_modules'),
    path.join(copy, 'node_modules'),
    'junction',
  );
  execFileSync(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'prebuild', '--no-install'],
    {
      cwd: copy,
      stdio: 'pipe',
      env: {
        ...process.env,
        CI: '1',
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
        EXPO_PUBLIC_APP_LINK_HOST: 'inkmile.example',
      },
    },
  );
  manifest = read(`${MAIN}/AndroidManifest.xml`);
  plist = read('ios/Inkmile/Info.plist').replace(/>\s+</g, '><');
}, 180_000);

afterAll(() => fs.rmSync(copy, {recursive: true}));

test('both phones know the app as Inkmile, by its own id and scheme', () => {
  expect(read(`${MAIN}/res/values/strings.xml`)).toContain(
    '"app_name">Inkmile<',
  );
  expect(read('android/app/build.gradle')).toContain(
    "applicationId 'app.inkmile.diary'",
  );
  expect(manifest).toContain('<data android:scheme="inkmile"/>');
  expect(plist).toContain('CFBundleDisplayName</key><string>Inkmile<');
  expect(plist).toContain(
    '<array><string>inkmile</string><string>app.inkmile.diary</string></array>',
  );
});

test("Android verifies the link that Google's sign-in returns to", () => {
  expect(
    manifest.match(/autoVerify="true"[^]*?<\/intent-filter>/)[0],
  ).toContain(
    `"https" android:host="inkmile.example" android:path="${SIGN_IN_PATH}"`,
  );
});

test.each([
  `${MAIN}/res/mipmap-xxxhdpi/ic_launcher_foreground.webp`,
  `${MAIN}/res/mipmap-xxxhdpi/ic_launcher_background.webp`,
  `${MAIN}/res/mipmap-xxxhdpi/ic_launcher_monochrome.webp`,
  `${MAIN}/res/drawable-xxxhdpi/notification_icon.png`,
  `${MAIN}/res/drawable-xxxhdpi/location_foreground_service_icon.png`,
  `${MAIN}/res/drawable-xxxhdpi/splashscreen_logo.png`,
  `${MAIN}/res/drawable-night-xxxhdpi/splashscreen_logo.png`,
  `${IMAGES}/AppIcon.appiconset/App-Icon-1024x1024@1x.png`,
  `${IMAGES}/SplashScreenLogo.imageset/image@3x.png`,
  `${IMAGES}/SplashScreenLogo.imageset/dark_image@3x.png`,
])('%s is drawn', file => {
  expect(fs.statSync(path.join(copy, file)).size).toBeGreaterThan(500);
});

test('the splash is white on a light device and black on a dark one', () => {
  const splash = /"splashscreen_background">(.*?)</g;
  expect(found(read(`${MAIN}/res/values/colors.xml`), splash)).toEqual([
    '#FFFFFF',
  ]);
  expect(found(read(`${MAIN}/res/values-night/colors.xml`), splash)).toEqual([
    '#000000',
  ]);

  const {colors} = JSON.parse(
    read(`${IMAGES}/SplashScreenBackground.colorset/Contents.json`),
  );
  expect(
    colors.map(({appearances, color: {components}}) => [
      appearances?.[0].value ?? 'light',
      ...[components.red, components.green, components.blue].map(Number),
    ]),
  ).toEqual([
    ['light', 1, 1, 1],
    ['dark', 0, 0, 0],
  ]);
  expect(plist).toContain('UIUserInterfaceStyle</key><string>Automatic<');
});

test('iOS starts by a scene, without which iOS 27 ends the app at launch', () => {
  expect(plist).toContain('<string>EXExpoAppSceneDelegate</string>');
  const delegate = read('ios/Inkmile/AppDelegate.swift');
  expect(delegate).toContain('ExpoReactNativeFactoryProvider');
  expect(delegate).not.toContain('startReactNative');
  // The scene hands links on to these.
  expect(delegate.match(/RCTLinkingManager\.application/g)).toHaveLength(2);
});

test('a right-to-left phone does not mirror the English screens', () => {
  expect(read(`${MAIN}/res/values/strings.xml`)).toMatch(
    /supportsRTL".*>false</,
  );
  expect(plist).toContain('supportsRTL</key><false/>');
});

test('iOS asks only for what Inkmile uses, each with its own sentence', () => {
  // A build phase of the development client strips its own from a release.
  const {LocalNetwork, ...sentences} = Object.fromEntries(
    [...plist.matchAll(/NS(\w+)UsageDescription<\/key><string>(.*?)</g)].map(
      hit => hit.slice(1),
    ),
  );
  const about = topic => expect.stringMatching(`^Inkmile .*${topic}.*\\.$`);
  expect(LocalNetwork).toContain('Expo Dev Launcher');
  expect(sentences).toEqual({
    Camera: about('camera'),
    FaceID: about('Face ID'),
    LocationWhenInUse: about('map.*walk'),
    Microphone: about('video'),
    // Never asked for, but App Store Connect refuses an app that links CoreMotion without it.
    Motion: about('motion'),
    PhotoLibrary: about('photos'),
  });
  expect(plist).toContain(
    'UIBackgroundModes</key><array><string>location</string></array>',
  );
  expect(read('ios/Inkmile/Inkmile.entitlements')).not.toContain('<key>');
});

test('Android asks only for what Inkmile uses, counting what its packages add', () => {
  const ofPackages = Object.keys(JSON.parse(read('package.json')).dependencies)
    .map(name => `node_modules/${name}/android/src/main/AndroidManifest.xml`)
    .filter(file => fs.existsSync(path.join(copy, file)))
    .map(read);
  const asked = found(
    [manifest, ...ofPackages].join(),
    /<uses-permission\s+android:name="[\w.]+\.(\w+)"/g,
  );
  const removed = found(manifest, /\.(\w+)" tools:node="remove"/g);

  expect(new Set(asked.filter(name => !removed.includes(name)))).toEqual(
    new Set([
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'ACCESS_MEDIA_LOCATION',
      'ACCESS_NETWORK_STATE',
      'ACCESS_WIFI_STATE',
      'CAMERA',
      // expo-screen-capture, which hides a locked diary, crashes without it.
      'DETECT_SCREEN_CAPTURE',
      'FOREGROUND_SERVICE',
      'FOREGROUND_SERVICE_LOCATION',
      'INTERNET',
      'POST_NOTIFICATIONS',
      'RECEIVE_BOOT_COMPLETED',
      'USE_BIOMETRIC',
      'USE_FINGERPRINT',
      'VIBRATE',
      // The camera needs it before Android 10.
      'WRITE_EXTERNAL_STORAGE',
    ]),
  );
});

test("the diary stays out of Android's backups and transfers", () => {
  expect(manifest).toContain('android:allowBackup="false"');
  const [rules] = found(manifest, /android:dataExtractionRules="@(.*?)"/g);
  for (const way of ['cloud-backup', 'device-transfer']) {
    const section = read(`${MAIN}/res/${rules}.xml`).split(way)[1];
    expect(found(section, /<exclude domain="(\w+)" path="\."/g)).toEqual([
      'root',
      'file',
      'database',
      'sharedpref',
      'external',
    ]);
  }
});

test('a release refuses traffic without TLS', () => {
  expect(manifest).toContain('android:usesCleartextTraffic="false"');
  expect(plist).toContain('NSAllowsArbitraryLoads</key><false/>');
});

test("Android's storage holds 100,000 entries of the greatest length", () => {
  const [megabytes] = found(
    read('android/gradle.properties'),
    /^AsyncStorage_db_size_in_MB=(\d+)$/gm,
  );
  const longestInBytes = (LIMITS.body + LIMITS.title + LIMITS.placeName) * 3;
  expect(megabytes * 2 ** 20).toBeGreaterThan(2 * 100_000 * longestInBytes);
});
