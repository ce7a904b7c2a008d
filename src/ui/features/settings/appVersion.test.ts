import { readFileSync } from 'node:fs';
import { version } from '../../../../package.json';

test.each([
  ['android/app/build.gradle', /(?<=versionName ")[^"]+/g],
  ['ios/Runback.xcodeproj/project.pbxproj', /(?<=MARKETING_VERSION = )[^;]+/g],
])('%s declares the version of package.json, which Settings shows', (filePath, versionPattern) => {
  const declaredVersions = new Set(readFileSync(filePath, 'utf8').match(versionPattern));

  expect([...declaredVersions]).toEqual([version]);
});
