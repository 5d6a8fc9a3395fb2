import type { Printing } from '../types';

/** How a printing differs from the set's own, which decides what a photo can say of it. */
export type Specialty = 'stamp' | 'unmarked' | null;

/** Words in a product's note or set name, and how many copies are about for one of the set's own. */
const KINDS: [words: RegExp, share: number, Specialty][] = [
  [
    /jumbo|oversize|metal|world championship deck|collectors?'? edition|30th anniversary edition|misprint|error/,
    0.01,
    'unmarked',
  ],
  [
    /staff|winner|finalist|\d(st|nd|rd|th) place|judge|championship|worlds|serial|signature|signed/,
    0.01,
    'stamp',
  ],
  [
    /stamp|pre-?release|league|prize pack|trick or trade|battle academy|tournament|regional|event|promo pack|anniversary|demo deck|burger king|calendar/,
    0.03,
    'stamp',
  ],
  [
    /pattern|cosmos?|cracked ice|(pirate|roger|textured|surge|etched|galaxy) foil|exclusive|miscellaneous|revision pack/,
    0.04,
    'unmarked',
  ],
  [/the list|mystery booster/, 0.15, 'stamp'],
  [/shadowless/, 0.12, 'unmarked'],
  [/promo|reprint|trainer kit/, 0.25, null],
];
/** Yu-Gi-Oh! prints one code in several rarities. */
const SCARCE_RARITY = /ultimate|ghost|starlight|collector|quarter century|platinum|prismatic/;
const OTHER_ARTWORK =
  /alt(ernate|ernative)?[ -](full )?art|parallel|full art|manga|showcase|borderless|extended|enchanted|hyperspace|secret\)|overnumbered|\bsp\b|box topper/;

function wordsOf({ artNote, setName, name, productName }: Printing): string {
  const remarks = `${name} ${productName ?? ''}`.match(/[([].*?[)\]]/g) ?? [];
  return [artNote, setName, ...remarks].join(' ').toLowerCase();
}

export interface Rarity {
  share: number;
  specialty: Specialty;
  /** Its note says that it has another artwork or frame than the set's own printing. */
  alternate: boolean;
}

const rarities = new WeakMap<Printing, Rarity>();

export function rarityOf(printing: Printing): Rarity {
  return rarities.getOrInsertComputed(printing, () => {
    const words = wordsOf(printing);
    const [, share = 1, specialty = null] = KINDS.find(([kind]) => kind.test(words)) ?? [];
    const scarce =
      printing.game === 'yugioh' &&
      SCARCE_RARITY.test(`${words} ${printing.variants.join().toLowerCase()}`);
    const foilOnly = printing.game === 'magic' && /\d\D$/.test(printing.number);
    const factors = [share, scarce || foilOnly ? 0.2 : 1, printing.delisted ? 0.02 : 1];
    return {
      share: factors.reduce((a, b) => a * b),
      specialty,
      alternate: OTHER_ARTWORK.test(words),
    };
  });
}
