// Exports the production bundles for iOS and Android, checks their contents and prints their size.
import { execFileSync } from 'node:child_process';
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const PLATFORMS = ['ios', 'android'] as const;
const PROJECT_DIRECTORY = path.resolve(import.meta.dirname, '../apps/mobile');
const OUTPUT_DIRECTORY = path.join(PROJECT_DIRECTORY, 'dist');
const NON_PRODUCTION_PATH_PATTERN = /apps\/mobile\/(dev|test)\/|packages\/test-support\//;

type Platform = (typeof PLATFORMS)[number];

interface ExportMetadata {
  fileMetadata: Record<Platform, { bundle: string }>;
}

function readOutputJson<Content>(relativePath: string): Content {
  return JSON.parse(readFileSync(path.join(OUTPUT_DIRECTORY, relativePath), 'utf8')) as Content;
}

function exportBundles(): void {
  const options = ['--source-maps', ...PLATFORMS.flatMap((platform) => ['--platform', platform])];

  // The Hermes compiler has no build for Linux on Arm.
  if (process.platform === 'linux' && process.arch === 'arm64') options.push('--no-bytecode');

  execFileSync('npx', ['expo', 'export', ...options], { cwd: PROJECT_DIRECTORY, stdio: 'inherit' });
}

function checkBundle(platform: Platform): void {
  const bundlePath = readOutputJson<ExportMetadata>('metadata.json').fileMetadata[platform].bundle;
  const { sources } = readOutputJson<{ sources: string[] }>(`${bundlePath}.map`);

  if (!sources.some((source) => source.endsWith('apps/mobile/src/portal-root.tsx'))) {
    throw new Error(`The source map for platform=${platform} does not list the app's source files`);
  }

  const forbiddenSources = sources.filter((source) => NON_PRODUCTION_PATH_PATTERN.test(source));
  if (forbiddenSources.length > 0) {
    throw new Error(`The bundle for platform=${platform} contains ${forbiddenSources.join(', ')}`);
  }

  const sizeBytes = statSync(path.join(OUTPUT_DIRECTORY, bundlePath)).size;
  console.log(
    `${platform}: ${sizeBytes} bytes, ${sources.length} source files, none from dev/ or test/`,
  );
}

exportBundles();
PLATFORMS.forEach(checkBundle);

for (const name of ['EXPO_PUBLIC_API_URL', 'EXPO_PUBLIC_PRIVACY_POLICY_URL']) {
  if (!process.env[name]) console.log(`${name} is not set, so these bundles cannot be released.`);
}
