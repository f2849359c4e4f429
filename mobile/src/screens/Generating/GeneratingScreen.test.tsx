import { installPlanServer } from '@test/fakes/planServer';
import { createErrorResponse, FakeResponse } from '@test/fakes/server';
import { createFakeServices, type FakeServices } from '@test/fakeServices';
import { createPlan, createStep } from '@test/fixtures/plans';
import { press } from '@test/interactions';
import { renderOpenDraft } from '@test/openDraft';
import { getAccount, restartSession } from '@test/session';
import { act, screen, waitFor } from '@testing-library/react-native';
import { AxiosError } from 'axios';

import type { Plan } from '@/api/generated/schema';
import { toListItem } from '@/domain/planEdits';

const CONVICTION_TEXT = 'test offense';

/** Opens section 6. POST /plans/generate creates a plan that stays queued until it is updated. */
async function renderLastSection() {
  const services = createFakeServices();
  const { plans, handlers } = installPlanServer(services.server, []);
  services.server.handle('POST /plans/generate', ({ body }) => {
    plans[0] = createPlan({
      ...plans[0],
      ...body,
      status: 'generating',
      generationStage: 'queued',
      revision: (plans[0]?.revision ?? 0) + 1,
    });
    return new FakeResponse(202, toListItem(plans[0]));
  });
  await renderOpenDraft(services, 6, { convictionType: CONVICTION_TEXT });
  await screen.findByText('Step 6 of 6');

  async function updatePlan(changes: Partial<Plan>) {
    await waitFor(() => expect(plans[0]?.status).toBe('generating'));
    plans[0] = createPlan({ ...plans[0], ...changes, revision: plans[0]!.revision + 1 });
  }
  async function publishPlan(changes: Partial<Plan>) {
    await updatePlan(changes);
    const data = JSON.stringify({ type: 'planChanged', planId: plans[0]?.id, ...changes });
    await act(() => services.server.sockets.at(-1)?.onmessage?.({ data }));
  }
  return { services, handlers, updatePlan, publishPlan };
}

const READY_PLAN = { status: 'ready', title: 'A steady start', steps: [createStep()] } as Plan;

const submit = () => press('button', 'Make the plan');
const findPlanDetail = () => screen.findByRole('button', { name: 'Export' });

async function readStoredText(services: FakeServices) {
  const { storage } = getAccount(await restartSession(services));
  const names = await storage.listNames('');
  const schema = { parse: (data: unknown) => data };
  return JSON.stringify(await Promise.all(names.map((name) => storage.read(name, schema))));
}

it('saves the last answer before it requests the plan', async () => {
  const { services } = await renderLastSection();
  await press('radio', 'Bus');

  await submit();

  await waitFor(() => expect(services.server.getRequests('POST')).toHaveLength(1));
  const writes = services.server.requests.filter(({ body }) => body);
  expect(writes.map(({ body }) => body.answers?.transportMode)).toEqual(['bus', undefined]);
});

it('shows the stage that the server reports', async () => {
  const { publishPlan } = await renderLastSection();
  await submit();

  await publishPlan({ generationStage: 'writing' });

  expect(await screen.findByLabelText('Choosing the steps, in progress')).toBeOnTheScreen();
  expect(screen.getByLabelText('Finding local help, done')).toBeOnTheScreen();
});

it('opens the ready plan by polling when no event arrives', async () => {
  const { updatePlan } = await renderLastSection();
  await submit();

  await updatePlan(READY_PLAN);

  expect(await findPlanDetail()).toBeOnTheScreen();
});

it('returns from the plan to Home, not to the assessment', async () => {
  const { publishPlan } = await renderLastSection();
  await submit();
  await publishPlan(READY_PLAN);
  await findPlanDetail();

  await press('button', 'Back');

  expect(await screen.findByRole('button', { name: /^Open plan/ })).toBeOnTheScreen();
});

it('erases the conviction text when the plan becomes ready after the user left', async () => {
  const { services, publishPlan } = await renderLastSection();
  await submit();
  await press('button', 'Close');
  expect(await readStoredText(services)).toContain(CONVICTION_TEXT);
  services.server.handle('GET /drafts', () => createErrorResponse(503, 'service_unavailable'));

  await publishPlan(READY_PLAN);

  await waitFor(async () => expect(await readStoredText(services)).not.toContain(CONVICTION_TEXT));
});

