/**
 * Two devices run the real queue, storage and clock against the fake server, which
 * sync_cases.json holds to the real one's rules.
 */
import { createPlanDatabase } from '@test/fakes/planDatabase';
import { createPlan, createStep, createTask } from '@test/fixtures/plans';
import { createSimulatedDevice, type SimulatedDevice } from '@test/simulatedDevice';

import type { Plan } from '@/api/generated/schema';
import { type Edit, formatEditTime, type QueuedEdit } from '@/domain/edits';
import { applyPlanEdits } from '@/domain/planEdits';

const SEEDS = Array.from({ length: 40 }, (_, index) => index + 1);
const ACTION_COUNT = 120;
const DAY_MS = 86_400_000;
const CLOCK_ERRORS_MS = [0, 3000, -90_000, 400 * DAY_MS, -400 * DAY_MS];

type PlanEdit = Extract<QueuedEdit, { planId: string }>;
type Device = SimulatedDevice & { index: number; clockErrorMs: number; edits: PlanEdit[] };

// Device 0 alone edits step 0, and device 1 alone edits step 1. Both edit step 2.
const SHARED_STEP_INDEX = 2;
const plan = createPlan({
  steps: [0, 1, 2].map(() => createStep({ tasks: [createTask(), createTask()] })),
});

const getRowId = (edit: PlanEdit) =>
  edit.type === 'task' ? edit.taskId : edit.type === 'step' ? edit.stepId : edit.planId;
const getField = (edit: PlanEdit) => `${getRowId(edit)}/${Object.keys(edit.changes)}`;
const getDeliveryKey = (rowId: string, body: object) => JSON.stringify([rowId, body]);

/** Omits what depends on the order of delivery: whether a task was open when its step moved. */
function getEditedValues({ title, steps }: Plan) {
  const stepValues = steps.map(({ done, notes, dueDate, tasks }) => ({
    done,
    notes,
    dueDate,
    tasksDone: tasks.map((task) => task.done),
  }));
  return { title, steps: stepValues };
}

function seedRandom(seed: number) {
  let state = seed * 7919;
  jest.spyOn(Math, 'random').mockImplementation(() => {
    state = (state * 48_271) % 2_147_483_647;
    return state / 2_147_483_647;
  });
}

const pickRandom = <Item>(items: readonly Item[]) =>
  items[Math.floor(Math.random() * items.length)]!;

function createRandomEdit(deviceIndex: number): Edit {
  const step = plan.steps[pickRandom([deviceIndex, SHARED_STEP_INDEX, SHARED_STEP_INDEX])]!;
  const [planId, stepId, text] = [plan.id, step.id, String(Math.random())];
  const done = pickRandom([true, true, false]);
  const tick: Edit = { type: 'task', planId, taskId: pickRandom(step.tasks).id, changes: { done } };
  return pickRandom<Edit>([
    tick,
    tick,
    { type: 'step', planId, stepId, changes: { done } },
    { type: 'step', planId, stepId, changes: { notes: text } },
    {
      type: 'step',
      planId,
      stepId,
      changes: { dueDate: pickRandom(['2027-03-01', '2027-04-15']) },
    },
    { type: 'plan', planId, changes: { title: text } },
  ]);
}

async function createSimulation() {
  let serverTimeMs = Date.parse('2027-03-01T12:00:00Z');
  const database = createPlanDatabase([plan], () => serverTimeMs);
  const firstDeliveryTimesMs = new Map<string, number>();
  const editRow: typeof database.editRow = (rowId, body) => {
    const key = getDeliveryKey(rowId, body);
    if (!firstDeliveryTimesMs.has(key)) firstDeliveryTimesMs.set(key, serverTimeMs);
    return database.editRow(rowId, body);
  };
  const devices: Device[] = [];
  for (const index of [0, 1]) {
    const device = await createSimulatedDevice({ ...database, editRow }, () => serverTimeMs);
    devices.push({ ...device, index, clockErrorMs: pickRandom(CLOCK_ERRORS_MS), edits: [] });
  }

  /** Runs `action` under the device's own clock, and lets what it started finish. */
  async function runAction(device: Device, action: () => unknown) {
    serverTimeMs += 100 + Math.floor(Math.random() * 5000);
    jest.setSystemTime(serverTimeMs + device.clockErrorMs);
    await action();
    await jest.advanceTimersByTimeAsync(0);
  }

  /** Restores the network, and runs until every request is answered. */
  async function synchronizeDevice(device: Device) {
    while (!device.isSocketOpen())
      await runAction(device, () => jest.advanceTimersByTimeAsync(1000));
    await runAction(device, () => device.receiveEvent({ type: 'ready' }));
    for (const exchange of device.exchanges) {
      await runAction(device, () => [exchange.deliverRequest(), exchange.deliverResponse()]);
    }
  }

  /** Returns the time at which the server applied `edit`, or undefined if it never arrived. */
  function getAppliedTimeMs(edit: PlanEdit) {
    const body = { ...edit.changes, editedAt: formatEditTime(edit) };
    const deliveryTimeMs = firstDeliveryTimesMs.get(getDeliveryKey(getRowId(edit), body));
    return deliveryTimeMs && Math.min(edit.editedAtMs, deliveryTimeMs);
  }

  return { database, devices, runAction, synchronizeDevice, getAppliedTimeMs };
}

