/** Generates the native projects in a copy of the configuration, and reads what they declare. */
import { execSync } from 'node:child_process';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

const folder = fs.mkdtempSync(path.join(os.tmpdir(), 'puppy-native-'));
const generated = (name: string) => {
  const [file] = ['ios', 'android/app/src/main'].flatMap((root) =>
    fs
      .readdirSync(path.join(folder, root), { recursive: true })
      .filter((each) => each.endsWith(name))
      .map((each) => path.join(folder, root, each)),
  );
  return fs.readFileSync(file, 'utf8');
};

beforeAll(() => {
  for (const name of ['package.json', 'app.json', 'assets', 'plugins'])
    fs.cpSync(name, path.join(folder, name), { recursive: true });
  fs.symlinkSync(path.resolve('node_modules'), path.join(folder, 'node_modules'), 'junction');
  execSync(`node "${path.resolve('scripts/native.mjs')}"`, {
    cwd: folder,
    stdio: 'pipe',
    env: { ...process.env, CI: '1' },
  });
});

afterAll(() => fs.rmSync(folder, { recursive: true }));

test('generating the projects leaves package.json alone', () => {
  expect(fs.readFileSync(path.join(folder, 'package.json'), 'utf8')).toBe(
    fs.readFileSync('package.json', 'utf8'),
  );
});

test.each(['ios', 'android'])('%s links native modules from devDependencies', (platform) => {
  const linked = (command: string) =>
    JSON.parse(
      execSync(`npx expo-modules-autolinking ${command} -p ${platform} --json`).toString(),
    );
  expect(linked('resolve').modules.map(({ packageName }) => packageName)).toEqual(
    expect.arrayContaining(['expo-sqlite', 'expo-notifications', 'expo-quick-actions']),
  );
  expect(linked('react-native-config').dependencies).toHaveProperty('react-native-view-shot');
});

test('iOS has the scheme and the permission texts, and no microphone, push or background mode', () => {
  const info = generated('Info.plist');
  expect(info).toMatch(/CFBundleURLSchemes<\/key>\s*<array>\s*<string>app</);
  expect(info).toMatch(
    /NSCameraUsageDescription<\/key>\s*<string>The camera takes photos of your dog/,
  );
  expect(info).toMatch(/NSPhotoLibraryUsageDescription<\/key>\s*<string>Photos that you choose/);
  expect(info).not.toMatch(/Microphone|UIBackgroundModes/);
  expect(generated('.entitlements')).not.toContain('aps-environment');
});

test('Android has the scheme and exact alarms, and no microphone or overlay', () => {
  const manifest = generated('AndroidManifest.xml');
  expect(manifest).toContain('android:scheme="app"');
  expect(manifest).toContain(
    '<uses-permission android:name="android.permission.SCHEDULE_EXACT_ALARM"/>',
  );
  expect(manifest).not.toContain('USE_EXACT_ALARM');
  for (const name of ['RECORD_AUDIO', 'SYSTEM_ALERT_WINDOW'])
    expect(manifest).toContain(`android.permission.${name}" tools:node="remove"`);
});

test('Android drops a replayed intent before any module reads it', () => {
  expect(generated('MainActivity.kt')).toMatch(
    /fun onCreate[^}]*FLAG_ACTIVITY_LAUNCHED_FROM_HISTORY[^]*super\.onCreate/,
  );
});
