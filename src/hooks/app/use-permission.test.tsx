import { createTestApp } from '@test/test-app';
import { act, screen, userEvent } from '@testing-library/react-native';

import { Button } from '@/components/ui/button';

import { usePermission } from './use-permission';

function CameraButton() {
  const { status, request } = usePermission('camera');
  return <Button label={`Camera ${status}`} onPress={request} />;
}

it('shows the answer to the prompt', async () => {
  const app = createTestApp();
  app.platform.permissions.setAnswer('camera', 'denied');
  await app.renderComponent(<CameraButton />);

  await userEvent.press(await screen.findByText('Camera undetermined'));

  expect(await screen.findByText('Camera denied')).toBeOnTheScreen();
});

it('notices a permission that was granted in the system settings', async () => {
  const app = createTestApp();
  app.platform.permissions.setStatus('camera', 'denied');
  await app.signIn();
  await app.renderComponent(<CameraButton />);
  await screen.findByText('Camera denied');

  await act(async () => app.platform.appState.setForeground(false));
  app.platform.permissions.setStatus('camera', 'granted');
  await act(async () => app.platform.appState.setForeground(true));

  expect(await screen.findByText('Camera granted')).toBeOnTheScreen();
});
