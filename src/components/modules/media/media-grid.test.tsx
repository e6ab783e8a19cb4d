import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildMediaItem } from '@test/builders/media';
import { createTestApp } from '@test/test-app';

import { MediaGrid } from './media-grid';

async function renderGrid(props) {
  const app = createTestApp();
  await app.signIn();
  await app.renderComponent(<MediaGrid onPressItem={jest.fn()} {...props} />);
}

function buildItems(itemCount) {
  return Array.from({ length: itemCount }, () => buildMediaItem());
}

it.each([2, 3, 4, 5, 6, 7, 8, 9])(
  'shows each of %i items once, in order',
  async (itemCount) => {
    await renderGrid({ items: buildItems(itemCount) });

    const labels = screen
      .getAllByRole('button')
      .map((tile) => tile.props.accessibilityLabel);
    expect(labels).toEqual(
      buildItems(itemCount).map(
        (_, index) => `Photo ${index + 1} of ${itemCount}`,
      ),
    );
  },
);

it('shows the duration of a video', async () => {
  await renderGrid({
    items: [buildMediaItem({ type: 'video', durationMs: 24_000 })],
  });

  expect(screen.getByRole('button', { name: 'Video' })).toHaveTextContent(
    /0:24/,
  );
});

it('reports a single press after waiting for a second one', async () => {
  const onPressItem = jest.fn();
  await renderGrid({
    items: buildItems(3),
    onPressItem,
    onDoublePress: jest.fn(),
  });

  fireEvent.press(screen.getByRole('button', { name: 'Photo 3 of 3' }));

  await waitFor(() => expect(onPressItem).toHaveBeenCalledWith(2));
});

it('reports two quick presses as one double press', async () => {
  const onPressItem = jest.fn();
  const onDoublePress = jest.fn();
  await renderGrid({ items: buildItems(1), onPressItem, onDoublePress });

  fireEvent.press(screen.getByRole('button', { name: 'Photo' }));
  fireEvent.press(screen.getByRole('button', { name: 'Photo' }));

  expect(onDoublePress).toHaveBeenCalledTimes(1);
  expect(onPressItem).not.toHaveBeenCalled();
});
