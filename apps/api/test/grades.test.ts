import { beforeAll, describe, expect, test } from 'bun:test';
import { getMe } from '@tcscan/contracts/account';
import { gradesGivenBy } from '@tcscan/contracts/cards';
import { createGrade, getGrade, listGrades } from '@tcscan/contracts/grades';
import { uploadMedia } from '@tcscan/contracts/media';
import { FIXTURES } from '@tcscan/samples/catalog';
import { drawCardBack, drawPicture } from '@tcscan/samples/draw';
import { photographSlab } from '@tcscan/samples/scenes';
import { simulatePhoto } from '@tcscan/samples/simulate';
import { withWear } from '@tcscan/samples/wear';
import { centeringCap, crossGradesOf } from '../src/services/grades/cross-grades';
import { mediaFolderOf } from '../src/services/media/retention';
import { addCard } from './support/catalog';
import { refusalOf, useTestServer } from './support/server';
import { until } from './support/until';

describe('grading', () => {
  const server = useTestServer();
  let cardId, photos;

  beforeAll(async () => {
    const picture = await drawPicture(FIXTURES.tenDollar.id);
    const card = await addCard(server);
    await server.services.catalogWriter.pictures([
      { printingId: card.printingId, face: 0, bytes: picture },
    ]);
    cardId = card.id;
    photos = {
      mint: await simulatePhoto(picture, { seed: 1 }),
      worn: await simulatePhoto(await withWear(picture, { seed: 1, corners: 0.6 }), { seed: 1 }),
      miscut: await simulatePhoto(await withWear(picture, { seed: 1, miscut: 1 }), { seed: 1 }),
      turned: await simulatePhoto(picture, { seed: 2, rotation: 176, table: 'plain' }),
      back: await simulatePhoto(await drawCardBack(), { seed: 1, table: 'plain' }),
      blurred: await simulatePhoto(picture, { seed: 1, blur: 4 }),
    };
  }, 120_000);

  const upload = async (user, photo) =>
    (await user.call(uploadMedia, { body: { photo: new Blob([photo]) } })).key;
  const gradesUsed = async (user) => (await user.call(getMe)).freeGradesUsed;
  const settled = (user, { id }) =>
    until(async () => {
      const report = await user.call(getGrade, { params: { id } });
      return report.status !== 'pending' && report;
    });

  async function grade(user, front, back?) {
    const body = {
      cardId,
      frontKey: await upload(user, front),
      backKey: back && (await upload(user, back)),
    };
    return settled(user, await user.call(createGrade, { body }));
  }

  test('ten parallel requests from a Free user yield three grades', async () => {
    const user = await server.newUser();
    const body = { cardId, frontKey: await upload(user, photos.mint) };
    const replies = await Promise.allSettled(
      Array.from({ length: 10 }, () => user.call(createGrade, { body })),
    );
    const { fulfilled, rejected } = Object.groupBy(replies, ({ status }) => status);
    expect(rejected.map(({ reason }) => reason.code)).toEqual(Array(7).fill('tier_required'));
    const reports = await Promise.all(fulfilled.map(({ value }) => settled(user, value)));
    expect(reports.map(({ overall }) => overall)).toEqual([10, 10, 10]);
    expect(await gradesUsed(user)).toBe(3);

    await server.services.users.grant(user.id, { tier: 'collector' });
    expect((await grade(user, photos.mint)).status).toBe('done');
    expect(await gradesUsed(user)).toBe(3);
  });

  test('a failed grade names its reason and photo, and is given back once', async () => {
    const user = await server.newUser();
    await grade(user, photos.mint);
    const report = await grade(user, photos.mint, photos.blurred);
    expect(report).toMatchObject({
      status: 'failed',
      overall: null,
      failure: { reason: 'blurred', photo: 'back' },
    });
    await server.services.grades.job.run(report.id);
    expect(await gradesUsed(user)).toBe(1);
  });

  test('a second photo of the front is refused as the back, free of charge', async () => {
    const user = await server.newUser();
    const { failure } = await grade(user, photos.mint, photos.turned);
    expect(failure).toMatchObject({ reason: 'same-side', photo: 'back' });
    expect(await gradesUsed(user)).toBe(0);
    expect((await grade(user, photos.mint, photos.back)).overall).toBe(10);
  });

  test('a slab is refused free of charge, whether or not its card is named', async () => {
    const user = await server.newUser();
    const slab = await photographSlab(FIXTURES.tenDollar, { company: 'PSA' });
    const unnamed = await user.call(createGrade, { body: { frontKey: await upload(user, slab) } });
    for (const { failure } of [await settled(user, unnamed), await grade(user, slab)])
      expect(failure).toMatchObject({ reason: 'slab', photo: 'front' });
    expect(await gradesUsed(user)).toBe(0);
  });

  test('centering caps the overall grade, and a Free user finds the grade again', async () => {
    const user = await server.newUser();
    const report = await grade(user, photos.miscut);
    expect(report.centering).toBeWithin(68, 75);
    expect(report).toMatchObject({
      corners: 10,
      edges: 10,
      overall: centeringCap(report.centering),
    });
    expect(report.caveats[0]).toBe(`The centering limits the grade to ${report.overall}.`);
    expect((await user.call(listGrades)).items).toMatchObject([
      { id: report.id, overall: report.overall, card: { id: cardId } },
    ]);
  });

  test('a fault of ours fails the grade and is not counted', async () => {
    const user = await server.newUser();
    const frontKey = await upload(user, photos.mint);
    await server.services.platform.files.remove(`${mediaFolderOf(user.id)}/${frontKey}`);
    const report = await settled(user, await user.call(createGrade, { body: { frontKey } }));
    expect(report.failure.reason).toBe('error');
    expect(await gradesUsed(user)).toBe(0);
  });

  test('cross-grades are left out for Free, and appear on upgrading', async () => {
    const user = await server.newUser();
    await grade(user, photos.mint);
    const report = await grade(user, photos.worn);
    expect(report.corners).toBeLessThan(7);
    expect(report).toMatchObject({ edges: 10, surface: 10, overall: report.corners + 0.5 });
    expect(report).not.toHaveProperty('crossGrades');

    await server.services.users.grant(user.id, { tier: 'pro' });
    const { items } = await user.call(listGrades, { query: { cardId, limit: 1 } });
    expect(items.map(({ id }) => id)).toEqual([report.id]);
    expect(items[0].crossGrades.map(({ company }) => company)).toEqual([
      'PSA',
      'BGS',
      'SGC',
      'CGC',
    ]);
    const other = await addCard(server);
    expect((await user.call(listGrades, { query: { cardId: other.id } })).items).toEqual([]);
  });

  test("another user's photo or grade, or an unknown card, is refused at no cost", async () => {
    const [owner, other] = [await server.newUser(), await server.newUser()];
    const { id, frontKey } = await grade(owner, photos.mint);
    const own = await upload(other, photos.mint);
    const codeOf = async (body) => (await refusalOf(other.call(createGrade, { body }))).code;
    expect(await codeOf({ frontKey })).toBe('invalid');
    expect(await codeOf({ frontKey: own, backKey: frontKey })).toBe('invalid');
    expect(await codeOf({ frontKey: own, cardId: 'none' })).toBe('not_found');
    expect((await refusalOf(other.call(getGrade, { params: { id } }))).code).toBe('not_found');
    expect(await gradesUsed(other)).toBe(0);
  });
});

describe('cross-grades', () => {
  test('PSA has no 9.5', () => {
    expect(crossGradesOf(9.5).map(({ grade }) => grade)).toEqual([9, 9.5, 9.5, 9.5]);
  });

  test('a 10 wants 55/45', () => {
    expect([null, 55, 56, 71, 95].map(centeringCap)).toEqual([10, 10, 9, 6, 2]);
  });

  test('land only on grades that the company gives, never above the estimate', () => {
    for (let overall = 1; overall <= 10; overall += 0.5) {
      for (const { company, grade } of crossGradesOf(overall)) {
        expect(gradesGivenBy(company)).toContain(grade);
        expect(grade).toBeLessThanOrEqual(overall);
      }
    }
  });
});
