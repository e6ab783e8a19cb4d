import { Image as ExpoImage } from 'expo-image';
import { ImageManipulator } from 'expo-image-manipulator';
import { Image } from 'react-native';
import { createVideoThumbnail, Video } from 'react-native-compressor';

import { PHOTO_SIZE_LIMIT } from '@/config/media';

import { nativeMediaEncoder } from './media-encoder';

jest.mock('expo-file-system', () => ({
  File: class {
    name: string | undefined;

    constructor(uri: string) {
      this.name = uri.split('/').pop();
    }
  },
}));
jest.mock('expo-image', () => ({
  Image: {
    loadAsync: jest.fn(async () => ({ release: jest.fn() })),
    clearDiskCache: jest.fn(),
  },
}));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));
jest.mock('react-native-compressor', () => ({
  Video: { compress: jest.fn() },
  createVideoThumbnail: jest.fn(),
}));

const saveAsync = jest.fn(async () => ({ uri: 'file:///photo.jpg' }));

beforeEach(() => {
  jest
    .spyOn(Image, 'getSize')
    .mockResolvedValue({ width: 9000, height: 12_000 });
  jest.mocked(ImageManipulator.manipulate).mockReturnValue({
    renderAsync: async () => ({ saveAsync, release: jest.fn() }),
    release: jest.fn(),
  });
});

it('saves a HEIC photo as JPEG', async () => {
  await nativeMediaEncoder.encodeJpeg('file:///photo.heic', PHOTO_SIZE_LIMIT);

  expect(saveAsync).toHaveBeenCalledWith({ format: 'jpeg', compress: 0.8 });
});

it('decodes a 9000x12000 photo at its scaled size', async () => {
  await nativeMediaEncoder.encodeJpeg('file:///photo.jpg', PHOTO_SIZE_LIMIT);

  expect(ExpoImage.loadAsync).toHaveBeenCalledWith('file:///photo.jpg', {
    maxWidth: 2048,
    maxHeight: 2048,
  });
});

it('transcodes a video of any size, since a skipped one keeps its codec and location', async () => {
  jest.mocked(Video.compress).mockResolvedValue('file:///output.mp4');

  await nativeMediaEncoder.encodeVideo('file:///hevc.mov');

  expect(Video.compress).toHaveBeenCalledWith(
    'file:///hevc.mov',
    expect.objectContaining({ minimumFileSizeForCompress: 0 }),
  );
});

it('rejects when the compressor returns the original video', async () => {
  jest.mocked(Video.compress).mockResolvedValue('file:///private/hevc.mov');

  await expect(
    nativeMediaEncoder.encodeVideo('file:///hevc.mov'),
  ).rejects.toThrow('returned its input');
});

it.each(['/cache/frame.jpg', 'file:///cache/frame.jpg'])(
  'returns a file URI for the video frame at %s',
  async (path) => {
    jest.mocked(createVideoThumbnail).mockResolvedValue({ path });

    expect(
      await nativeMediaEncoder.extractVideoFrame('file:///video.mp4'),
    ).toBe('file:///cache/frame.jpg');
  },
);
