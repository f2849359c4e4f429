import {
  buildServerCommand,
  buildServerCommands,
  runOrExit,
  runTogether,
} from '../../scripts/processes.mjs';

const [settingsModule, port] = process.argv.slice(2);

runOrExit(
  buildServerCommand(settingsModule, ['python', 'manage.py', 'prepare_database', '--recreate']),
);
runTogether(buildServerCommands(settingsModule, ['--port', port, '--log-level', 'warning']));
