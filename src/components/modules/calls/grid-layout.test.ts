import { sumBy } from 'es-toolkit';

import { getTileFrames } from './grid-layout';

it.each([3, 4, 5, 6, 7, 8])('fills a phone with %i tiles', (tileCount) => {
  const frames = getTileFrames(tileCount, false);

  expect(frames).toHaveLength(tileCount);
  expect(sumBy(frames, ({ width, height }) => width * height)).toBeCloseTo(
    100 * 100,
  );
});

it('centers a short row in a wide window', () => {
  expect(getTileFrames(3, true)[2]).toEqual({
    left: 25,
    top: 50,
    width: 50,
    height: 50,
  });
});
