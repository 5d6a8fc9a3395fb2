import { expect, test } from 'bun:test';
import sharp from 'sharp';
import { FIXTURES } from '../src/catalog';
import { drawPicture } from '../src/draw';
import { mixedEffects, simulatePhoto } from '../src/simulate';

const picture = await drawPicture(FIXTURES.tenDollar.id);

test('a seed always gives the same photo, and another seed another', async () => {
  const shoot = (seed) => simulatePhoto(picture, { seed, ...mixedEffects(seed, [picture]) });
  expect(Buffer.compare(await shoot(1), await shoot(1))).toBe(0);
  expect(Buffer.compare(await shoot(1), await shoot(2))).not.toBe(0);
}, 60_000);

test('blur softens the photo and darkness dims it', async () => {
  const measure = async (effects) =>
    sharp(await simulatePhoto(picture, { seed: 1, noise: 0, ...effects })).stats();
  const clear = await measure({});
  expect((await measure({ blur: 4 })).sharpness).toBeLessThan(clear.sharpness / 2);
  expect((await measure({ darkness: 0.9 })).channels[1].mean).toBeLessThan(
    clear.channels[1].mean / 4,
  );
}, 60_000);
