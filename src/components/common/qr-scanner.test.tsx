import { createTestApp } from '@test/test-app';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { QrScanner } from './qr-scanner';

async function renderScanner({ paused = false, answer = 'granted' } = {}) {
  const app = createTestApp();
  const onScan = jest.fn();
  app.platform.permissions.setAnswer(
    'camera',
    answer === 'granted' ? 'granted' : 'denied',
  );
  await app.renderComponent(
    <QrScanner
      title="Scan"
      hint="Point at the code"
      permissionDescription="The camera reads the code."
      paused={paused}
      onScan={onScan}
    />,
  );

  return { ...app.platform, onScan };
}

it('reports one scan for a code that stays in view', async () => {
  const { qrCamera, onScan } = await renderScanner();

  act(() => qrCamera.scan('code'));
  act(() => qrCamera.scan('code'));

  expect(onScan.mock.calls).toEqual([['code']]);
});

it('ignores codes while paused', async () => {
  const { qrCamera, onScan } = await renderScanner({ paused: true });

  act(() => qrCamera.scan('code'));

  expect(onScan).not.toHaveBeenCalled();
});

it('explains a refused permission and opens the settings', async () => {
  const { links } = await renderScanner({ answer: 'denied' });
  expect(screen.getByText('The camera reads the code.')).toBeVisible();

  fireEvent.press(screen.getByRole('button', { name: 'Open Settings' }));

  expect(links.settingsOpenCount).toBe(1);
});

it('starts the camera again after a failure', async () => {
  const { qrCamera, onScan } = await renderScanner();
  act(() => qrCamera.fail());

  fireEvent.press(screen.getByRole('button', { name: 'Retry' }));
  act(() => qrCamera.scan('code'));

  expect(onScan).toHaveBeenCalledWith('code');
});
