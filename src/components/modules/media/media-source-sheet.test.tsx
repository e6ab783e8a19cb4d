import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { useState } from 'react';

import { createTestApp } from '@test/test-app';

import { MediaSourceSheet } from './media-source-sheet';

function OpenSheet(props) {
  const [visible, setVisible] = useState(true);
  return (
    <MediaSourceSheet
      visible={visible}
      onClose={() => setVisible(false)}
      {...props}
    />
  );
}

async function renderSheet(app, props) {
  const onPick = jest.fn();
  await app.signIn();
  await app.renderComponent(<OpenSheet onPick={onPick} {...props} />);
  return onPick;
}

it('keeps the first items of a selection above the limit, and says so', async () => {
  const app = createTestApp();
  app.platform.media.picker.setSelection([{ type: 'video' }, {}, {}]);
  const onPick = await renderSheet(app, { maxItemCount: 2, allowsVideo: true });

  fireEvent.press(screen.getByRole('button', { name: /Choose from library/ }));

  expect(await screen.findByText(/room for only 2/)).toBeOnTheScreen();
  expect(onPick.mock.calls[0][0].map(({ type }) => type)).toEqual([
    'video',
    'photo',
  ]);
});

it('records a video once the camera permission is granted', async () => {
  const app = createTestApp();
  app.platform.media.picker.setSelection([{ type: 'video' }]);
  const onPick = await renderSheet(app, { allowsVideo: true });

  fireEvent.press(screen.getByRole('button', { name: /Record a video/ }));

  await waitFor(() => expect(onPick).toHaveBeenCalledTimes(1));
  expect(app.platform.media.picker.captures).toEqual([
    { type: 'video', facing: 'back' },
  ]);
});

it('links to Settings when the camera permission is denied', async () => {
  const app = createTestApp();
  app.platform.permissions.setAnswer('camera', 'denied');
  await renderSheet(app);

  fireEvent.press(screen.getByRole('button', { name: /Take a photo/ }));
  fireEvent.press(await screen.findByRole('button', { name: 'Open Settings' }));

  expect(app.platform.links.settingsOpenCount).toBe(1);
  expect(app.platform.media.picker.captures).toEqual([]);
});
