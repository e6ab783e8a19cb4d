import { getEncodingLimits } from './encoding-limits';

it.each([1, 2, 3, 4, 5, 6, 7])(
  'keeps the upload to %i peers within 2 Mbit/s',
  (peerCount) => {
    const { audio, video } = getEncodingLimits(peerCount);

    expect(
      (audio.maxBitrate + video.maxBitrate) * peerCount,
    ).toBeLessThanOrEqual(2_000_000);
  },
);

it('lowers the resolution as peers join', () => {
  const scales = [1, 2, 4, 7].map(
    (peerCount) => getEncodingLimits(peerCount).video.scaleResolutionDownBy,
  );

  expect(scales).toEqual([1, 1.5, 2, 3]);
});
