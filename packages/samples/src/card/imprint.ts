import type { Game } from '@tcscan/contracts/games';
import { disc, moved, panel, ring, shape, star, type Drawing } from '../art/svg';
import { text } from '../art/text';
import { seededRandom, times } from '../random';
import type { Design } from './design';

const WHITE = '#ffffff';
const BLACK = '#141414';
const SET_TOTAL = 160;

type Place = 'bottom-left' | 'bottom-right' | 'top-right' | 'under-art';
interface Code {
  set: string;
  number: string;
  language: string;
}
type NumberLayout = [place: Place, print: (code: Code) => string];

const dashed = ({ set, number }: Code): string => `${set}-${number}`;
const ofTotal = ({ number }: Code): string => `${number}/${SET_TOTAL}`;

/** Where and how each game prints its number. Magic has two lines of its own. */
const NUMBER_LAYOUTS: Record<Exclude<Game, 'magic'>, NumberLayout> = {
  pokemon: ['bottom-left', (code) => `${code.set} ${code.language}  ${ofTotal(code)}`],
  'pokemon-japan': ['bottom-left', (code) => `${code.set}  ${ofTotal(code)}`],
  'one-piece': ['bottom-right', dashed],
  yugioh: ['under-art', ({ set, language, number }) => `${set}-${language}${number}`],
  lorcana: ['bottom-left', (code) => `${ofTotal(code)} • ${code.language} • ${code.set}`],
  'star-wars-unlimited': [
    'bottom-right',
    (code) => `${code.set} • ${code.language}  ${ofTotal(code)}`,
  ],
  'flesh-and-blood': [
    'bottom-left',
    ({ set, language, number }) => `${language} | ${set}${number}`,
  ],
  riftbound: ['bottom-left', (code) => `${code.set} • ${ofTotal(code)}`],
  'dragon-ball-fusion-world': ['bottom-right', dashed],
  'dragon-ball-masters': ['bottom-right', dashed],
  digimon: ['bottom-right', dashed],
  universus: ['bottom-left', (code) => `${code.set}  ${ofTotal(code)}`],
  'union-arena': ['bottom-left', dashed],
  sorcery: ['bottom-left', ({ set, number }) => `${set}  ${number}`],
  hololive: ['bottom-right', dashed],
  gundam: ['top-right', dashed],
  'grand-archive': ['bottom-left', ({ set, language, number }) => `${set} • ${language}-${number}`],
};
const VINTAGE_LAYOUT: NumberLayout = ['bottom-right', ofTotal];

const smallPrint = { size: 21, fill: WHITE, weight: 'black', tracking: 3 } as const;

/** Sets are numbered within their game, and the number picks the symbol, so twins never share one. */
function setSymbol(setCode: string): string {
  const random = seededRandom(setCode);
  return Number(setCode.at(-1)) % 2
    ? shape(star(random.integer(4, 6), 20, 10), WHITE)
    : ring(0, 0, 16, WHITE, 5) + shape(star(random.integer(3, 4), 9, 9), WHITE);
}

/** A star in place of the dot before the language marks a foil. */
function magicNumber({ copy, inner }: Design, code: Code): Drawing {
  const [x, y] = [inner.x + 14, inner.y + inner.height - 6];
  return [
    text(`${ofTotal(code)} R`, x, y - 22, smallPrint),
    text(code.set, x, y, { ...smallPrint, maxWidth: 54 }),
    moved(
      `translate(${x + 62} ${y - 7})`,
      copy.finish === 'foil' ? shape(star(5, 6, 3), WHITE) : disc(0, 0, 2, WHITE),
    ),
    text(code.language, x + 71, y, smallPrint),
  ];
}

function numberAndSymbol(design: Design): Drawing {
  const { face, wording, card, inner, art } = design;
  const { game, setCode, number, numbered, vintage } = face.printing;
  if (!numbered) return [];
  const code = { set: setCode, number, language: wording.code };
  const y = inner.y + inner.height - 15;
  const [left, right] = [inner.x + 20, inner.x + inner.width - 20];
  const symbolAt = (x: number): string => moved(`translate(${x} ${y - 10})`, setSymbol(setCode));
  if (game === 'magic') return [magicNumber(design, code), symbolAt(right - 20)];
  const [place, print] = vintage ? VINTAGE_LAYOUT : NUMBER_LAYOUTS[game];
  const ending = { ...smallPrint, anchor: 1 };
  const placed: Record<Place, () => Drawing> = {
    'bottom-left': () => text(print(code), left, y, smallPrint),
    'bottom-right': () => text(print(code), right, y, ending),
    'top-right': () => [
      panel({ x: card.width - 170, y: inner.y - 8, width: 160, height: 34 }, 4, BLACK),
      text(print(code), card.width - 36, inner.y + 17, ending),
    ],
    'under-art': () => text(print(code), right - 20, art.y + art.height + 24, ending),
  };
  return [placed[place](), symbolAt(place === 'bottom-right' ? left + 20 : right - 20)];
}

/** A black disc with a numeral 1, under an arc of letters. */
function firstEditionStamp({ card, art }: Design): Drawing {
  const letters = [...'EDITION'];
  return moved(
    `translate(${card.width * 0.09} ${art.y + art.height + 34})`,
    disc(0, 0, 13, BLACK),
    panel({ x: -2.5, y: -9, width: 5, height: 18 }, 0, '#f4ecd8'),
    times(letters.length, (at) =>
      moved(
        `rotate(${(at - 3) * 25})`,
        text(letters[at] ?? '', 0, -15, { size: 10, fill: BLACK, weight: 'black', anchor: 0.5 }),
      ),
    ),
  );
}

function edition(design: Design): Drawing {
  const { face, copy, wording, inner } = design;
  if (face.printing.vintage) return copy.edition === '1st' ? firstEditionStamp(design) : [];
  if (face.printing.game !== 'yugioh') return [];
  const passcode = seededRandom(face.artwork.key).integer(1e7, 1e8 - 1);
  const words = { '1st': wording.firstEdition, limited: wording.limitedEdition, unlimited: '' };
  const line = `${passcode}  ${words[copy.edition ?? 'unlimited']}`;
  return text(line, inner.x + 4, inner.y + inner.height - 4, { ...smallPrint, size: 18 });
}

/** The small print that tells printings and editions apart, where the real game puts it. */
export function drawImprint(design: Design): Drawing {
  const { inner } = design;
  return [
    numberAndSymbol(design),
    edition(design),
    text('SAMPLE', inner.x + inner.width / 2, inner.y + inner.height - 34, {
      size: 13,
      fill: '#d5d5d5',
      anchor: 0.5,
      tracking: 28,
    }),
  ];
}
