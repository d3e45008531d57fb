import { execFile } from 'node:child_process';
import { globSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { promisify } from 'node:util';

const APP_DIRECTORY = path.resolve(import.meta.dirname, '../../apps/mobile');

/** Runs the command with which Gradle and CocoaPods find the native modules. */
export async function runAutolinking(command: 'resolve' | 'react-native-config', platform: string) {
  const { stdout } = await promisify(execFile)(
    'npx',
    ['expo-modules-autolinking', command, '--platform', platform, '--json'],
    { cwd: APP_DIRECTORY },
  );
  return JSON.parse(stdout);
}

/** Reads the files that match `pattern` in the Android project of every autolinked module. */
export async function readAndroidModuleFiles(pattern: string) {
  const [{ modules }, { dependencies }] = await Promise.all([
    runAutolinking('resolve', 'android'),
    runAutolinking('react-native-config', 'android'),
  ]);
  const projects = [
    ...modules.flatMap((module) => module.projects ?? []),
    ...Object.values(dependencies).map((dependency) => dependency.platforms.android),
  ];

  return projects.flatMap(({ sourceDir }) =>
    globSync(pattern, { cwd: sourceDir }).map((relativePath) =>
      readFileSync(path.join(sourceDir, relativePath), 'utf8'),
    ),
  );
}
