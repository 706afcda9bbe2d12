/**
 * Builds the Android and iOS release bundles, compiles them to Hermes bytecode
 * and checks their size and contents. Needs no platform SDK.
 */
import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import path from 'node:path';

const OUTPUT_DIRECTORY = 'build/bundles';
const MAX_BYTECODE_BYTES = 6_000_000;

const FORBIDDEN_SOURCES = [
  /^(dev|test|scripts)\//,
  /^src\/.*\.test\.tsx?$/,
  /node_modules\/(react-native-web|react-dom|maplibre-gl|@testing-library)\//,
];

function runCommand(executable: string, args: string[]): void {
  execFileSync(executable, args, { stdio: ['ignore', 'ignore', 'inherit'] });
}

function getCompilerPath(): string {
  const directory = process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin';
  return `node_modules/hermes-compiler/hermesc/${directory}/hermesc`;
}

function buildBundle(platform: string, bundlePath: string): void {
  runCommand('react-native', [
    'bundle',
    '--entry-file=index.js',
    '--dev=false',
    // Native builds also leave minification to hermesc.
    '--minify=false',
    `--platform=${platform}`,
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${bundlePath}.map`,
  ]);
}

/** Returns the size in bytes of the bytecode, without debug information. */
function compileBundle(bundlePath: string): number {
  const bytecodePath = `${bundlePath}.hbc`;
  runCommand(getCompilerPath(), [
    '-O',
    '-w',
    '-emit-binary',
    '-output-source-map',
    `-out=${bytecodePath}`,
    bundlePath,
  ]);
  return fs.statSync(bytecodePath).size;
}

function findForbiddenSources(sourceMapPath: string): string[] {
  const { sources }: { sources: string[] } = JSON.parse(
    fs.readFileSync(sourceMapPath, 'utf8'),
  );
  return sources
    .map((source) => path.relative('.', source))
    .filter((source) => FORBIDDEN_SOURCES.some((rule) => rule.test(source)));
}

function reportFailure(message: string): void {
  console.error(message);
  process.exitCode = 1;
}

function checkBytecodeSize(platform: string, bundlePath: string): void {
  if (process.platform === 'linux' && process.arch !== 'x64') {
    console.warn(`${platform}: size not checked; hermesc needs x64 on Linux`);
    return;
  }
  const sizeBytes = compileBundle(bundlePath);
  console.log(`${platform}: ${(sizeBytes / 1e6).toFixed(2)} MB of bytecode`);
  if (sizeBytes > MAX_BYTECODE_BYTES) {
    reportFailure(`${platform}: exceeds ${MAX_BYTECODE_BYTES} bytes`);
  }
}

function checkPlatform(platform: string): void {
  const bundlePath = `${OUTPUT_DIRECTORY}/${platform}.bundle`;
  buildBundle(platform, bundlePath);
  checkBytecodeSize(platform, bundlePath);
  for (const source of findForbiddenSources(`${bundlePath}.map`)) {
    reportFailure(`${platform}: the release bundle contains ${source}`);
  }
}

function checkReleaseBundles(): void {
  fs.mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
  const usesExampleSettings = !fs.existsSync('build-settings.json');
  if (usesExampleSettings) {
    fs.copyFileSync('build-settings.example.json', 'build-settings.json');
  }
  try {
    checkPlatform('android');
    checkPlatform('ios');
  } finally {
    // A later native build must not pick up the example's address.
    if (usesExampleSettings) {
      fs.rmSync('build-settings.json');
    }
  }
}

checkReleaseBundles();
