import { createTestServices } from '@test/test-services';

import { persistedQueryOptions } from './query-persistence';

const queryKey = ['items'];

async function fetchItems(options) {
  const app = createTestServices();
  const { queryClient } = await app.signIn();
  await queryClient.fetchQuery({ ...options, queryKey, queryFn: () => ['a'] });
  return { app, queryClient };
}

async function restartQueryClient({ services: { session, sessionStore } }) {
  await session.stop();
  await session.restore();
  return sessionStore.getState().account.queryClient;
}

it('restores a persisted query as stale', async () => {
  const { app } = await fetchItems(persistedQueryOptions);

  const queryClient = await restartQueryClient(app);

  const query = queryClient.getQueryCache().find({ queryKey });
  expect(query.state.data).toEqual(['a']);
  expect(query.isStaleByTime(30_000)).toBe(true);
});

it('does not persist other queries', async () => {
  const { app } = await fetchItems();

  const queryClient = await restartQueryClient(app);

  expect(queryClient.getQueryData(queryKey)).toBeUndefined();
});

it('persists a direct update of a restored query', async () => {
  const { app } = await fetchItems(persistedQueryOptions);
  (await restartQueryClient(app)).setQueryData(queryKey, ['b']);

  const queryClient = await restartQueryClient(app);

  expect(queryClient.getQueryData(queryKey)).toEqual(['b']);
});

it('deletes the stored copy of a removed query', async () => {
  const { app, queryClient } = await fetchItems(persistedQueryOptions);

  queryClient.removeQueries({ queryKey });

  const restartedClient = await restartQueryClient(app);
  expect(restartedClient.getQueryData(queryKey)).toBeUndefined();
});

it('invalidates queries when the socket reconnects', async () => {
  const { app, queryClient } = await fetchItems();

  app.socket.setConnected(false);
  app.socket.setConnected(true);

  expect(queryClient.getQueryState(queryKey).isInvalidated).toBe(true);
});
