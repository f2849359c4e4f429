import { spawn, spawnSync } from 'node:child_process';
import { fileURLToPath } from 'node:url';

export const ROOT_DIRECTORY = fileURLToPath(new URL('..', import.meta.url));

/** Describes a command that runs in the server's virtual environment. */
export function buildServerCommand(settingsModule, args) {
  return {
    command: 'poetry',
    args: ['-C', 'backend', 'run', ...args],
    env: { ...process.env, DJANGO_SETTINGS_MODULE: settingsModule },
  };
}

/** Describes the API, which serves HTTP and WebSockets, and the Celery worker. */
export function buildServerCommands(settingsModule, uvicornArgs) {
  return [
    // The access log is off because a query string can hold search text.
    ['uvicorn', 'config.asgi:application', '--no-access-log', '--lifespan', 'off', ...uvicornArgs],
    ['celery', '--quiet', '-A', 'config', 'worker', '--without-mingle', '--without-gossip'],
  ].map((args) => buildServerCommand(settingsModule, args));
}

/** Runs a command to completion, and exits this process if it fails. */
export function runOrExit({ command, args, ...options }) {
  const { error, status } = spawnSync(command, args, {
    cwd: ROOT_DIRECTORY,
    stdio: 'inherit',
    ...options,
  });
  if (error) console.error(`Cannot run ${command}: ${error.message}`);
  if (status !== 0) process.exit(status ?? 1);
}

/** Starts the commands together. When one exits, or on a signal, all of them stop. */
export function runTogether(commands) {
  const children = commands.map(({ command, args, ...options }) => {
    const child = spawn(command, args, {
      cwd: ROOT_DIRECTORY,
      stdio: ['ignore', 'inherit', 'inherit'],
      ...options,
    });
    child.stdout?.pipe(process.stdout);
    return child;
  });
  let isStopping = false;
  const stopChildren = (exitCode) => {
    if (isStopping) return;
    isStopping = true;
    process.exitCode = exitCode;
    children.forEach((child) => child.kill());
  };
  children.forEach((child) => child.on('exit', (exitCode) => stopChildren(exitCode ?? 0)));
  process.on('SIGINT', () => stopChildren(0)).on('SIGTERM', () => stopChildren(0));
}
