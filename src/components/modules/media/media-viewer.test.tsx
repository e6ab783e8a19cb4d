import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Modal } from 'react-native';

import { buildMediaItem } from '@test/builders/media';
import { errorResponse } from '@test/fake-api';
import { createTestApp } from '@test/test-app';

import { MediaViewer } from './media-viewer';

const video = buildMediaItem({ type: 'video', durationMs: 24_000 });

function createApp() {
  const app = createTestApp();
  app.api.on('GET', '/media/{ref}', () => new Response(new Uint8Array([1])));
  return app;
}

async function renderViewer(app, props) {
  await app.signIn();
  await app.renderComponent(
    <MediaViewer
      items={[buildMediaItem()]}
      initialIndex={0}
      onClose={jest.fn()}
      {...props}
    />,
  );
}

it('opens at the initial index', async () => {
  const items = [buildMediaItem(), buildMediaItem(), buildMediaItem()];
  await renderViewer(createApp(), { items, initialIndex: 1 });

  expect(screen.getByText('2 of 3')).toBeOnTheScreen();
});

it('closes on Android back', async () => {
  const onClose = jest.fn();
  await renderViewer(createApp(), { onClose });

  fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose');

  expect(onClose).toHaveBeenCalledTimes(1);
});

it('loads the file on Retry after a failed download', async () => {
  const app = createApp();
  app.api.on('GET', '/media/{ref}', () => errorResponse(404, 'not_found'));
  await renderViewer(app, { items: [video] });
  const retryButton = await screen.findByRole('button', { name: 'Retry' });

  app.api.on('GET', '/media/{ref}', () => new Response(new Uint8Array([1])));
  fireEvent.press(retryButton);

  expect(
    await screen.findByRole('button', { name: 'Pause' }),
  ).toBeOnTheScreen();
});

it('says that an uncached file is a preview while offline', async () => {
  const app = createApp();
  app.api.on('GET', '/media/{ref}', () => errorResponse(404, 'not_found'));
  await renderViewer(app);

  act(() => app.platform.network.setOnline(false));

  expect(await screen.findByText(/This is a preview/)).toBeOnTheScreen();
});

it('mutes the video', async () => {
  await renderViewer(createApp(), { items: [video] });

  fireEvent.press(
    await screen.findByRole('button', { name: 'Turn sound off' }),
  );

  expect(screen.getByTestId('video-view').props.player.muted).toBe(true);
});

it('pauses the video when the app moves to the background', async () => {
  const app = createApp();
  await renderViewer(app, { items: [video] });
  await screen.findByRole('button', { name: 'Pause' });

  act(() => app.platform.appState.setForeground(false));

  await waitFor(() =>
    expect(screen.getByRole('button', { name: 'Play' })).toBeOnTheScreen(),
  );
});
