/** Builds and checks the phone bundles in build/. Extra arguments go to `react-native bundle`. */
import assert from 'node:assert/strict';
import {execFileSync} from 'node:child_process';
import {mkdirSync, readFileSync, statSync} from 'node:fs';
import path from 'node:path';
import {runReactNative} from './runReactNative';

const MAX_BYTECODE_MEGABYTES = 8;
const DEVELOPMENT_SOURCE = /^(dev|test|e2e)\/|^src\/.*\.test\./;
const HERMESC_PATH = `node_modules/hermes-compiler/hermesc/${
  process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin'
}/hermesc`;

/** Returns the path of the bundle. Its source map has the same path plus `.map`. */
function buildBundle(
  entryFile: string,
  platform: string,
  isDev: boolean,
): string {
  const outputDirectory = `build/${platform}`;
  const bundlePath = `${outputDirectory}/${isDev ? 'debug' : 'release'}.js`;
  mkdirSync(outputDirectory, {recursive: true});
  runReactNative([
    'bundle',
    ...['--entry-file', entryFile, '--platform', platform],
    ...['--dev', String(isDev), '--minify', 'false'],
    ...['--bundle-output', bundlePath, '--assets-dest', outputDirectory],
    ...['--sourcemap-output', `${bundlePath}.map`],
    ...process.argv.slice(2),
  ]);
  return bundlePath;
}

function listDevelopmentSources(bundlePath: string): string[] {
  const sourceMap: {sources: string[]} = JSON.parse(
    readFileSync(`${bundlePath}.map`, 'utf8'),
  );
  return sourceMap.sources
    .map(source => path.relative('.', source))
    .filter(source => DEVELOPMENT_SOURCE.test(source));
}

/** Returns the size of the bytecode in megabytes, without debug information, as a release has it. */
function compileBytecode(bundlePath: string): number {
  const bytecodePath = bundlePath.replace(/\.js$/, '.hbc');
  execFileSync(HERMESC_PATH, [
    ...['-O', '-w', '-emit-binary', '-output-source-map'],
    ...['-out', bytecodePath, bundlePath],
  ]);
  return statSync(bytecodePath).size / 1e6;
}

for (const platform of ['android', 'ios']) {
  const bundlePath = buildBundle('index.js', platform, false);
  assert.deepEqual(
    listDevelopmentSources(bundlePath),
    [],
    `${bundlePath} contains development or test code.`,
  );
  const megabytes = compileBytecode(bundlePath);
  console.log(
    `${platform}: ${megabytes.toFixed(2)} MB of bytecode, nothing from dev/ or test/`,
  );
  assert(
    megabytes < MAX_BYTECODE_MEGABYTES,
    `The ${platform} bytecode exceeds ${MAX_BYTECODE_MEGABYTES} MB.`,
  );
}

// This also shows that the check above detects development code.
const debugBundlePath = buildBundle('dev/index.js', 'android', true);
assert(
  listDevelopmentSources(debugBundlePath).includes('dev/index.js'),
  `The source map of ${debugBundlePath} does not list dev/index.js.`,
);
console.log('dev/index.js bundles for Android');
