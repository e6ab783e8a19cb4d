import { screen, within } from '@testing-library/react-native';

import { errorResponse } from '@test/fake-api';
import { selectOption } from '@test/messaging/chat-screens';
import { createTestApp } from '@test/test-app';

const LAST_SEEN = 'Who can see my last seen';
const FIND_BY_PHONE = 'Who can find me by phone';
const settings = { lastSeenVisibility: 'friends', phoneVisibility: 'everyone' };

async function renderPrivacy(patchSettings) {
  const app = createTestApp();
  app.api.on('GET', '/me/privacy', () => settings);
  app.api.on('PATCH', '/me/privacy', patchSettings);
  await app.signIn();
  await app.render('me/privacy');

  return app;
}

it.each([
  [LAST_SEEN, { lastSeenVisibility: 'nobody' }],
  [FIND_BY_PHONE, { phoneVisibility: 'nobody' }],
])('saves only the changed setting of "%s"', async (title, expectedBody) => {
  const app = await renderPrivacy(({ body }) => ({ ...settings, ...body }));

  await selectOption('radio', 'Nobody', title);

  const requests = app.api.getRequests('PATCH', '/me/privacy');
  expect(requests.map(({ body }) => body)).toEqual([expectedBody]);
});

it('restores the previous choice when saving fails', async () => {
  await renderPrivacy(() => errorResponse(500, 'internal_error'));

  await selectOption('radio', 'Nobody', LAST_SEEN);

  await screen.findByRole('alert');
  const options = within(screen.getByLabelText(LAST_SEEN));
  expect(
    await options.findByRole('radio', { name: 'Friends', checked: true }),
  ).toBeOnTheScreen();
});
