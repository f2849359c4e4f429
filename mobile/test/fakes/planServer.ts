import { createHash } from 'node:crypto';

import type { Plan } from '@/api/generated/schema';
import { toListItem } from '@/domain/planEdits';

import { createPlanDatabase, type PlanDatabase } from './planDatabase';
import {
  createErrorResponse,
  type createFakeServer,
  type FakeRequest,
  FakeResponse,
} from './server';

type FakeServer = ReturnType<typeof createFakeServer>;

function createResponse({ headers }: FakeRequest, body: unknown) {
  if (!body) return createErrorResponse(404, 'not_found');
  const json = JSON.stringify(body);
  const etag = createHash('sha1').update(json).digest('hex');
  if (headers['If-None-Match'] === etag) return new FakeResponse(304);
  return new FakeResponse(200, JSON.parse(json), { etag });
}

/** Returns the handlers of the plan routes, keyed by route. */
export function createPlanHandlers({ plans, editRow }: PlanDatabase) {
  const findIndex = ({ params }: FakeRequest) => plans.findIndex(({ id }) => id === params.id);
  const handleEdit = (request: FakeRequest) =>
    createResponse(request, editRow(request.params.id!, request.body));
  return {
    'GET /plans': (request: FakeRequest) => createResponse(request, plans.map(toListItem)),
    'GET /plans/:id': (request: FakeRequest) => createResponse(request, plans[findIndex(request)]),
    'PATCH /plans/:id': handleEdit,
    'PATCH /steps/:id': handleEdit,
    'PATCH /tasks/:id': handleEdit,
    'DELETE /plans/:id': (request: FakeRequest) => {
      if (findIndex(request) === -1) return createErrorResponse(404, 'not_found');
      plans.splice(findIndex(request), 1);
      return new FakeResponse(204);
    },
  };
}

/** Serves copies of `plans`, newest first. The result's `plans` is the server's mutable state. */
export function installPlanServer(server: FakeServer, plans: Plan[]) {
  const database = createPlanDatabase(plans);
  const handlers = createPlanHandlers(database);
  Object.entries(handlers).forEach(([route, handler]) => server.handle(route, handler));
  return { ...database, handlers };
}
