// The Swift and Kotlin sources are not compiled in tests, so these assert on the projects that prebuild generates.
import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

import { XcodeProject } from '@bacons/xcode';
import plist from '@expo/plist';
import { XML } from 'expo/config-plugins';

const PROJECT_ROOT = path.resolve(__dirname, '..');
const ANDROID_MAIN = 'android/app/src/main';
const ANDROID_PACKAGE = `${ANDROID_MAIN}/java/com/milepenny/app`;

let outputDirectory;

function runExpoScript(script, ...parameters) {
  return execFileSync(process.execPath, [require.resolve(script), ...parameters], {
    cwd: outputDirectory,
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    encoding: 'utf8',
    stdio: 'pipe',
  });
}

function readOutput(relativePath) {
  return fs.readFileSync(path.resolve(outputDirectory, relativePath), 'utf8');
}

function readXml(relativePath) {
  return XML.parseXMLAsync(readOutput(relativePath));
}

function listFiles(directory, extension) {
  return fs
    .readdirSync(path.join(outputDirectory, directory), { recursive: true })
    .filter((name) => name.endsWith(extension))
    .map((name) => path.join(directory, name));
}

beforeAll(() => {
  outputDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'milepenny-prebuild-'));
  for (const name of ['app.json', 'package.json', 'assets', 'plugins', 'targets']) {
    fs.cpSync(path.join(PROJECT_ROOT, name), path.join(outputDirectory, name), { recursive: true });
  }
  fs.symlinkSync(path.join(PROJECT_ROOT, 'node_modules'), path.join(outputDirectory, 'node_modules'));
  runExpoScript('expo/bin/cli', 'prebuild', '--no-install');
});

afterAll(() => fs.rmSync(outputDirectory, { recursive: true }));

describe('the iOS project', () => {
  let infoPlist, appTarget, widgetTarget;

  beforeAll(() => {
    infoPlist = plist.parse(readOutput('ios/Milepenny/Info.plist'));
    const project = XcodeProject.open(path.join(outputDirectory, 'ios/Milepenny.xcodeproj/project.pbxproj'));
    [appTarget, widgetTarget] = project.rootObject.props.targets;
  });

  function listMembershipExceptions(target) {
    const [group] = widgetTarget.props.fileSystemSynchronizedGroups;
    return group.props.exceptions.find(({ props }) => props.target === target).props.membershipExceptions;
  }

  test('the app adopts the scene life cycle', () => {
    expect(JSON.stringify(infoPlist.UIApplicationSceneManifest)).toContain('EXExpoAppSceneDelegate');
  });

  test('the app embeds the widget extension', () => {
    const { files } = appTarget.getCopyBuildPhaseForTarget(widgetTarget).props;
    expect(files.map(({ props }) => props.fileRef.props.path)).toEqual(['MilepennyWidgets.appex']);
  });

  test('the extension is a WidgetKit extension under the app’s bundle identifier', () => {
    expect(widgetTarget.getDefaultBuildSetting('PRODUCT_BUNDLE_IDENTIFIER')).toBe(
      'com.milepenny.app.widgets',
    );
    expect(plist.parse(readOutput('targets/widgets/Info.plist'))).toEqual({
      NSExtension: { NSExtensionPointIdentifier: 'com.apple.widgetkit-extension' },
    });
  });

  test('the extension supports every iOS version that the app does', () => {
    const versions = [appTarget, widgetTarget].map((target) =>
      String(target.getDefaultBuildSetting('IPHONEOS_DEPLOYMENT_TARGET')),
    );
    expect(versions).toEqual(['16.4', '16.4']);
  });

  test('the extension compiles every Swift file in its directory', () => {
    expect(widgetTarget.props.fileSystemSynchronizedGroups[0].props.path).toBe('widgets');
    expect(listMembershipExceptions(widgetTarget)).toEqual(['Info.plist', 'expo-target.config.js']);
  });

  test('the control’s intent is also a member of the app target', () => {
    expect(listMembershipExceptions(appTarget)).toEqual([
      '_shared/CaptureLink.swift',
      '_shared/StartVoiceIntent.swift',
    ]);
  });

  test('the app target compiles the App Shortcuts', () => {
    const { files } = appTarget.getSourcesBuildPhase().props;
    expect(files.map(({ props }) => props.fileRef.props.path).sort()).toEqual([
      'Milepenny/AppDelegate.swift',
      'Milepenny/CaptureIntents.swift',
      'Milepenny/MilepennyShortcuts.swift',
    ]);
  });

  test('the app registers the scheme of the capture links', () => {
    expect(infoPlist.CFBundleURLTypes[0].CFBundleURLSchemes).toContain('milepenny');
  });

  test('the permission texts are the app’s own, and there is none for Face ID, location or tracking', () => {
    const texts = Object.entries(infoPlist).filter(([key]) => key.endsWith('UsageDescription'));
    expect(Object.fromEntries(texts)).toEqual({
      NSCameraUsageDescription:
        'Milepenny uses the camera to scan your receipts. They are read on this phone.',
      NSPhotoLibraryUsageDescription: 'Milepenny reads the receipt photo you choose, on this phone.',
      NSMicrophoneUsageDescription:
        'Milepenny listens while you say an expense or a trip. The audio stays on this phone and is never saved.',
      NSSpeechRecognitionUsageDescription: 'Milepenny turns what you say into a draft, on this phone only.',
      NSLocalNetworkUsageDescription: expect.stringMatching(/^Expo Dev Launcher/),
    });
  });

  test('a release build strips the development client’s local network permission', () => {
    expect(appTarget.props.buildPhases.map(({ props }) => props.name)).toContain(
      '[Expo Dev Launcher] Strip Local Network Keys for Release',
    );
  });

  test('the app has no push entitlement, nor any other', () => {
    expect(plist.parse(readOutput('ios/Milepenny/Milepenny.entitlements'))).toEqual({});
  });

  test('the app has no background modes', () => {
    expect(infoPlist.UIBackgroundModes).toBeUndefined();
  });

  test('device backups include AsyncStorage', () => {
    expect(infoPlist.RCTAsyncStorageExcludeFromBackup).toBe(false);
  });

  test('the Podfile disables ML Kit, so Apple Vision reads receipts', () => {
    expect(readOutput('ios/Podfile')).toMatch(/^ENV\['EXPO_MLKIT_OCR_DISABLE_MLKIT'\] = '1'$/m);
  });
});

