import { createTestServices } from '@test/test-services';

it('deletes at the next start the documents that a crash left behind', async () => {
  const { platform, services, signIn } = createTestServices();
  const { verification } = await signIn();
  await verification.stagePhoto(platform.media.createPickedMedia());
  await services.session.stop();
  expect(await platform.media.stagingStore.listFiles()).not.toEqual([]);

  await createTestServices({ platform }).services.session.restore();

  expect(await platform.media.stagingStore.listFiles()).toEqual([]);
});
