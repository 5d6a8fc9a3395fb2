import { expect, test } from 'bun:test';
import { listBinders } from '@tcscan/contracts/binders';
import { addEntry, listCollection } from '@tcscan/contracts/collection';
import { createLot, getLot } from '@tcscan/contracts/lots';
import { getScan, scanPhoto } from '@tcscan/contracts/scan';
import { listTickets } from '@tcscan/contracts/tickets';
import { useTestServer } from '../support/server';
import { addCatalog } from './catalog';
import { Phone } from './phone';
import recorded from './release-storage.json';

// release-storage.json is what release 0.1 left in a browser after this: scan Kindled Fox and add
// it; scan Tidal Moth; then, offline, make that Holofoil and LP, add it to a lot, create a binder,
// set Kindled Fox to three, send one ticket and begin another.

const server = useTestServer();

const storedAs = (name: string) =>
  JSON.parse(Object.entries(recorded).find(([key]) => key.includes(name))[1]);

/** The server as it stood then, and a phone whose storage names that server's ids. */
async function upgradedPhone() {
  const { printings, photos } = await addCatalog(server);
  const user = await server.newUser({ tier: 'pro' });
  const [moth, fox] = storedAs('scan-sitting').state.lines;
  const { lotId } = storedAs('lot-edits').job;
  const [[ashfox], [brinewisp, brinewispFoil]] = printings.map((all) =>
    all.map(({ card }) => card.id),
  );
  await user.call(createLot, { body: { id: lotId, customerLabel: 'Red cap' } });
  await user.call(addEntry, { body: { id: fox.entryId, cardId: ashfox } });
  await user.call(scanPhoto, { body: { photo: photos.of[0], scanId: fox.scanId } });
  await user.call(scanPhoto, { body: { photo: photos.of[1], scanId: moth.scanId } });

  const text = JSON.stringify(recorded)
    .replaceAll(storedAs('session-user').id, user.id)
    .replaceAll(fox.chosen.card.id, ashfox)
    .replaceAll(moth.variants[0].card.id, brinewisp)
    .replaceAll(moth.chosen.card.id, brinewispFoil)
    .replace(/(loadedAt|readAt)\\":\d+/g, `$1\\":${Date.now()}`);
  const phone = new Phone(server.url);
  for (const entry of Object.entries(JSON.parse(text))) phone.disk.entries.set(...entry);
  phone.disk.secrets.set('session-token', user.token);
  return { phone, user, lotId, moth, fox, brinewisp, brinewispFoil };
}

test('what release 0.1 left on a device opens whole, offline too, and is sent', async () => {
  const { phone, user, lotId, moth, fox, brinewisp, brinewispFoil } = await upgradedPhone();
  phone.link = 'down';
  for (let starts = 0; starts < 2; starts++) {
    await phone.restart();
    const { scanned, useDrafts, knownCard } = phone.app;
    expect(phone.list).toMatchObject([
      { chosen: { card: { name: 'Kindled Fox' } }, copy: { condition: 'NM' } },
      { chosen: { card: { name: 'Tidal Moth', variant: 'Holofoil' } }, copy: { condition: 'LP' } },
    ]);
    expect(phone.list.map(scanned.isInCollection)).toEqual([true, false]);
    expect(phone.entries).toMatchObject([{ id: fox.entryId, quantity: 3 }]);
    expect(phone.writes.map(({ kind }) => kind)).toEqual([
      ...['scan-corrections', 'lot-edits', 'collection', 'collection', 'support'],
    ]);
    expect(useDrafts.getState().drafts['/support/new'].subject).toBe('Half written');
    expect(knownCard(brinewisp).card.name).toBe('Tidal Moth');
  }

  await phone.setLink('up');
  await phone.readLot(lotId);
  const itemsOf = async (endpoint, request) => (await user.call(endpoint, request)).items;
  const lotItems = () => itemsOf(getLot, { params: { id: lotId } });
  const mothScan = () => user.call(getScan, { params: { id: moth.scanId } });
  expect([phone.writes, phone.toasts]).toEqual([[], []]);
  expect(await itemsOf(listBinders)).toMatchObject([{ name: 'Show' }]);
  expect(await itemsOf(listTickets)).toMatchObject([{ subject: 'Waiting' }]);
  expect(await lotItems()).toMatchObject([{ cardId: brinewispFoil, condition: 'LP' }]);
  expect((await mothScan()).cardId).toBe(brinewispFoil);

  // Its rows still lead to their entry, lot item and scan, whose ids are not their keys.
  for (const { key } of phone.list) phone.app.scanned.revise(key, { condition: 'HP' });
  phone.app.scanned.addAllToCollection();
  await phone.idle();
  expect(await itemsOf(listCollection)).toMatchObject([
    { condition: 'HP', quantity: 1 },
    { condition: 'HP', quantity: 3 },
  ]);
  expect(await lotItems()).toMatchObject([{ condition: 'HP' }]);
  expect((await mothScan()).corrections.condition).toBe('HP');
});
