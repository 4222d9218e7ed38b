import { execFileSync } from 'node:child_process';
import { cpSync, existsSync, symlinkSync } from 'node:fs';
import path from 'node:path';
import configPlugins from 'expo/config-plugins.js';

const { readAndroidManifestAsync } = configPlugins.AndroidConfig.Manifest;
const ENVIRONMENT = { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };

function runCommand(commandName, args, cwd) {
  const commandPath = path.resolve('node_modules/expo/bin', commandName);
  const options = { cwd, env: ENVIRONMENT, encoding: 'utf8', stdio: 'pipe' };
  return execFileSync(process.execPath, [commandPath, ...args], options);
}

/** Generates the iOS and Android projects in `outputDirectory`, offline and without a mobile SDK. */
export function generateNativeProjects(outputDirectory) {
  for (const name of ['app.json', 'package.json', 'plugins']) {
    cpSync(name, path.join(outputDirectory, name), { recursive: true });
  }
  for (const name of ['assets', 'node_modules']) {
    symlinkSync(path.resolve(name), path.join(outputDirectory, name), 'junction');
  }
  const templatePath = path.resolve('node_modules/expo/template.tgz');
  runCommand('cli', ['prebuild', '--no-install', '--template', templatePath], outputDirectory);
}

/** Returns the main manifest of each Android library that autolinking adds to the app. */
export function listLibraryManifestPaths() {
  const runAutolinking = (commandName) =>
    JSON.parse(runCommand('autolinking', [commandName, '--platform', 'android', '--json']));
  const expoProjects = runAutolinking('resolve').modules.flatMap(({ projects }) => projects);
  const reactNativeProjects = Object.values(runAutolinking('react-native-config').dependencies).map(
    ({ platforms }) => platforms.android,
  );
  return [...expoProjects, ...reactNativeProjects]
    .map(({ sourceDir }) => path.join(sourceDir, 'src/main/AndroidManifest.xml'))
    .filter(existsSync);
}

export async function readManifest(manifestPath) {
  return (await readAndroidManifestAsync(manifestPath)).manifest;
}

/** Returns the attributes of each `uses-permission` element. */
export function listPermissions(manifest) {
  return (manifest['uses-permission'] ?? []).map((element) => element.$);
}
