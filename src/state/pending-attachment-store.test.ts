import { createPendingAttachmentStore } from './pending-attachment-store';

const pickedPhoto = { uri: 'file:///photo.jpg', type: 'photo' };
const preparedPhoto = { file: { name: 'a.jpg' }, thumbnail: { name: 'b.jpg' } };
const stagedFiles = [preparedPhoto.file, preparedPhoto.thumbnail];

/** Adds one photo, whose preparation settles as `preparation` does. */
function addPhoto(preparation) {
  const deleteFiles = jest.fn().mockResolvedValue(undefined);
  const onError = jest.fn();
  const store = createPendingAttachmentStore(
    { prepareMedia: () => preparation, staging: { deleteFiles } },
    onError,
  );
  store.getState().addItems([pickedPhoto]);

  return { store, deleteFiles, onError };
}

it('deletes the files of an item that was discarded during compression', async () => {
  const preparation = Promise.resolve(preparedPhoto);
  const { store, deleteFiles } = addPhoto(preparation);

  store.getState().discardAll();
  await preparation;

  expect(deleteFiles).toHaveBeenCalledWith(stagedFiles);
});

it('keeps the files that were taken for sending', async () => {
  const preparation = Promise.resolve(preparedPhoto);
  const { store, deleteFiles } = addPhoto(preparation);
  await preparation;

  const takenMedia = store.getState().takeAll();
  store.getState().discardAll();

  expect(takenMedia).toEqual([preparedPhoto]);
  expect(deleteFiles).not.toHaveBeenCalled();
});

it('removes and reports an item that cannot be prepared', async () => {
  const error = new Error('video_too_long');
  const preparation = Promise.reject(error);
  const { store, onError } = addPhoto(preparation);

  await Promise.allSettled([preparation]);

  expect(store.getState().attachments).toEqual([]);
  expect(onError).toHaveBeenCalledWith(error);
});
