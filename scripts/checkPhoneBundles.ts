// Exports the iOS and Android bundles, and fails if one is too large or holds development code.
import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';

const MAX_BUNDLE_BYTES = 7_000_000;
const DEVELOPMENT_MODULE_PATTERN = /^\/?(dev|tests|e2e|server)\//;
/** Every demo and test login is at an `.example` domain. */
const TEST_LOGIN_PATTERN = /@[\w-]+\.example/;

// The Hermes compiler has no build for Linux on Arm.
const hasHermesCompiler = !(process.platform === 'linux' && process.arch === 'arm64');
const exportOptions = ['--platform=ios', '--platform=android', '--source-maps'];
execFileSync(
  'expo',
  ['export', ...exportOptions, ...(hasHermesCompiler ? [] : ['--no-bytecode'])],
  {
    stdio: 'inherit',
    env: { EXPO_PUBLIC_API_URL: 'https://api.daytank.invalid', ...process.env },
  },
);

const { fileMetadata } = JSON.parse(readFileSync('dist/metadata.json', 'utf8'));
for (const platform of ['ios', 'android']) {
  const bundlePath = `dist/${fileMetadata[platform].bundle}`;
  const bundle = readFileSync(bundlePath);
  const sources: string[] = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8')).sources;
  console.log(`${platform}: ${bundle.length} bytes from ${sources.length} modules`);

  const developmentModules = sources.filter((source) => DEVELOPMENT_MODULE_PATTERN.test(source));
  if (developmentModules.length > 0)
    throw new Error(`${bundlePath} holds ${developmentModules.join(', ')}`);
  if (TEST_LOGIN_PATTERN.test(bundle.toString('latin1')))
    throw new Error(`${bundlePath} holds a test login`);
  if (bundle.length > MAX_BUNDLE_BYTES)
    throw new Error(`${bundlePath} exceeds ${MAX_BUNDLE_BYTES} bytes`);
}
