import { createRequire } from 'node:module';
import { join } from 'node:path';

import {
  buildServerCommand,
  buildServerCommands,
  ROOT_DIRECTORY,
  runOrExit,
  runTogether,
} from './processes.mjs';

const SETTINGS_MODULE = 'dev.settings';
const expoCliPath = createRequire(import.meta.url).resolve('expo/bin/cli');

function buildExpoCommand(directory, args, stdio) {
  return {
    command: process.execPath,
    args: [expoCliPath, 'start', ...args],
    cwd: join(ROOT_DIRECTORY, directory),
    stdio,
  };
}

runOrExit(buildServerCommand(SETTINGS_MODULE, ['python', 'manage.py', 'prepare_database']));
runOrExit(buildServerCommand(SETTINGS_MODULE, ['python', 'manage.py', 'load_demo_data']));

console.log('\nAPI: http://localhost:8000\nBrowser preview: http://localhost:8082\n');

runTogether([
  // The API listens on every interface so that a phone on the same network reaches it.
  ...buildServerCommands(SETTINGS_MODULE, ['--host', '0.0.0.0', '--port', '8000', '--reload']),
  buildExpoCommand('mobile', ['--go', '--port', '8081', ...process.argv.slice(2)], 'inherit'),
  // With stdout piped, the preview detects no terminal and prints no second QR code.
  buildExpoCommand('mobile/dev', ['--port', '8082', '--localhost'], ['ignore', 'pipe', 'inherit']),
]);
