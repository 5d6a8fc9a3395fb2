import { envelope } from './import';

export const daysAgo = (days) =>
  new Date(Date.now() - days * 86_400_000).toISOString().slice(0, 10);

/** The files of a Pokémon feed. `sets` maps a group id to its cards' prices; card n of set 10 is product 100 + n. */
export function feedFiles(
  day: number,
  sets: Record<number, (number | object)[]>,
  product = (_id) => ({}),
) {
  const groupOf = (groupId) => ({
    groupId: +groupId,
    name: `Set ${groupId}`,
    abbreviation: `S${groupId}`,
    categoryId: 3,
  });
  const files = {
    'last-updated.txt': `${daysAgo(day)}T00:00:00+0000`,
    'tcgplayer/3/groups': envelope(Object.keys(sets).map(groupOf)),
  };
  for (const [groupId, prices] of Object.entries(sets)) {
    const idOf = (at) => groupId * 10 + at;
    files[`tcgplayer/3/${groupId}/products`] = envelope(
      prices.map((_, at) => ({
        productId: idOf(at),
        name: `Mossling ${idOf(at)}`,
        categoryId: 3,
        groupId: +groupId,
        extendedData: [{ name: 'Number', value: `${at + 1}` }],
        ...product(idOf(at)),
      })),
    );
    files[`tcgplayer/3/${groupId}/prices`] = envelope(
      prices.map((price, at) => ({
        productId: idOf(at),
        subTypeName: 'Normal',
        ...(typeof price === 'number' ? { marketPrice: price } : price),
      })),
    );
  }
  return files;
}
