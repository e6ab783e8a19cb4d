import { pressButton } from '@test/interactions';
import { createTestApp } from '@test/test-app';
import { screen } from '@testing-library/react-native';

import { Text } from '@/components/ui/text';

import { ListSkeleton } from './list-skeleton';
import { QueryState } from './query-state';

async function renderQueryState(query, { isOnline = true } = {}) {
  const app = createTestApp();
  app.platform.network.setOnline(isOnline);
  await app.renderComponent(
    <QueryState query={query} skeleton={<ListSkeleton />}>
      {(data) => <Text>{data}</Text>}
    </QueryState>,
  );
}

it('shows the skeleton while loading', async () => {
  await renderQueryState({ isFetching: true });

  expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
});

it('shows cached data after a failed refetch', async () => {
  await renderQueryState({ data: 'Cached', error: new Error('Failed') });

  expect(screen.getByText('Cached')).toBeVisible();
});

it('shows the offline state when there is no data', async () => {
  await renderQueryState({ error: new Error('Failed') }, { isOnline: false });

  expect(screen.getByText("You're offline")).toBeVisible();
});

it('refetches on Retry', async () => {
  const refetch = jest.fn();
  await renderQueryState({ error: new Error('Failed'), refetch });

  await pressButton('Retry');

  expect(refetch).toHaveBeenCalledTimes(1);
});
