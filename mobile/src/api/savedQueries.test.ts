import { createFakeServices } from '@test/fakeServices';
import { getAccount, restartSession, signIn } from '@test/session';

import { UNSAVED } from './savedQueries';

async function saveQueries(...entries: [string[], unknown][]) {
  const services = createFakeServices();
  const account = getAccount(await signIn(services));
  for (const [queryKey, data] of entries) {
    account.queryClient.setQueryData(queryKey, data);
    await account.savedQueries.flush(queryKey);
  }
  const restartAndGetData = async () =>
    getAccount(await restartSession(services))
      .queryClient.getQueriesData({})
      .map(([, data]) => data);
  return { services, account, restartAndGetData };
}

test('the latest data of a query survives a restart', async () => {
  const { restartAndGetData } = await saveQueries([['a'], 'first'], [['a'], 'José']);

  expect(await restartAndGetData()).toEqual(['José']);
});

test('neither the query key nor the data is stored in plaintext', async () => {
  const { services } = await saveQueries([['marker key'], 'marker data']);

  expect(JSON.stringify([...services.keyValueStore.items])).not.toContain('marker ');
});

test('an unsaved query is not stored', async () => {
  const { restartAndGetData } = await saveQueries([[UNSAVED, 'search'], 'results']);

  expect(await restartAndGetData()).toEqual([]);
});

test('removing a query removes its saved copy', async () => {
  const { account, restartAndGetData } = await saveQueries([['a'], 'data']);

  account.queryClient.removeQueries({ queryKey: ['a'] });

  expect(await restartAndGetData()).toEqual([]);
});

test('one unreadable copy does not affect the others', async () => {
  const { services, restartAndGetData } = await saveQueries([['a'], 'first'], [['b'], 'second']);
  const { items } = services.keyValueStore;
  items.set(
    [...items.keys()].find((key) => key.includes('query/'))!,
    'corrupt',
  );

  expect(await restartAndGetData()).toEqual(['second']);
});
