import { errorResponse } from '@test/fake-api';
import { createTestApp } from '@test/test-app';
import { act, screen, userEvent } from '@testing-library/react-native';

const RESET_PATH = 'reset-password?token=abc';

function findWelcomeScreen() {
  return screen.findByRole('button', { name: 'Create account' });
}

function findTabBar() {
  return screen.findByRole('tab', { name: 'Me' });
}

it('replaces Welcome with the tabs at sign-in', async () => {
  const app = createTestApp();
  await app.render();
  await findWelcomeScreen();

  await act(app.signIn);

  expect(await findTabBar()).toBeOnTheScreen();
  expect(screen.queryByText('Create account')).toBeNull();
});

it('returns to Welcome when the server ends the session', async () => {
  const app = createTestApp();
  const { api } = await app.signIn();
  await app.render('me');
  await screen.findByText('Ana Souza');
  app.api.on('GET', '/me', () => errorResponse(401, 'unauthorized'));

  await act(() => expect(api.GET('/me')).rejects.toThrow());

  expect(await findWelcomeScreen()).toBeOnTheScreen();
});

it('opens Welcome for a link that needs a session', async () => {
  await createTestApp().render('me');

  expect(await findWelcomeScreen()).toBeOnTheScreen();
});

it('opens the tabs for an unknown link', async () => {
  const app = createTestApp();
  await app.signIn();

  await app.render('no/such/screen');

  expect(await findTabBar()).toBeOnTheScreen();
});

it('opens a link that arrives while the app is running', async () => {
  const app = createTestApp();
  await app.render();
  await findWelcomeScreen();

  act(() => app.platform.links.simulateUrl(`ciranda://${RESET_PATH}`));

  expect(await screen.findByText('Choose a new password')).toBeOnTheScreen();
});

it('puts the tabs under the screen that a link launched', async () => {
  const app = createTestApp();
  await app.signIn();
  await app.render(RESET_PATH);

  await userEvent.press(await screen.findByRole('button', { name: 'Close' }));

  expect(await findTabBar()).toBeOnTheScreen();
});
