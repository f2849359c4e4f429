import { type APIRequestContext, expect, request } from '@playwright/test';
import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { promisify } from 'node:util';

import { API_URL, ROOT_DIRECTORY, SETTINGS_MODULE } from './environment';

export const PASSWORD = 'correct horse battery';

export interface TestUser {
  id: string;
  email: string;
  /** Authenticated as this user. A response other than 2xx or 3xx throws. */
  api: APIRequestContext;
}

export const createEmail = () => `user-${randomUUID().slice(0, 8)}@example.com`;

export async function createUser(profile: object = { role: 'self' }): Promise<TestUser> {
  const email = createEmail();
  const options = { baseURL: API_URL, failOnStatusCode: true };
  const anonymous = await request.newContext(options);
  const response = await anonymous.post('/auth/signup', { data: { email, password: PASSWORD } });
  const { token, userId } = await response.json();
  const api = await request.newContext({
    ...options,
    extraHTTPHeaders: { Authorization: `Bearer ${token}` },
  });
  await api.put('/profile', { data: profile });
  return { id: userId, email, api };
}

export async function getJson(user: TestUser, path: string) {
  return (await user.api.get(path)).json();
}

/** Returns the date in New York, `dayOffset` days from now, as YYYY-MM-DD. */
export function getDate(dayOffset = 0): string {
  const instant = new Date(Date.now() + dayOffset * 86_400_000);
  return instant.toLocaleDateString('en-CA', { timeZone: 'America/New_York' });
}

/** Saves a complete assessment and returns its id. */
export async function createDraft(user: TestUser, answers: object = {}, subjectLabel = '') {
  const id = randomUUID();
  await user.api.put(`/drafts/${id}`, {
    data: {
      subjectLabel,
      section: 6,
      updatedAt: new Date().toISOString(),
      answers: {
        subjectType: 'self',
        transitionType: 'incarceration',
        releaseStatus: 'released',
        releaseDate: getDate(-1),
        county: 'Wake',
        needs: ['housing', 'employment'],
        ...answers,
      },
    },
  });
  return id;
}

/** Generates a plan with the catalog planner and returns its detail. */
export async function generatePlan(user: TestUser, answers: object = {}, subjectLabel = '') {
  const assessmentId = await createDraft(user, answers, subjectLabel);
  const { id } = await (await user.api.post('/plans/generate', { data: { assessmentId } })).json();
  await expect.poll(async () => (await getJson(user, `/plans/${id}`)).status).toBe('ready');
  return getJson(user, `/plans/${id}`);
}

/** Runs Python in the server's Django shell, for factories, and returns what it printed. */
export async function runServerCode(code: string): Promise<string> {
  const { stdout } = await promisify(execFile)(
    'poetry',
    ['-C', 'backend', 'run', 'python', 'manage.py', 'shell', '-v', '0', '-c', code],
    { cwd: ROOT_DIRECTORY, env: { ...process.env, DJANGO_SETTINGS_MODULE: SETTINGS_MODULE } },
  );
  return stdout.trim();
}
