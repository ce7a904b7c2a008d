/** Runs the steps of a release build that need neither Xcode nor the Android SDK. */
import { execFileSync } from 'node:child_process';
import { existsSync, mkdtempSync, readdirSync, readFileSync, rmSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const BILLING_SPEC_BY_PLATFORM = { ios: 'StoreBillingSpec.h', android: 'NativeStoreBillingSpec.java' };

const FORBIDDEN_SOURCE_PATTERN = /^(dev|e2e|server|testing)\/|node_modules\/(react-dom|react-native-web)\//;
const REQUIRED_SOURCE = 'src/device/native/index.ts';

const MAX_ANDROID_BYTECODE_BYTES = 5_000_000;

const HERMESC_BY_HOST: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

type TargetPlatform = keyof typeof BILLING_SPEC_BY_PLATFORM;

/** Prints the command's output only when it fails. */
function runCommand(command: string, commandArguments: string[]): void {
  execFileSync(command, commandArguments, { encoding: 'utf8', stdio: 'pipe', maxBuffer: Infinity });
}

function checkCodegen(platform: TargetPlatform, outputDirectory: string): void {
  runCommand(process.execPath, [
    'node_modules/react-native/scripts/generate-codegen-artifacts.js',
    `--path=${process.cwd()}`,
    `--targetPlatform=${platform}`,
    `--outputPath=${outputDirectory}`,
    '--forceOutputPath',
  ]);
  const expectedFileName = BILLING_SPEC_BY_PLATFORM[platform];
  const entries = readdirSync(outputDirectory, { recursive: true, withFileTypes: true });
  if (!entries.some(entry => entry.name === expectedFileName)) {
    throw new Error(`codegen for ${platform} did not generate ${expectedFileName}`);
  }
}

function createBundle(platform: TargetPlatform, bundlePath: string): void {
  runCommand(process.execPath, [
    'node_modules/react-native/cli.js',
    'bundle',
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    '--minify=true',
    // Metro keeps its cache when babel.config.js changes.
    '--reset-cache',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${bundlePath}.map`,
  ]);
}

function checkSources(platform: TargetPlatform, sourceMapPath: string): void {
  const sourceMap = JSON.parse(readFileSync(sourceMapPath, 'utf8')) as { sources: string[] };
  const sources = sourceMap.sources.map(source => path.relative('.', source).replaceAll(path.sep, '/'));
  // Without this check, a change in the format of the paths would let every source pass.
  if (!sources.includes(REQUIRED_SOURCE)) {
    throw new Error(`the ${platform} source map does not list ${REQUIRED_SOURCE}`);
  }
  const forbiddenSources = sources.filter(source => FORBIDDEN_SOURCE_PATTERN.test(source));
  if (forbiddenSources.length > 0) {
    throw new Error(`the ${platform} release bundle contains ${forbiddenSources.join(', ')}`);
  }
}

/** Returns the size of the bytecode in bytes. */
function compileBundle(bundlePath: string): number {
  const hermescPath = `node_modules/hermes-compiler/hermesc/${HERMESC_BY_HOST[process.platform]}`;
  if (!existsSync(hermescPath)) {
    throw new Error(`hermes-compiler has no binary for platform ${process.platform}`);
  }
  const bytecodePath = `${bundlePath}.hbc`;
  runCommand(hermescPath, ['-emit-binary', '-O', '-output-source-map', '-w', '-out', bytecodePath, bundlePath]);
  return statSync(bytecodePath).size;
}

for (const platform of ['ios', 'android'] as const) {
  const outputDirectory = mkdtempSync(path.join(tmpdir(), `runback-${platform}-`));
  try {
    const bundlePath = path.join(outputDirectory, 'main.jsbundle');
    checkCodegen(platform, outputDirectory);
    createBundle(platform, bundlePath);
    checkSources(platform, `${bundlePath}.map`);
    const byteCount = compileBundle(bundlePath);
    console.log(`${platform}: ${(byteCount / 1e6).toFixed(2)} MB of Hermes bytecode`);
    if (platform === 'android' && byteCount > MAX_ANDROID_BYTECODE_BYTES) {
      throw new Error(
        `the ${platform} bytecode has ${byteCount} bytes: expected at most ${MAX_ANDROID_BYTECODE_BYTES}`,
      );
    }
  } finally {
    rmSync(outputDirectory, { recursive: true });
  }
}
