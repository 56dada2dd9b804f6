/** Exports both phone bundles from the production entry, and checks their modules and size. */
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const OUTPUT_DIRECTORY = 'dist/native';
const ANDROID_SIZE_LIMIT_BYTES = 7_500_000;
const DEVELOPMENT_MODULE_PATTERN = /^\/?(dev|test)\/|^\/?src\/__tests__\//;
const ENTRY_MODULE_PATTERN = /^\/?index\.ts$/;

type Platform = 'android' | 'ios';
type PlatformFiles = { bundle: string; assets: { path: string }[] };

function readJson<Content>(fileName: string): Content {
  return JSON.parse(
    readFileSync(path.join(OUTPUT_DIRECTORY, fileName), 'utf8')
  );
}

function sumFileSizes(fileNames: string[]): number {
  return [...new Set(fileNames)].reduce(
    (byteCount, fileName) =>
      byteCount + statSync(path.join(OUTPUT_DIRECTORY, fileName)).size,
    0
  );
}

function formatMegabytes(byteCount: number): string {
  return `${(byteCount / 1_000_000).toFixed(2)} MB`;
}

/** Returns the size of the bytecode and assets in bytes. */
function checkBundle(
  platform: Platform,
  { bundle, assets }: PlatformFiles
): number {
  const { sources } = readJson<{ sources: string[] }>(`${bundle}.map`);
  assert.ok(
    sources.some((source) => ENTRY_MODULE_PATTERN.test(source)),
    `the ${platform} source map must list index.ts by its project path`
  );
  assert.deepEqual(
    sources.filter((source) => DEVELOPMENT_MODULE_PATTERN.test(source)),
    [],
    `the ${platform} bundle must hold no module from dev/ or test/`
  );

  const bundleSize = sumFileSizes([bundle]);
  const assetSize = sumFileSizes(assets.map((asset) => asset.path));
  console.log(
    `${platform}: ${sources.length} modules, none from dev/ or test/; ${formatMegabytes(bundleSize)} bytecode + ${formatMegabytes(assetSize)} assets = ${formatMegabytes(bundleSize + assetSize)}`
  );
  return bundleSize + assetSize;
}

execFileSync(
  'npx',
  [
    'expo',
    'export',
    '--platform',
    'android',
    '--platform',
    'ios',
    '--source-maps',
    '--output-dir',
    OUTPUT_DIRECTORY,
  ],
  {
    stdio: ['ignore', 'ignore', 'inherit'],
    env: { EXPO_PUBLIC_API_URL: 'https://kasrat.example.com', ...process.env },
  }
);

const { fileMetadata } = readJson<{
  fileMetadata: Record<Platform, PlatformFiles>;
}>('metadata.json');
checkBundle('ios', fileMetadata.ios);
const androidSize = checkBundle('android', fileMetadata.android);
assert.ok(
  androidSize <= ANDROID_SIZE_LIMIT_BYTES,
  `the Android export must be at most ${formatMegabytes(ANDROID_SIZE_LIMIT_BYTES)}`
);
