import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

export const API_PORT = process.env.E2E_API_PORT ?? '8100';
export const PREVIEW_PORT = process.env.E2E_PREVIEW_PORT ?? '8101';
export const API_URL = `http://127.0.0.1:${API_PORT}`;
export const PREVIEW_URL = `http://127.0.0.1:${PREVIEW_PORT}`;
export const ROOT_DIRECTORY = join(__dirname, '../..');
export const SETTINGS_MODULE = 'tests.e2e_settings';

export function findChromium(): string {
  const candidates = (process.env.PATH ?? '')
    .split(delimiter)
    .flatMap((directory) => ['chromium', 'chromium-browser'].map((name) => join(directory, name)));
  const executablePath = process.env.CHROMIUM_PATH ?? candidates.find(existsSync);
  if (!executablePath) throw new Error('chromium is not on PATH; install it or set CHROMIUM_PATH');
  return executablePath;
}
