import { getMe } from '@tcscan/contracts/account';
import { createGrade } from '@tcscan/contracts/grades';
import { uploadMedia } from '@tcscan/contracts/media';
import { FIXTURES } from '@tcscan/samples/catalog';
import { drawCardBack, drawPicture } from '@tcscan/samples/draw';
import { simulatePhoto } from '@tcscan/samples/simulate';
import { withWear } from '@tcscan/samples/wear';
import { expect, expectAccessible, photoOf, test } from './support';
import { openDetails, pressAgain } from './support/scan';

const card = FIXTURES.tenDollar;
const button = (page, name) => page.getByRole('button', { name, exact: true });

async function openGrade(page, camera) {
  await page.goto('/scan');
  await camera.scan(card);
  await button(await openDetails(page), 'Grade').click();
}

async function photograph(page, camera, side, photo) {
  const shutter = button(page, `Photograph the ${side}`);
  await shutter.click({ trial: true });
  await camera.showPhoto(photo);
  await pressAgain(shutter);
}

test('acceptance 3: the third free grade shows its result, and the next opens Plans', async ({
  page,
  signIn,
  camera,
}) => {
  const { api } = await signIn();
  const photo = await photoOf(card);
  const { key: frontKey } = await api(uploadMedia, { body: { photo: new Blob([photo]) } });
  await api(createGrade, { body: { frontKey } });
  await api(createGrade, { body: { frontKey } });

  await openGrade(page, camera);
  await photograph(page, camera, 'front', photo);
  await expect(page.getByText('1 of 3 free grades left')).toBeVisible();
  await pressAgain(button(page, 'Grade this card'));

  await expect(page.getByTestId('overall-grade')).toHaveText('10');
  await expect(page.getByText('not a professional certification')).toBeVisible();
  await expect(
    page.getByText('Raw, it sells for $10.00 in Near Mint.', { exact: true }),
  ).toBeVisible();
  await expect(page.getByRole('group', { name: /^PSA/ })).toHaveCount(0);
  await expect(page.getByText('0 of 3 free grades left')).toBeVisible();
  await expectAccessible(page);

  await openGrade(page, camera);
  await expect(page).toHaveURL(/\/plans/);

  await page.goto('/more');
  await button(page, 'Past grades').click();
  await expect(page.getByRole('button', { name: 'Unnamed card' })).toHaveCount(2);
  await expectAccessible(page);
  await page.getByRole('button', { name: card.name }).click();
  await expect(page.getByTestId('overall-grade')).toHaveText('10');
});

test('acceptance 4: a failed analysis is not counted, and offers Retry', async ({
  page,
  signIn,
  camera,
}) => {
  const { api } = await signIn();
  await openGrade(page, camera);
  await photograph(page, camera, 'front', await photoOf(card, { blur: 4 }));
  await pressAgain(button(page, 'Grade this card'));

  await expect(page.getByText('The photo is blurred.')).toBeVisible();
  await expect(page.getByText('3 of 3 free grades left')).toBeVisible();
  expect((await api(getMe)).freeGradesUsed).toBe(0);

  await button(page, 'Retry').click();
  await photograph(page, camera, 'front', await photoOf(card));
  await pressAgain(button(page, 'Grade this card'));
  await expect(page.getByTestId('overall-grade')).toBeVisible();
  await expect(page.getByText('2 of 3 free grades left')).toBeVisible();
});

test("a Collector's grade of both sides gives cross-grades, here and on Card detail", async ({
  page,
  signIn,
  camera,
}) => {
  await signIn({ tier: 'collector' });
  const miscut = await withWear(await drawPicture(card.id), { seed: 1, miscut: 0.4 });
  await openGrade(page, camera);
  await photograph(page, camera, 'front', await simulatePhoto(miscut, { seed: 1 }));
  await pressAgain(button(page, 'Add back'));
  await photograph(
    page,
    camera,
    'back',
    await simulatePhoto(await drawCardBack(), { seed: 1, table: 'plain' }),
  );
  await pressAgain(button(page, 'Grade this card'));

  await expect(page.getByTestId('overall-grade')).toHaveText('9');
  await expect(page.getByText('The centering limits the grade to 9.')).toBeVisible();
  await expect(page.getByRole('group', { name: 'PSA 9', exact: true })).toBeVisible();
  await expect(page.getByText(/As PSA 9 it sold for about \$[\d.]+ between /)).toBeVisible();
  await expect(page.getByText('free grades left')).toHaveCount(0);
  await page.reload();
  await expect(page.getByTestId('overall-grade')).toHaveText('9');

  await page.goto(`/card/${new URL(page.url()).searchParams.get('cardId')}`);
  await expect(
    page
      .getByRole('region', { name: 'Cross-grades' })
      .getByRole('group', { name: 'CGC 9', exact: true }),
  ).toBeVisible();
});