function listActions(device: Device, pastDeliveries: (() => void)[]) {
  const exchange = device.exchanges.size > 0 ? pickRandom([...device.exchanges]) : undefined;
  const enqueueEdit = () => {
    device.getQueue().enqueue(createRandomEdit(device.index));
    device.edits.push(device.getQueue().getState().edits.at(-1) as PlanEdit);
  };
  const deliverRequest = () => {
    exchange?.deliverRequest();
    if (exchange) pastDeliveries.push(exchange.deliverRequest);
  };
  const completeExchange = () => [deliverRequest(), exchange?.deliverResponse()];
  const crashDuringResponse = async () => {
    device.limitWrites(pickRandom([0, 1, 2, 3]));
    completeExchange();
    await jest.advanceTimersByTimeAsync(0);
    device.kill();
    await device.launch();
  };
  return [
    ...Array(4).fill(enqueueEdit),
    ...Array(5).fill(completeExchange),
    deliverRequest,
    () => exchange?.deliverResponse(),
    () => device.exchanges.forEach(({ fail }) => fail()),
    () => pickRandom(pastDeliveries)?.(),
    () => device.receiveEvent({ type: 'planChanged', planId: plan.id }),
    () => jest.advanceTimersByTimeAsync(2000),
    () => (device.clockErrorMs = pickRandom(CLOCK_ERRORS_MS)),
    crashDuringResponse,
  ];
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => {
  jest.clearAllTimers();
  jest.restoreAllMocks();
});

test.each(SEEDS)('two devices converge and lose no edit (seed %i)', async (seed) => {
  seedRandom(seed);
  const { database, devices, runAction, synchronizeDevice, getAppliedTimeMs } =
    await createSimulation();
  const pastDeliveries: (() => void)[] = [];
  for (const device of devices) await synchronizeDevice(device);

  for (let actionIndex = 0; actionIndex < ACTION_COUNT; actionIndex++) {
    const device = pickRandom(devices);
    await runAction(device, pickRandom(listActions(device, pastDeliveries)));
    // At no moment does a device show its own step without one of its edits.
    const expectedStep = applyPlanEdits(plan, device.edits).steps[device.index];
    const step = device.getPlan(plan.id).steps[device.index];
    expect({ ...step, doneAt: null }).toEqual({ ...expectedStep, doneAt: null });
  }
  for (const device of [...devices, ...devices]) await synchronizeDevice(device);

  const appliedEdits = devices.flatMap((device) => {
    expect(device.getQueue().getState()).toMatchObject({ edits: [], refusedEdits: [] });
    expect(device.getPlan(plan.id)).toEqual(database.plans[0]);
    // An edit is withheld only in favor of a later one on the same field.
    const lastEdits = new Map(device.edits.map((edit) => [getField(edit), edit]));
    expect([...lastEdits.values()].filter((edit) => !getAppliedTimeMs(edit))).toEqual([]);
    // Whatever its clock said, the server applied a device's edits in the order they were made.
    const edits = device.edits.filter(getAppliedTimeMs);
    const timesMs = edits.map((edit) => getAppliedTimeMs(edit)!);
    expect(timesMs).toEqual([...new Set(timesMs)].sort((first, second) => first - second));
    return edits;
  });
  appliedEdits.sort((first, second) => getAppliedTimeMs(first)! - getAppliedTimeMs(second)!);
  expect(getEditedValues(database.plans[0]!)).toEqual(
    getEditedValues(applyPlanEdits(plan, appliedEdits)),
  );
});
