import { execFileSync } from 'node:child_process';
import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { LANGUAGES } from '@/lib/i18n/languages';

const project = mkdtempSync(join(tmpdir(), 'native-projects-'));
const read = (path: string) => readFileSync(resolve(project, path), 'utf8');

const run = (program: string, ...args: string[]) =>
  execFileSync(resolve('node_modules/.bin', program), args, {
    cwd: project,
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', CI: '1' },
    encoding: 'utf8',
  });

beforeAll(() => {
  for (const name of ['app.config.ts', 'package.json', 'assets', 'plugins'])
    cpSync(name, join(project, name), { recursive: true });
  symlinkSync(resolve('node_modules'), join(project, 'node_modules'));
  run('expo', 'prebuild', '--no-install');
}, 300_000);

afterAll(() => rmSync(project, { recursive: true }));

describe('Android', () => {
  const manifestOf = (build: string) => read(`android/app/src/${build}/AndroidManifest.xml`);

  const linked = (command: string) => JSON.parse(run('expo-modules-autolinking', command, '-p', 'android', '--json'));

  function libraryManifests() {
    const folders: string[] = [
      ...linked('resolve').modules.flatMap((module: any) => module.projects.map((each: any) => each.sourceDir)),
      ...Object.values<any>(linked('react-native-config').dependencies).map((each) => each.platforms.android.sourceDir),
    ];
    return folders
      .map((folder) => join(folder, 'src/main/AndroidManifest.xml'))
      .filter(existsSync)
      .map(read);
  }

  /** As Gradle merges them: of manifests in falling rank, the first to name a permission decides. */
  function mergedPermissions(manifests: string[]) {
    const kept = new Map<string, boolean>();
    for (const [tag] of manifests.join('').matchAll(/<uses-permission[^>]*>/g)) {
      const name = /android:name="(?:android\.permission\.)?([^"]+)"/.exec(tag)![1];
      if (!kept.has(name)) kept.set(name, !tag.includes('tools:node="remove"'));
    }
    return [...kept.keys()].filter((name) => kept.get(name)).sort();
  }

  test('the release has only the permissions that a feature needs, whatever its libraries ask for', () => {
    const libraries = libraryManifests();
    expect(mergedPermissions(libraries)).toContain('INTERNET');
    expect(mergedPermissions([manifestOf('main'), ...libraries])).toEqual([
      'ACCESS_NETWORK_STATE',
      'CAMERA',
      'DETECT_SCREEN_CAPTURE',
      'USE_BIOMETRIC',
      'USE_FINGERPRINT',
      'VIBRATE',
    ]);
  });

  test('the library that reaches iCloud, which also holds Google Drive code, is not linked', () => {
    const names = Object.keys(linked('react-native-config').dependencies);
    expect(names).toContain('react-native-svg');
    expect(names).not.toContain('react-native-cloud-storage');
  });

  test.each(['debug', 'debugOptimized'])('a %s build can reach Metro', (build) => {
    expect(mergedPermissions([manifestOf(build), manifestOf('main')])).toContain('INTERNET');
  });

  test('nothing goes to a cloud backup, and transfer to a new phone is not restricted', () => {
    expect(manifestOf('main')).toContain('android:allowBackup="false"');
    expect(manifestOf('main')).toContain('android:dataExtractionRules="@xml/data_extraction_rules"');
    const rules = read('android/app/src/main/res/xml/data_extraction_rules.xml');
    for (const domain of ['root', 'file', 'database'])
      expect(rules).toContain(`<exclude domain="${domain}" path="." />`);
    expect(rules).not.toMatch(/<include|<device-transfer/);
  });

  test('search has FTS, and the camera is built without the barcode reader', () => {
    expect(read('android/gradle.properties')).toContain('expo.sqlite.enableFTS=true');
    expect(read('android/gradle.properties')).toContain('expo.camera.barcode-scanner-enabled=false');
    expect(JSON.parse(read('package.json')).expo.autolinking.android.buildFromSource).toContain('expo-camera');
  });

  test('it turns every way, lists its languages and takes PDFs from other apps', () => {
    expect(manifestOf('main')).toContain('android:screenOrientation="unspecified"');
    for (const action of ['VIEW', 'SEND', 'SEND_MULTIPLE'])
      expect(manifestOf('main')).toMatch(
        new RegExp(`action.${action}"/>(\\s*<(category|data)[^>]*>)*?\\s*<data[^>]*application/pdf`),
      );
    for (const language of LANGUAGES)
      expect(read('android/app/src/main/res/xml/locales_config.xml')).toContain(`"${language}"`);
  });
});

describe('iOS', () => {
  const APP = 'ios/OfflineScanner';
  const USAGES = ['Camera', 'Contacts', 'FaceID', 'PhotoLibrary'].map((name) => `NS${name}UsageDescription`);

  test('it links neither ML Kit nor a barcode reader, and search has FTS', () => {
    expect(read('ios/Podfile')).toMatch(/^ENV\['EXPO_MLKIT_OCR_DISABLE_MLKIT'\] = '1'$/m);
    expect(JSON.parse(read('ios/Podfile.properties.json'))).toMatchObject({
      'expo.camera.barcode-scanner-enabled': 'false',
      'expo.sqlite.enableFTS': 'true',
    });
  });

  test('it has our own usage texts in every language, and none for the microphone', () => {
    const plist = read(`${APP}/Info.plist`);
    expect(plist.match(/NS\w+UsageDescription/g)?.sort()).toEqual(USAGES);
    expect(plist).not.toContain('Allow $(PRODUCT_NAME)');
    const texts = LANGUAGES.flatMap((language) => {
      const strings = read(`${APP}/Supporting/${language}.lproj/InfoPlist.strings`);
      return USAGES.map((key) => new RegExp(`${key}"? = "(.+)";`).exec(strings)![1]);
    });
    expect(new Set(texts).size).toBe(LANGUAGES.length * USAGES.length);
  });

  test('it runs on tablets every way up, opens PDFs and has its iCloud folder', () => {
    expect(read(`${APP}.xcodeproj/project.pbxproj`)).toContain('TARGETED_DEVICE_FAMILY = "1,2"');
    for (const entry of [
      'LandscapeLeft',
      'LandscapeRight',
      'PortraitUpsideDown',
      'com.adobe.pdf',
      'iCloud.app.offlinescanner',
    ])
      expect(read(`${APP}/Info.plist`)).toContain(entry);
    expect(read(`${APP}/OfflineScanner.entitlements`)).toMatch(
      /ubiquity-container-identifiers<\/key>\s*<array>\s*<string>iCloud.app.offlinescanner/,
    );
  });
});
