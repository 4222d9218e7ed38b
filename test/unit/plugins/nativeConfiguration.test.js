import assert from 'node:assert/strict';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { after, before, test } from 'node:test';
import configPlugins from 'expo/config-plugins.js';
import {
  generateNativeProjects,
  listLibraryManifestPaths,
  listPermissions,
  readManifest,
} from '../../support/nativeProjects.js';

const outputDirectory = mkdtempSync(path.join(tmpdir(), 'casefold-prebuild-'));
const getAndroidPath = (name) => path.join(outputDirectory, 'android/app/src/main', name);
const readAppManifest = () => readManifest(getAndroidPath('AndroidManifest.xml'));
const readIosFile = (name) => readFileSync(path.join(outputDirectory, 'ios', name), 'utf8');
const getName = (attributes) => attributes['android:name'];
const isBlocked = (attributes) => attributes['tools:node'] === 'remove';

before(() => generateNativeProjects(outputDirectory));
after(() => rmSync(outputDirectory, { recursive: true }));

test("with its libraries' manifests merged, Android requests only the permissions in use", async () => {
  const libraryManifests = await Promise.all(listLibraryManifestPaths().map(readManifest));
  const permissions = [await readAppManifest(), ...libraryManifests].flatMap(listPermissions);
  const blockedNames = permissions.filter(isBlocked).map(getName);

  const requestedNames = permissions.map(getName).filter((name) => !blockedNames.includes(name));

  assert.deepEqual([...new Set(requestedNames)].sort(), [
    'android.permission.ACCESS_NETWORK_STATE',
    'android.permission.CAMERA',
    'android.permission.DETECT_SCREEN_CAPTURE',
    'android.permission.INTERNET',
    'android.permission.POST_NOTIFICATIONS',
    'android.permission.RECEIVE_BOOT_COMPLETED',
    'android.permission.SCHEDULE_EXACT_ALARM',
    'android.permission.USE_BIOMETRIC',
    'android.permission.USE_FINGERPRINT',
    'android.permission.VIBRATE',
    'android.permission.WRITE_EXTERNAL_STORAGE',
  ]);
});

test('Android blocks the push permission, which a Maven dependency would add', async () => {
  const blockedNames = listPermissions(await readAppManifest())
    .filter(isBlocked)
    .map(getName);

  assert.ok(blockedNames.includes('com.google.android.c2dm.permission.RECEIVE'));
});

test('Android requests shared storage only up to Android 9', async () => {
  const name = 'android.permission.WRITE_EXTERNAL_STORAGE';

  const permissions = listPermissions(await readAppManifest());

  assert.deepEqual(
    permissions.filter((attributes) => getName(attributes) === name),
    [
      {
        'android:name': name,
        'android:maxSdkVersion': '28',
        'tools:replace': 'android:maxSdkVersion',
      },
    ],
  );
});

test('Android turns off system backups', async () => {
  const [application] = (await readAppManifest()).application;

  assert.equal(application.$['android:allowBackup'], 'false');
});

for (const transferType of ['cloud-backup', 'device-transfer']) {
  test(`Android excludes every storage domain from ${transferType}`, async () => {
    const [application] = (await readAppManifest()).application;
    const resourceName = application.$['android:dataExtractionRules'].replace('@', '');

    const rules = await configPlugins.XML.readXMLAsync({
      path: getAndroidPath(`res/${resourceName}.xml`),
    });

    const domains = ['root', 'file', 'database', 'sharedpref', 'external'];
    const [{ exclude }] = rules['data-extraction-rules'][transferType];
    assert.deepEqual(
      exclude.map(({ $ }) => [$.domain, $.path]),
      domains.map((domain) => [domain, '.']),
    );
  });
}

test('iOS has no entitlement, so neither push nor iCloud', () => {
  assert.doesNotMatch(readIosFile('Casefold/Casefold.entitlements'), /<key>/);
});

test('iOS explains only the camera, Face ID and photos, in plain words', () => {
  const matches = readIosFile('Casefold/Info.plist').matchAll(
    /<key>NS(?!LocalNetwork)(\w+)UsageDescription<\/key>\s*<string>(.*)<\/string>/g,
  );

  assert.deepEqual(Object.fromEntries([...matches].map((match) => match.slice(1))), {
    Camera: 'Casefold uses the camera to scan your papers. Scans stay on this phone.',
    FaceID: 'Casefold uses Face ID to unlock your records.',
    PhotoLibrary: 'Casefold adds only the photos that you choose. They stay on this phone.',
  });
});

test("an iOS release build strips the development client's local network permission", () => {
  assert.match(
    readIosFile('Casefold.xcodeproj/project.pbxproj'),
    /Strip Local Network Keys for Release/,
  );
});

test('iOS keeps the default that excludes AsyncStorage from backups', () => {
  assert.doesNotMatch(readIosFile('Casefold/Info.plist'), /RCTAsyncStorageExcludeFromBackup/);
});

test('iOS does not expose the documents directory to the Files app', () => {
  assert.doesNotMatch(
    readIosFile('Casefold/Info.plist'),
    /UIFileSharingEnabled|LSSupportsOpeningDocumentsInPlace/,
  );
});

test('iOS declares no background mode', () => {
  assert.doesNotMatch(readIosFile('Casefold/Info.plist'), /UIBackgroundModes/);
});
