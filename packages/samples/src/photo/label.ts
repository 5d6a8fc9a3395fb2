import type { GradingCompany } from '@tcscan/contracts/cards';
import JsBarcode from 'jsbarcode';
import { encode } from 'uqr';
import { moved, panel, shape, type Drawing } from '../art/svg';
import { text, type TextStyle } from '../art/text';

/** What a slab's label says. */
export interface SlabLabel {
  company: GradingCompany;
  grade: number;
  cert: string;
  year: string;
  game: string;
  setName: string;
  name: string;
  number: string;
  /** Such as the edition. */
  note: string;
}

/** Millimetres. */
export const LABEL_SIZE = { width: 69, height: 21 };
const AREA = { x: 0, y: 0, ...LABEL_SIZE };
const [BLACK, WHITE] = ['#16161a', '#f6f6f2'];
const GRADE_WORDS = 'PR,GOOD,VG,VG-EX,EX,EX-MT,NM,NM-MT,MINT,GEM MT'.split(',');

const wordsFor = (grade: number): string =>
  `${GRADE_WORDS[Math.floor(grade) - 1]}${grade % 1 ? '+' : ''}`;

const print = (words: string, x: number, y: number, style: Partial<TextStyle> = {}): string =>
  text(words.toUpperCase(), x, y, { size: 3.2, fill: BLACK, ...style });

const column = (
  lines: string[],
  x: number,
  y: number,
  step: number,
  style: Partial<TextStyle>,
): Drawing => lines.map((line, row) => print(line, x, y + row * step, style));

function modules(rows: boolean[][], width: number, height: number): string {
  const cells = rows.flatMap((row, y) => row.map((dark, x) => (dark ? `M${x} ${y}h1v1h-1z` : '')));
  const scale = `scale(${width / (rows[0]?.length ?? 1)} ${height / rows.length})`;
  return moved(scale, shape(cells.join(''), BLACK));
}

function barcode(cert: string, x: number, y: number): string {
  const code = { encodings: [{ data: '' }] };
  JsBarcode(code, cert, { format: 'CODE128' });
  const bars = code.encodings.flatMap(({ data }) => [...data].map((bit) => bit === '1'));
  return moved(`translate(${x} ${y})`, modules([bars], 20, 2.8));
}

function bigGrade(grade: number, x: number, y: number, fill = BLACK): string {
  return print(String(grade), x, y, { size: 8, weight: 'black', anchor: 0.5, fill });
}

function psa({ grade, cert, year, game, setName, name, number, note }: SlabLabel): Drawing {
  return [
    panel(AREA, 0.5, '#d8232a'),
    panel({ x: 1.6, y: 1.6, width: 65.8, height: 17.8 }, 0, WHITE),
    column([`${year} ${game}`, name, `${setName} ${note}`], 3.5, 5.8, 4, { maxWidth: 42 }),
    column([`#${number}`, wordsFor(grade), String(grade), cert], 65.5, 5.8, 4, { anchor: 1 }),
    barcode(cert, 3.8, 15.2),
    panel({ x: 30, y: 15.8, width: 9, height: 5 }, 0.4, '#c3c8d0'),
    print('PSA', 34.5, 19.6, { size: 3.8, weight: 'black', anchor: 0.5, fill: '#1f3f8f' }),
  ];
}

function bgs({ grade, cert, year, setName, name, number, note }: SlabLabel): Drawing {
  const subgrades = [`Centering ${grade}    Corners ${grade}`, `Edges 9    Surface 9.5`];
  const bold = { size: 2.7, weight: 'black', maxWidth: 37 } as const;
  return [
    print('B', 5.5, 12, { size: 9, weight: 'black', anchor: 0.5, fill: '#d5d9de' }),
    print('Beckett', 5.5, 16.5, { size: 2.4, weight: 'black', anchor: 0.5, fill: '#d5d9de' }),
    panel({ x: 12, y: 1, width: 57, height: 19 }, 0.6, grade >= 9.5 ? '#cdb47a' : '#c9ccd1'),
    column([`${year} ${setName}`, `#${number} ${name}`, note, ...subgrades], 14, 4.8, 3.4, bold),
    bigGrade(grade, 60, 10),
    print(grade === 9.5 ? 'Gem Mint' : wordsFor(grade), 60, 14, { ...bold, anchor: 0.5 }),
    print(cert, 60, 18.2, { ...bold, size: 2.6, anchor: 0.5 }),
  ];
}

