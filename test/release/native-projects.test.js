import assert from 'node:assert/strict';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { after, before, describe, test } from 'node:test';
import { runExpo } from '#dev/expo';
import { inRepository } from '#dev/paths';
import { RELEASE_SETTINGS } from './settings.js';

const ANDROID_PERMISSIONS = [
  'ACCESS_NETWORK_STATE',
  'ACCESS_WIFI_STATE',
  'DETECT_SCREEN_CAPTURE',
  'INTERNET',
  'POST_NOTIFICATIONS',
  'READ_CALENDAR',
  'RECEIVE_BOOT_COMPLETED',
  'USE_BIOMETRIC',
  'USE_FINGERPRINT',
  'VIBRATE',
  'WAKE_LOCK',
  'WRITE_CALENDAR',
];

// Prebuild writes beside the app's settings, so it is given a copy of them.
const project = fs.mkdtempSync(path.join(os.tmpdir(), 'cabletow-prebuild-'));
const read = (file) => fs.readFileSync(path.join(project, file), 'utf8');
const manifest = () => read('android/app/src/main/AndroidManifest.xml');
const infoPlist = () => read('ios/Cabletow/Info.plist').replace(/>\s+</g, '><');

before(() => {
  for (const part of ['app.config.js', 'package.json', 'Src/Assets']) {
    fs.cpSync(inRepository('app', part), path.join(project, part), { recursive: true });
  }
  fs.symlinkSync(inRepository('node_modules'), path.join(project, 'node_modules'), 'junction');
  return runExpo(
    ['prebuild', '--no-install'],
    { ...RELEASE_SETTINGS, CABLETOW_BUILD_NUMBER: '42' },
    project,
  );
});
after(() => fs.rmSync(project, { recursive: true }));

/** As Gradle merges them: what the app and its packages ask for, less what the app removes. */
function mergedPermissions() {
  const packageManifests = Object.keys(JSON.parse(read('package.json')).dependencies)
    .map((name) => `node_modules/${name}/android/src/main/AndroidManifest.xml`)
    .filter((file) => fs.existsSync(path.join(project, file)));
  const everything = [manifest(), ...packageManifests.map(read)]
    .join('')
    .replace(/<!--.*?-->/gs, '');
  const lines = [
    ...everything.matchAll(/<uses-permission[^>]*"android\.permission\.(\w+)"[^>]*>/g),
  ];
  const removed = lines.filter(([line]) => line.includes('"remove"')).map(([, name]) => name);
  return [...new Set(lines.map(([, name]) => name))].filter((name) => !removed.includes(name));
}

describe('the Android project', () => {
  test('has the app’s id, name and build number, and opens cabletow:// links', () => {
    assert.match(read('android/app/build.gradle'), /applicationId 'org\.cabletow\.app'/);
    assert.match(read('android/app/build.gradle'), /versionCode 42\b/);
    assert.match(read('android/app/src/main/res/values/strings.xml'), /"app_name">Cabletow</);
    assert.match(manifest(), /<data android:scheme="cabletow"\/>/);
  });

  test('asks for no permission beyond the agreed list', () => {
    assert.deepEqual(mergedPermissions().sort(), ANDROID_PERMISSIONS);
  });

  test('keeps a lodge’s files and keys out of backups and transfers to a new phone', () => {
    assert.match(manifest(), /android:allowBackup="false"/);
    const [, rulesName] = manifest().match(/android:dataExtractionRules="@xml\/(\w+)"/);
    const rules = read(`node_modules/expo-secure-store/android/src/main/res/xml/${rulesName}.xml`);
    assert.match(rules, /<device-transfer>\s*<include [^>]*>\s*<exclude [^>]*path="SecureStore"/);
    assert.doesNotMatch(rules, /<include domain="(?!sharedpref")/);
  });

  test('is laid out from left to right in every phone language', () => {
    assert.match(read('android/app/src/main/res/values/strings.xml'), /supportsRTL"[^>]*>false</);
  });

  test('needs Android 8, allows no plain HTTP, and packs one C++ runtime', () => {
    assert.match(read('android/gradle.properties'), /android\.minSdkVersion=26/);
    assert.doesNotMatch(manifest(), /usesCleartextTraffic/);
    assert.match(read('android/gradle.properties'), /pickFirsts=\*\*\/libc\+\+_shared\.so/);
  });
});

describe('the iOS project', () => {
  test('has the app’s id, name and build number, and opens cabletow:// links', () => {
    assert.match(
      read('ios/Cabletow.xcodeproj/project.pbxproj'),
      /PRODUCT_BUNDLE_IDENTIFIER = "?org\.cabletow\.app"?;/,
    );
    assert.match(infoPlist(), /CFBundleDisplayName<\/key><string>Cabletow</);
    assert.match(infoPlist(), /CFBundleVersion<\/key><string>42</);
    assert.match(infoPlist(), /CFBundleURLSchemes<\/key><array><string>cabletow</);
  });

  test('gives a reason of its own for each permission', () => {
    const reasons = [...infoPlist().matchAll(/<key>NS(\w+)UsageDescription<\/key><string>(.*?)</g)]
      // The development client's, which it takes out of a release as that is built.
      .filter(([, name]) => name !== 'LocalNetwork');
    assert.deepEqual(
      reasons.map(([, name]) => name),
      ['CalendarsFullAccess', 'Calendars', 'FaceID'],
    );
    for (const [, , reason] of reasons) assert.match(reason, /^Cabletow /);
  });

  test('follows dark mode and may sync in the background', () => {
    assert.match(infoPlist(), /UIUserInterfaceStyle<\/key><string>Automatic</);
    assert.match(
      infoPlist(),
      /UIBackgroundModes<\/key><array>(<string>\w+<\/string>)*<string>processing</,
    );
  });

  test('allows no plain HTTP to the internet, and does not show its files to other apps', () => {
    assert.match(infoPlist(), /NSAllowsArbitraryLoads<\/key><false\/>/);
    assert.doesNotMatch(
      infoPlist(),
      /UIFileSharingEnabled|OpeningDocumentsInPlace|RCTAsyncStorageExcludeFromBackup/,
    );
  });
});
