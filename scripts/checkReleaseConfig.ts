/** Gradle and Xcode run this before a release build, so that a bad .env fails the build instead of the launch. */
import { existsSync, readFileSync } from 'node:fs';
import { parseEnv } from 'node:util';
import { parseReleaseConfig } from '../src/device/native/releaseConfig.ts';

// react-native-config reads the same variable.
const filePath = process.env.ENVFILE ?? '.env';

try {
  parseReleaseConfig({ ...parseEnv(existsSync(filePath) ? readFileSync(filePath, 'utf8') : '') });
} catch (error) {
  // Xcode lists a line that starts with "error:" among the build's issues.
  console.error(`error: ${(error as Error).message}`);
  process.exitCode = 1;
}
