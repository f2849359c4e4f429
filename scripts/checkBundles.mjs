// Checks the output of `expo export --source-maps` for iOS and Android.
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { ROOT_DIRECTORY } from './processes.mjs';

const OUTPUT_DIRECTORY = join(ROOT_DIRECTORY, 'mobile/dist');
const REQUIRED_SOURCE_PATTERN = /src\/device\/services\.ts$/;
const FORBIDDEN_SOURCE_PATTERN =
  /^\/?(mobile\/)?(dev|test)\/|\.test\.tsx?$|node_modules\/react-native-web\//;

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
  console.log(`${platform}: ${sources.length} modules, none from dev/ or test/`);
}
