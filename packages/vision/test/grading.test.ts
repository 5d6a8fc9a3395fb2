import { describe, expect, test } from 'bun:test';
import { FIXTURES } from '@tcscan/samples/catalog';
import { drawCardBack, drawPicture } from '@tcscan/samples/draw';
import { simulatePhoto } from '@tcscan/samples/simulate';
import { withWear } from '@tcscan/samples/wear';
import fc from 'fast-check';
import sharp from 'sharp';
import { gradeCard } from '../src/grading/grade';
import { overallOf } from '../src/grading/scores';

const SLOW = 120_000;
const PARTS = ['corners', 'edges', 'surface'];
const picture = await drawPicture(FIXTURES.tenDollar.id);

async function grade(wear = {}, effects = {}, card = picture) {
  const front = await simulatePhoto(await withWear(card, { seed: 1, ...wear }), {
    seed: 1,
    ...effects,
  });
  return gradeCard({ front, pictures: [card] });
}

test(
  'an unworn card is a well-centred 10, upside down and landscape too',
  async () => {
    const landscape = await drawPicture(FIXTURES.landscape.id);
    for (const result of [
      await grade({}, { rotation: 178 }),
      await grade({}, { fill: 0.85 }, landscape),
    ]) {
      expect(result).toMatchObject({ overall: 10, compared: true });
      expect(result.centering).toBeLessThanOrEqual(53);
    }
  },
  SLOW,
);

test.each(PARTS)(
  'more wear of the %s lowers that subscore alone, and the grade',
  async (part) => {
    const [light, heavy] = [await grade({ [part]: 0.3 }), await grade({ [part]: 0.9 })];
    expect(light[part]).toBeLessThan(10);
    expect(heavy[part]).toBeLessThan(light[part]);
    expect(heavy.overall).toBeLessThan(light.overall);
    for (const other of PARTS.filter((each) => each !== part)) expect(heavy[other]).toBe(10);
  },
  SLOW,
);

test(
  'two photos of one worn card agree within half a grade',
  async () => {
    const wear = { corners: 0.4, edges: 0.5, surface: 0.3 };
    const first = await grade(wear);
    const second = await grade(wear, {
      seed: 2,
      tilt: 10,
      rotation: -4,
      blur: 0.8,
      darkness: 0.2,
      fill: 0.8,
    });
    expect(Math.abs(first.overall - second.overall)).toBeLessThanOrEqual(0.5);
  },
  SLOW,
);

test(
  'a print half a millimetre off centre on a 2.4 mm border measures about 60/40',
  async () => {
    expect((await grade({ miscut: 0.5 })).centering).toBeWithin(58, 63);
  },
  SLOW,
);

test(
  'a dark back whose edge is lost against the table is refused, and not called worn',
  async () => {
    const resaved = (photo, quality) => sharp(photo).jpeg({ quality }).toBuffer();
    const photo = await simulatePhoto(await drawCardBack(), { seed: 1 });
    const front = await resaved(await resaved(photo, 92), 88);
    expect(await gradeCard({ front, pictures: [] })).toMatchObject({ fault: 'unclear-edges' });
  },
  SLOW,
);

test(
  'a worn back lowers the grade of a clean front',
  async () => {
    const worn = await withWear(await drawPicture(FIXTURES.withVariants.id), {
      seed: 1,
      edges: 0.7,
    });
    const [front, back] = await Promise.all(
      [picture, worn].map((side) => simulatePhoto(side, { seed: 1 })),
    );
    expect((await gradeCard({ front, back, pictures: [picture] })).edges).toBeLessThan(7);
  },
  SLOW,
);

test(
  'with no catalog picture, lines in the art are not scratches, but a crease is',
  async () => {
    const card = await drawPicture(FIXTURES.identicalTwin.id);
    const crease =
      '<svg width="630" height="880"><path d="M0 240L240 0" stroke="#eee" stroke-width="3"/></svg>';
    const creased = await sharp(card)
      .composite([{ input: Buffer.from(crease) }])
      .toBuffer();
    const gradeUnknown = async (subject) =>
      gradeCard({ front: await simulatePhoto(subject, { seed: 1 }), pictures: [] });
    expect(await gradeUnknown(card)).toMatchObject({ overall: 10, compared: false });
    expect((await gradeUnknown(creased)).surface).toBeLessThan(9);
  },
  SLOW,
);

describe('a photo that cannot be graded says why', () => {
  test.each([
    ['too-small', { fill: 0.35 }],
    ['cropped', { fill: 1.1 }],
    ['blurred', { blur: 3 }],
    ['glare', { glare: 0.8 }],
    ['dark', { darkness: 0.8 }],
  ])(
    '%s',
    async (fault, effects) => {
      expect(await grade({}, effects)).toEqual({ fault, photo: 'front' });
    },
    SLOW,
  );

  test(
    'an empty table, or another card',
    async () => {
      const other = await drawPicture(FIXTURES.unpriced.id);
      for (const [subject, fault] of [
        [null, 'no-card'],
        [other, 'other-card'],
      ]) {
        const front = await simulatePhoto(subject, { seed: 1, table: 'plain' });
        expect((await gradeCard({ front, pictures: [picture] })).fault).toBe(fault);
      }
    },
    SLOW,
  );
});

test('the lowest subscore dominates, and a lower subscore never raises the grade', () => {
  const score = fc.integer({ min: 3, max: 20 }).map((halves) => halves / 2);
  const property = fc.property(score, score, score, (corners, edges, surface) => {
    const overall = overallOf({ corners, edges, surface });
    expect(overall - Math.min(corners, edges, surface)).toBeOneOf([0, 0.5]);
    expect(overallOf({ corners: corners - 0.5, edges, surface })).toBeLessThanOrEqual(overall);
  });
  fc.assert(property, { seed: 1 });
});
