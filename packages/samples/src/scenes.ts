import type { GradingCompany } from '@tcscan/contracts/cards';
import { GAME_NAMES } from '@tcscan/contracts/games';
import type { SampleChoice } from '@tcscan/contracts/samples';
import { FIXTURES, regularOf, type SamplePrinting } from './data/printings';
import { drawCardBack, drawPicture, type CopyLooks } from './draw';
import { simulatePage, simulatePhoto, type Effects, type SlabLabel } from './simulate';

/** Copies whose price depends on what the scanner reads on them. */
export const SHOWCASE: SampleChoice[] = [
  { printingId: FIXTURES.stamped.id, edition: '1st' },
  { printingId: FIXTURES.stamped.id, edition: '1st', language: 'it' },
  { printingId: FIXTURES.editionLine.id, edition: '1st', language: 'de' },
  { printingId: FIXTURES.withVariants.id, finish: 'reverse' },
  { printingId: FIXTURES.withVariants.id, language: 'fr' },
  { printingId: FIXTURES.foilStar.id, finish: 'foil' },
  { printingId: FIXTURES.unpicturedReprint.id },
];

/** Each company's sample grade, and a certificate of the length that it uses. */
export const SAMPLE_SLABS: Record<GradingCompany, { grade: number; cert: string }> = {
  PSA: { grade: 9, cert: '100482913' },
  BGS: { grade: 9.5, cert: '0013570246' },
  CGC: { grade: 8, cert: '4102938475' },
  SGC: { grade: 10, cert: '5820417' },
  TAG: { grade: 9, cert: 'K3091746' },
};

/** Seven cards, two of them alike, an empty pocket and a back. */
export const SAMPLE_PAGE: (SamplePrinting | 'empty' | 'back')[] = [
  FIXTURES.tenDollar,
  FIXTURES.withVariants,
  regularOf('magic', 1),
  regularOf('riftbound', 0),
  'empty',
  FIXTURES.tenDollar,
  regularOf('yugioh', 1),
  regularOf('lorcana', 1),
  'back',
];

export interface SlabChoice extends CopyLooks {
  company: GradingCompany;
  grade?: number;
  cert?: string;
}

export function labelFor(printing: SamplePrinting, choice: SlabChoice): SlabLabel {
  const { company, edition } = choice;
  const { game, releaseDate, setName, name, number } = printing;
  return {
    ...{ company, setName, name, number },
    grade: choice.grade ?? SAMPLE_SLABS[company].grade,
    cert: choice.cert ?? SAMPLE_SLABS[company].cert,
    year: releaseDate.slice(0, 4),
    game: GAME_NAMES[game],
    note: edition === '1st' ? '1st Edition' : '',
  };
}

/** A photo (JPEG) of a sample card in a slab, a clear one unless `effects` say otherwise. */
export async function photographSlab(
  printing: SamplePrinting,
  choice: SlabChoice,
  effects: Partial<Effects> = {},
): Promise<Uint8Array> {
  return simulatePhoto(await drawPicture(printing.id, choice), {
    seed: `${printing.id} ${choice.company}`,
    width: 1200,
    fill: 0.58,
    holder: 'slab',
    label: labelFor(printing, choice),
    ...effects,
  });
}

/** A photo (JPEG) of a binder page. */
export async function photographPage(
  pockets: typeof SAMPLE_PAGE = SAMPLE_PAGE,
  effects: Partial<Effects> & { columns?: number } = {},
): Promise<Uint8Array> {
  const pictures = pockets.map(async (pocket) => {
    if (pocket === 'empty') return null;
    return pocket === 'back' ? drawCardBack() : drawPicture(pocket.id);
  });
  return simulatePage(await Promise.all(pictures), { seed: 'sample', ...effects });
}
