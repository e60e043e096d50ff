// Generates both native projects in a scratch copy, with and without Firebase's service files, and
// checks what went into them. It compiles nothing, so it needs neither Xcode nor the Android SDK.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

const app = join(import.meta.dirname, '..');
const modules = join(app, '../node_modules');
const inputs = [
  'app.config.ts',
  'assets',
  'firebase-files.js',
  'firebase.json',
  'package.json',
  'react-native.config.js',
];

const sampleServiceFiles = {
  'google-services.json': '{"project_info": {"project_id": "sample"}, "client": []}',
  'GoogleService-Info.plist':
    '<?xml version="1.0"?><plist version="1.0"><dict><key>PROJECT_ID</key><string>sample</string></dict></plist>',
};

const alwaysPresent: Record<string, string[]> = {
  'ios/TuningWorkshop/Info.plist': [
    '<string>tuningworkshop</string>',
    '<string>com.example.tuningworkshop</string>',
    'Take photos and videos of a car',
    'NSMicrophoneUsageDescription',
    'BGTaskSchedulerPermittedIdentifiers',
  ],
  'ios/TuningWorkshop/TuningWorkshop.entitlements': ['com.apple.developer.applesignin'],
  'android/app/src/main/AndroidManifest.xml': ['android:scheme="tuningworkshop"', 'notification_icon'],
};

const presentWithFirebase: Record<string, string> = {
  'ios/TuningWorkshop/AppDelegate.swift': 'FirebaseApp.configure()',
  'ios/Podfile': '$RNFirebaseDisableSPM = true',
  'android/app/build.gradle': 'com.google.firebase.crashlytics',
};

function checkPrebuild(project: string, withFirebase: boolean): void {
  const read = (path: string): string => readFileSync(join(project, path), 'utf8');
  const run = (command: string, ...options: string[]): string =>
    execFileSync(join(modules, '.bin', command), options, {
      cwd: project,
      encoding: 'utf8',
      env: { PATH: process.env.PATH, HOME: project, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    });

  for (const input of inputs) cpSync(join(app, input), join(project, input), { recursive: true });
  symlinkSync(modules, join(project, 'node_modules'));
  if (withFirebase) {
    for (const [name, content] of Object.entries(sampleServiceFiles))
      writeFileSync(join(project, name), content);
  }
  run('expo', 'prebuild', '--no-install', '--template', join(modules, 'expo/template.tgz'));

  for (const [path, texts] of Object.entries(alwaysPresent)) {
    for (const text of texts) assert.ok(read(path).includes(text), `${path} lacks ${text}`);
  }
  assert.doesNotMatch(read('android/app/src/main/AndroidManifest.xml'), /usesCleartextTraffic="true"/);
  for (const [path, text] of Object.entries(presentWithFirebase)) {
    assert.equal(read(path).includes(text), withFirebase, `${text} in ${path}`);
  }
  for (const platform of ['ios', 'android']) {
    const linked = JSON.parse(
      run('expo-modules-autolinking', 'react-native-config', '--json', '--platform', platform),
    );
    const isLinked = '@react-native-firebase/crashlytics' in linked.dependencies;
    assert.equal(isLinked, withFirebase, `Crashlytics linked on ${platform}`);
  }
}

for (const withFirebase of [false, true]) {
  const project = mkdtempSync(join(tmpdir(), 'prebuild-'));
  try {
    checkPrebuild(project, withFirebase);
    console.log(`Prebuild passes ${withFirebase ? 'with' : 'without'} Firebase's files.`);
  } finally {
    rmSync(project, { recursive: true });
  }
}
