import type { Resource } from '@/api/generated/schema';
import { isInServiceArea } from '@/domain/resources';

import { createErrorResponse } from './fakes/server';
import type { FakeServices } from './fakeServices';
import { press } from './interactions';
import { renderSignedInApp } from './renderApp';

/** Serves `resources` by county and by id. Every search returns `searchResults`. */
export function installResourceServer(
  { server }: FakeServices,
  resources: Resource[],
  searchResults: Resource[] = [],
) {
  server.handle('GET /resources', ({ query: { q, county } }) =>
    q
      ? searchResults
      : resources.filter((item) => item.county === county || isInServiceArea(item, county)),
  );
  server.handle(
    'GET /resources/:id',
    ({ params }) =>
      resources.find(({ id }) => id === params.id) ?? createErrorResponse(404, 'not_found'),
  );
}

export async function openDirectory(services: FakeServices) {
  await renderSignedInApp(services);
  await press('tab', 'Directory');
}