describe('the Android project', () => {
  let manifest, application;

  beforeAll(async () => {
    ({ manifest } = await readXml(`${ANDROID_MAIN}/AndroidManifest.xml`));
    [application] = manifest.application;
  });

  const getName = (element) => element.$['android:name'];
  const findElement = (elements, name) => elements.find((element) => getName(element) === name);
  const listActions = (component) => component['intent-filter'].flatMap(({ action }) => action.map(getName));

  /** The manifests of the autolinked libraries. Those of their Maven dependencies exist only in a Gradle build. */
  function listLibraryManifestPaths() {
    const resolveLibraries = (command) =>
      JSON.parse(runExpoScript('expo/bin/autolinking', command, '--platform', 'android', '--json'));
    const projects = [
      ...resolveLibraries('resolve').modules.flatMap((library) => library.projects),
      ...Object.values(resolveLibraries('react-native-config').dependencies).map(
        (library) => library.platforms.android,
      ),
    ];
    return projects
      .map(({ sourceDir }) => path.join(sourceDir, 'src/main/AndroidManifest.xml'))
      .filter((manifestPath) => fs.existsSync(manifestPath));
  }

  function listRemovedPermissions() {
    return manifest['uses-permission'].filter(({ $ }) => $['tools:node'] === 'remove').map(getName);
  }

  test('merged with the libraries’ manifests, the app requests exactly the permissions that it uses', async () => {
    const libraries = await Promise.all(listLibraryManifestPaths().map(readXml));
    const names = [{ manifest }, ...libraries]
      .flatMap((document) => document.manifest['uses-permission'] ?? [])
      .map(getName)
      .filter((name) => !listRemovedPermissions().includes(name));
    expect([...new Set(names)].sort()).toEqual([
      'android.permission.ACCESS_NETWORK_STATE',
      'android.permission.CAMERA',
      'android.permission.INTERNET',
      'android.permission.POST_NOTIFICATIONS',
      'android.permission.RECEIVE_BOOT_COMPLETED',
      'android.permission.RECORD_AUDIO',
      'android.permission.VIBRATE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ]);
  });

  test('the storage permission is limited to the versions whose camera requires it', () => {
    const permission = findElement(manifest['uses-permission'], 'android.permission.WRITE_EXTERNAL_STORAGE');
    expect(permission.$).toMatchObject({
      'android:maxSdkVersion': '28',
      'tools:replace': 'android:maxSdkVersion',
    });
  });

  test.each([
    ['firebase-messaging', 'com.google.android.c2dm.permission.RECEIVE'],
    ['firebase-messaging', 'android.permission.WAKE_LOCK'],
    ['installreferrer', 'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE'],
    ['androidx.biometric', 'android.permission.USE_BIOMETRIC'],
    ['ShortcutBadger', 'android.permission.READ_APP_BADGE'],
  ])('the Maven dependency %s cannot add %s', (_dependency, permission) => {
    expect(listRemovedPermissions()).toContain(permission);
  });

  test('the service that uploads ML Kit’s metrics is removed', () => {
    const name = 'com.google.android.datatransport.runtime.backends.TransportBackendDiscovery';
    expect(findElement(application.service, name).$['tools:node']).toBe('remove');
  });

  test('Google services are not configured, so Firebase Messaging never starts', () => {
    expect(readOutput('android/app/build.gradle')).not.toContain('google-services');
  });

  test('the AsyncStorage database may grow to 64 MB', () => {
    expect(readOutput('android/gradle.properties')).toMatch(/^AsyncStorage_db_size_in_MB=64$/m);
  });

  test('backup is enabled with the app’s own rules', () => {
    expect(application.$).toMatchObject({
      'android:allowBackup': 'true',
      'android:fullBackupContent': '@xml/backup_rules',
      'android:dataExtractionRules': '@xml/data_extraction_rules',
    });
  });

  test('a cloud backup has only the database, and a device transfer also has the receipts', async () => {
    const database = { $: { domain: 'database', path: '.' } };
    expect(await readXml(`${ANDROID_MAIN}/res/xml/backup_rules.xml`)).toEqual({
      'full-backup-content': { include: [database] },
    });
    expect(await readXml(`${ANDROID_MAIN}/res/xml/data_extraction_rules.xml`)).toEqual({
      'data-extraction-rules': {
        'cloud-backup': [{ include: [database] }],
        'device-transfer': [{ include: [database, { $: { domain: 'file', path: 'receipts' } }] }],
      },
    });
  });

  test('the running activity receives the capture links', () => {
    const activity = findElement(application.activity, '.MainActivity');
    expect(activity.$['android:launchMode']).toBe('singleTask');
    expect(activity['intent-filter'][1].data).toContainEqual({ $: { 'android:scheme': 'milepenny' } });
  });

  test('MainActivity discards a replayed link before the libraries read it', () => {
    expect(readOutput(`${ANDROID_PACKAGE}/MainActivity.kt`)).toMatch(
      /discardReplayedLink\(intent, savedInstanceState\)[^}]*super\.onCreate\(/,
    );
  });

  test('the widget provider receives updates and has its description', () => {
    const receiver = findElement(application.receiver, '.CaptureWidgetProvider');
    expect(listActions(receiver)).toEqual(['android.appwidget.action.APPWIDGET_UPDATE']);
    expect(findElement(receiver['meta-data'], 'android.appwidget.provider').$['android:resource']).toBe(
      '@xml/capture_widget_info',
    );
  });

  test('the widget layout has only views that RemoteViews can inflate', () => {
    const tagNames = readOutput(`${ANDROID_MAIN}/res/layout/capture_widget.xml`).match(/(?<=<)\w+/g);
    expect(new Set(tagNames)).toEqual(new Set(['LinearLayout', 'ImageView', 'TextView']));
  });

  test('only the system can bind the Quick Settings tile', () => {
    const service = findElement(application.service, '.VoiceTileService');
    expect(listActions(service)).toEqual(['android.service.quicksettings.action.QS_TILE']);
    expect(service.$).toMatchObject({
      'android:exported': 'true',
      'android:permission': 'android.permission.BIND_QUICK_SETTINGS_TILE',
    });
  });

  test('the launcher activity declares the shortcuts', () => {
    const activity = findElement(application.activity, '.MainActivity');
    expect(findElement(activity['meta-data'], 'android.app.shortcuts').$['android:resource']).toBe(
      '@xml/capture_shortcuts',
    );
  });

  test('every shortcut starts in a separate task, so it cannot clear an open form', async () => {
    const { shortcuts } = await readXml(`${ANDROID_MAIN}/res/xml/capture_shortcuts.xml`);
    const targetClasses = shortcuts.shortcut.map(({ intent }) => intent[0].$['android:targetClass']);
    expect(targetClasses).toEqual(Array(4).fill('com.milepenny.app.ShortcutTrampolineActivity'));
    expect(findElement(application.activity, '.ShortcutTrampolineActivity').$['android:taskAffinity']).toBe(
      '',
    );
  });

  test.each(['CaptureWidgetProvider', 'VoiceTileService', 'ShortcutTrampolineActivity'])(
    'the manifest’s %s is a class in the app’s package',
    (className) => {
      expect(readOutput(`${ANDROID_PACKAGE}/${className}.kt`)).toMatch(
        new RegExp(`^package com.milepenny.app\n.*\nclass ${className} :`, 's'),
      );
    },
  );

  test('every resource file is well-formed XML', async () => {
    const documents = await Promise.all(listFiles(`${ANDROID_MAIN}/res`, '.xml').map(readXml));
    expect(documents).not.toContain(null);
  });

  test('the capture resources that are referenced are exactly those that are defined', () => {
    const xmlPaths = listFiles(ANDROID_MAIN, '.xml');
    const source = [...xmlPaths, ...listFiles(ANDROID_MAIN, '.kt')].map(readOutput).join('\n');
    const listResources = (text, pattern) =>
      [...text.matchAll(pattern)].map(([, type, name]) => `${type}/${name}`);
    const filePaths = xmlPaths.filter((filePath) => !filePath.includes('/values/')).join('\n');
    const definitions = [
      ...listResources(filePaths, /(\w+)\/(capture_\w+)\.xml/g),
      ...listResources(source, /(?:<|@\+)(\w+)(?: name="|\/)(capture\w+)/gi),
    ];
    const references = listResources(source, /(?:@|\bR\.)(\w+)[/.](capture\w+)/gi);
    expect(references).toContain('id/capture_voice');
    expect(new Set(references)).toEqual(new Set(definitions));
  });
});
