// Checks the output of `expo export --source-maps` for iOS and Android.
import { readdirSync, readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';

import { ROOT_DIRECTORY } from './processes.mjs';

const OUTPUT_DIRECTORY = join(ROOT_DIRECTORY, 'mobile/dist');
const REQUIRED_SOURCE_PATTERN = /src\/device\/services\.ts$/;
const FORBIDDEN_SOURCE_PATTERN =
  /^\/?(mobile\/)?(dev|test)\/|\.test\.tsx?$|node_modules\/react-native-web\//;
const MAX_BYTE_COUNT = 8_000_000;

/** Returns the size of the platform's bytecode and assets, without the map page. */
function countBytes(platform) {
  const metadata = JSON.parse(readFileSync(join(OUTPUT_DIRECTORY, 'metadata.json'), 'utf8'));
  const { bundle, assets } = metadata.fileMetadata[platform];
  const assetPaths = assets.filter(({ ext }) => ext !== 'html').map(({ path }) => path);
  return [bundle, ...new Set(assetPaths)]
    .map((path) => statSync(join(OUTPUT_DIRECTORY, path)).size)
    .reduce((total, size) => total + size);
}

for (const platform of ['ios', 'android']) {
  const directory = join(OUTPUT_DIRECTORY, '_expo/static/js', platform);
  const sources = readdirSync(directory)
    .filter((fileName) => fileName.endsWith('.map'))
    .flatMap((fileName) => JSON.parse(readFileSync(join(directory, fileName), 'utf8')).sources);

  if (!sources.some((source) => REQUIRED_SOURCE_PATTERN.test(source))) {
    throw new Error(`The ${platform} source map does not list the device services`);
  }
  const forbiddenSources = sources.filter((source) => FORBIDDEN_SOURCE_PATTERN.test(source));
  if (forbiddenSources.length > 0) {
    throw new Error(`The ${platform} bundle contains ${forbiddenSources.join(', ')}`);
  }
  const byteCount = countBytes(platform);
  if (byteCount > MAX_BYTE_COUNT) {
    throw new Error(
      `The ${platform} bundle has ${byteCount} bytes; the limit is ${MAX_BYTE_COUNT}`,
    );
  }
  console.log(
    `${platform}: ${byteCount} bytes, ${sources.length} modules, none from dev/ or test/`,
  );
}