it.each([
  ['timeout', /took too long/],
  ['model_unreachable', /busy or down/],
  ['invalid_reply', /didn't pass our checks/],
  ['refusal', /wouldn't write this plan/],
  ['internal_error', /on our side/],
] as const)('explains the failure code %s', async (failureCode, expectedText) => {
  const { publishPlan } = await renderLastSection();
  await submit();

  await publishPlan({ status: 'failed', failureCode });

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  expect(screen.getByText(/did not use one of your plans/)).toBeOnTheScreen();
});

it('makes the plan on Retry after a failure', async () => {
  const { publishPlan } = await renderLastSection();
  await submit();
  await publishPlan({ status: 'failed', failureCode: 'timeout' });

  await press('button', 'Retry');

  await publishPlan(READY_PLAN);
  expect(await findPlanDetail()).toBeOnTheScreen();
});

it('offers no Retry when the quota is exhausted', async () => {
  const { services } = await renderLastSection();
  services.server.handle('POST /plans/generate', () => createErrorResponse(429, 'quota_exceeded'));

  await submit();

  expect(await screen.findByText('No plans left this month')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Retry' })).toBeNull();
});

it('requests the plan by itself when the phone reconnects', async () => {
  const { services } = await renderLastSection();
  await act(() => services.network.setOnline(false));
  await submit();
  await screen.findByText(/^Making a plan needs a connection/);

  await act(() => services.network.setOnline(true));

  await waitFor(() => expect(services.server.getRequests('POST')).toHaveLength(1));
});

it('keeps showing the stages when the phone goes offline during generation', async () => {
  const { services, publishPlan } = await renderLastSection();
  await submit();
  await publishPlan({ generationStage: 'writing' });
  await screen.findByLabelText('Choosing the steps, in progress');

  await act(() => services.network.setOnline(false));

  expect(await screen.findByText(/We'll show the plan when you're back online/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Choosing the steps, in progress')).toBeOnTheScreen();
});

it('leads back to the assessment when the server refuses the answers', async () => {
  const { services } = await renderLastSection();
  services.server.handle('POST /plans/generate', () => createErrorResponse(400, 'invalid'));
  await submit();
  await screen.findByText('One answer needs another look');

  await press('button', 'Change my answers');

  expect(await screen.findByText('Step 6 of 6')).toBeOnTheScreen();
});

it('makes no claim about the quota when the request gets no response', async () => {
  const { services } = await renderLastSection();
  services.server.handle('POST /plans/generate', () => {
    throw new AxiosError('Network Error', AxiosError.ERR_NETWORK);
  });

  await submit();

  expect(await screen.findByText("Can't connect")).toBeOnTheScreen();
  expect(screen.getByText('Your answers are saved.')).toBeOnTheScreen();
});

it.each([
  [503, 'service_unavailable'],
  [504, 'server_error'],
])('claims nothing about the quota when the request gets a %i', async (status, code) => {
  const { services } = await renderLastSection();
  services.server.handle('POST /plans/generate', () => createErrorResponse(status, code));

  await submit();

  expect(await screen.findByText('Your answers are saved.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
});

describe('a 503 during generation', () => {
  async function startOutage() {
    const { services, updatePlan, handlers } = await renderLastSection();
    await submit();
    await updatePlan({});
    services.server.handle('GET /plans', () => createErrorResponse(503, 'service_unavailable'));
    await screen.findByText(/^We can't check on the plan/);
    const endOutage = () => services.server.handle('GET /plans', handlers['GET /plans']);
    return { updatePlan, endOutage };
  }

  it('hides the time estimate', async () => {
    await startOutage();

    expect(screen.queryByText(/less than a minute/)).toBeNull();
  });

  it('ends with the plan when the server recovers', async () => {
    const { updatePlan, endOutage } = await startOutage();

    await updatePlan(READY_PLAN);
    endOutage();

    expect(await findPlanDetail()).toBeOnTheScreen();
  });
});
