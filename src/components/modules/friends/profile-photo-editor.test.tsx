import { waitFor } from '@testing-library/react-native';

import { buildCurrentUser } from '@test/builders/accounts';
import { pressButton } from '@test/interactions';
import { createTestApp } from '@test/test-app';

async function openPhotoSheet(user) {
  const app = createTestApp({ user });
  app.api.on('POST', '/media', () => ({ ref: 'photo', url: '/media/photo' }));
  app.api.on('PUT', '/me/photo', () => undefined);
  app.api.on('DELETE', '/me/photo', () => undefined);
  await app.signIn();
  await app.render('me/edit');
  await pressButton('Change profile photo');
  return app;
}

it('uploads the picked photo and sets it', async () => {
  const app = await openPhotoSheet(buildCurrentUser());
  app.platform.media.picker.setSelection([{}]);

  await pressButton('Choose from library');

  await waitFor(() =>
    expect(app.api.getRequests('PUT', '/me/photo')).toMatchObject([
      { body: { ref: 'photo' } },
    ]),
  );
});

it('removes the photo', async () => {
  const app = await openPhotoSheet(
    buildCurrentUser({ avatarUrl: '/media/photo' }),
  );

  await pressButton('Remove photo');

  await waitFor(() =>
    expect(app.api.getRequests('DELETE', '/me/photo')).toHaveLength(1),
  );
});