function cgc({ grade, cert, year, game, setName, name, number, note }: SlabLabel): Drawing {
  const bold = { size: 2.7, weight: 'black', maxWidth: 46 } as const;
  return [
    panel(AREA, 0.5, BLACK),
    print('CGC', 3, 3.8, { size: 3.8, weight: 'black', fill: WHITE }),
    print('Certified Guaranty Company', 67, 3.4, { ...bold, anchor: 1, fill: WHITE }),
    panel({ x: 0.8, y: 4.8, width: 67.4, height: 15.4 }, 1, WHITE),
    column([name, `${game} (${year})`, `${setName} - ${number} ${note}`], 3, 8.4, 3.3, bold),
    barcode(cert, 3.4, 16.4),
    print(cert, 49, 19, { ...bold, anchor: 1 }),
    print(grade === 10 ? 'Gem Mint' : wordsFor(grade), 59.5, 9.2, { ...bold, anchor: 0.5 }),
    bigGrade(grade, 59.5, 17.5),
  ];
}

function sgc({ grade, cert, year, game, setName, name, number, note }: SlabLabel): Drawing {
  const bold = { size: 2.9, weight: 'black', maxWidth: 46 } as const;
  return [
    panel(AREA, 0.5, BLACK),
    panel({ x: 1, y: 1, width: 67, height: 19 }, 1, WHITE),
    column([`${year} ${game}`, `${setName} ${note}`, `#${number} ${name}`], 3, 5.4, 3.8, bold),
    print('SGC', 3, 18.4, { size: 4.4, weight: 'black' }),
    print(cert, 49, 18.2, { ...bold, anchor: 1 }),
    bigGrade(grade, 59.5, 11.5),
    print(wordsFor(grade), 59.5, 17, { ...bold, anchor: 0.5 }),
  ];
}

function tagLabel({ grade, cert, year, game, setName, name, number, note }: SlabLabel): Drawing {
  const bold = { size: 2.6, weight: 'black', fill: WHITE, maxWidth: 36 } as const;
  return [
    panel(AREA, 0.5, '#26262b', { stroke: WHITE, 'stroke-width': 0.6 }),
    print('TAG', 34.5, 4, { ...bold, size: 4, anchor: 0.5 }),
    column([name, `${year} ${game}`, `${setName} #${number}`, note], 3, 8, 3.4, bold),
    panel({ x: 41, y: 6.5, width: 11, height: 11 }, 0, WHITE),
    moved('translate(41 6.5)', modules(encode(cert, { border: 2 }).data, 11, 11)),
    moved('translate(55.2 12) rotate(-90)', print(cert, 0, 0, { ...bold, anchor: 0.5 })),
    bigGrade(grade, 62.3, 12.8, WHITE),
    print(wordsFor(grade), 62.3, 17, { ...bold, anchor: 0.5 }),
  ];
}

const LAYOUTS = { PSA: psa, BGS: bgs, CGC: cgc, SGC: sgc, TAG: tagLabel };

/** The label in its company's layout, in millimetres; without one, that of an unknown company. */
export function drawLabel(label: SlabLabel | null): Drawing {
  if (label) return LAYOUTS[label.company](label);
  return [
    panel(AREA, 1, WHITE, { stroke: '#2b5a44', 'stroke-width': 3 }),
    print('Graded trading card', 4, 8, { size: 4 }),
    print('Mint 9', 65, 17, { size: 6, weight: 'black', anchor: 1 }),
  ];
}
