import { drawScene } from '../art/scene';
import {
  clipped,
  disc,
  gradient,
  inset,
  line,
  mix,
  moved,
  panel,
  ring,
  shape,
  star,
  svgDocument,
  translucent,
  type Box,
} from '../art/svg';
import { text } from '../art/text';
import type { SampleFace } from '../data/printings';
import { cycle, seededRandom, times, type Random } from '../random';
import { cardSize, FRAME_STYLES, type FrameStyle } from './styles';

const PIXELS_PER_MM = 10;
const BAR_HEIGHT = 60;
const FOOTER_HEIGHT = 52;

const MOVES =
  'Awaken,Keen Watch,Sudden Gale,Last Light,Undertow,Old Promise,Starfall,Long Road'.split(',');
const TRIGGERS = [
  'When this enters play,',
  'At the start of your turn,',
  'Once each round,',
  'When an ally retreats,',
];
const EFFECTS = [
  'draw two cards.',
  'ready another ally.',
  'gain three spark.',
  'look at the top card.',
  'shield your leader.',
];
const LORE = [
  'It was here before the maps were.',
  'Few have seen it twice.',
  'The night keeps its own counsel.',
  'Every road home passes beneath it.',
  'Sailors still set a place for it.',
];

interface Design {
  face: SampleFace;
  style: FrameStyle;
  /** Everything inside the border. */
  inner: Box;
  paper: string;
  ink: string;
  random: Random;
}

function plate({ style, paper }: Design, box: Box): string {
  return panel(box, style.radius, paper, {
    stroke: style.trim,
    'stroke-width': 2,
    'fill-opacity': 0.9,
  });
}

function titleBar(design: Design, y: number): string[] {
  const { face, style, inner, ink, random } = design;
  const { title, palette } = face.artwork;
  const bar = { x: inner.x + 14, y, width: inner.width - 28, height: BAR_HEIGHT };
  const right = bar.x + bar.width;
  return [
    plate(design, bar),
    text(title, bar.x + 76, y + 42, {
      size: 35,
      fill: ink,
      weight: 'black',
      maxWidth: bar.width - 170,
    }),
    text(String(random.integer(3, 18) * 10), right - 16, y + 41, {
      size: 29,
      fill: mix(palette.body, ink, 0.4),
      weight: 'black',
      anchor: 1,
    }),
    moved(
      `translate(${bar.x + 32} ${y + BAR_HEIGHT / 2})`,
      shape(
        star(style.badge, 33, style.badge < 5 ? 42 : 33),
        mix(palette.body, palette.land, 0.4),
        { stroke: style.trim, 'stroke-width': 3 },
      ),
      text(String(random.integer(1, 9)), 0, 12, {
        size: 34,
        fill: '#ffffff',
        weight: 'black',
        anchor: 0.5,
      }),
    ),
  ];
}

function rulesBox(design: Design, top: number): string[] {
  const { face, inner, ink, random } = design;
  const { palette, terrain, subject } = face.artwork;
  const box = {
    x: inner.x + 14,
    y: top,
    width: inner.width - 28,
    height: inner.y + inner.height - FOOTER_HEIGHT - top,
  };
  const [left, right] = [box.x + 20, box.x + box.width - 20];
  const pips = random.integer(1, 3);
  const firstMove = random.integer(0, MOVES.length);
  const move = (y: number, index: number): string[] => [
    ...times(pips, (pip) =>
      disc(left + 10 + pip * 25, y - 9, 10, palette.body, { stroke: ink, 'stroke-width': 1.5 }),
    ),
    text(cycle(MOVES, firstMove + index * 3), left + pips * 25 + 8, y, {
      size: 26,
      fill: ink,
      weight: 'black',
    }),
    text(String(random.integer(1, 9) * 10), right, y, {
      size: 26,
      fill: ink,
      weight: 'black',
      anchor: 1,
    }),
    text(`${random.pick(TRIGGERS)} ${random.pick(EFFECTS)}`, left, y + 32, { size: 21, fill: ink }),
  ];
  const bottom = box.y + box.height;
  const lore = `${subject} of the ${terrain}. ${random.pick(LORE)}`;
  return [
    plate(design, box),
    ...times(box.height > 215 ? 2 : 1, (index) => move(top + 42 + index * 82, index)).flat(),
    ...(box.height > 135
      ? [
          line(`M${left} ${bottom - 46}H${right}`, ink, 1, translucent(0.3)),
          text(lore, left, bottom - 17, {
            size: 19,
            fill: ink,
            weight: 'italic',
            maxWidth: right - left,
          }),
        ]
      : []),
  ];
}

/** Sets are numbered within their game, and the number picks the symbol, so twins never share one. */
function setSymbol(setCode: string): string {
  const random = seededRandom(setCode);
  return Number(setCode.at(-1)) % 2
    ? shape(star(random.integer(4, 6), 20, 10), '#ffffff')
    : ring(0, 0, 16, '#ffffff', 5) + shape(star(random.integer(3, 4), 9, 9), '#ffffff');
}

function footer({ face, inner }: Design): string[] {
  const { setCode, number } = face.printing.imprint;
  const y = inner.y + inner.height - 17;
  const [left, right] = [inner.x + 20, inner.x + inner.width - 20];
  return [
    text(`${setCode}  ${number}`, left, y, {
      size: 25,
      fill: '#ffffff',
      weight: 'black',
      tracking: 3,
    }),
    text('SAMPLE', inner.x + inner.width / 2, y - 2, {
      size: 16,
      fill: '#d5d5d5',
      anchor: 0.5,
      tracking: 28,
    }),
    moved(`translate(${right - 20} ${y - 8})`, setSymbol(setCode)),
  ];
}

function framedArt({ face, style, inner }: Design, focus: Box): string[] {
  const { artwork } = face;
  const { body, sky, land } = artwork.palette;
  const window = { ...focus, x: inner.x + 16, width: inner.width - 32 };
  const { x, y, width, height } = window;
  const outline = (fill: string): string =>
    style.layout === 'arch'
      ? shape(
          `M${x} ${y + height}V${y + 130}Q${x} ${y} ${x + width / 2} ${y}T${x + width} ${y + 130}V${y + height}Z`,
          fill,
          { stroke: style.trim, 'stroke-width': 4 },
        )
      : panel(window, style.radius / 2, fill, { stroke: style.trim, 'stroke-width': 4 });
  return [
    gradient(
      'down',
      [
        [0, mix(body, sky, 0.35)],
        [0.7, mix(sky, land, 0.35)],
        [1, mix(sky, land, 0.75)],
      ],
      (fill) => panel(inner, 0, fill),
    ),
    ...times(24, (step) =>
      line(`M${step * 56 - 700} 900l700 -900`, style.trim, 1, translucent(0.18)),
    ),
    clipped('window', outline('#000000'), drawScene(artwork, window, window)),
    outline('none'),
  ];
}

/** One face of a sample card as SVG, at 10 pixels a millimetre. */
export function faceSvg(face: SampleFace): Buffer {
  const { artwork, printing } = face;
  const usual = FRAME_STYLES[printing.game];
  const style: FrameStyle = artwork.fullArt
    ? { ...usual, layout: 'full', title: 'top', paper: 'dark', split: 0.76 }
    : usual;
  const size = cardSize(printing.game);
  const [short, long] = [size.width * PIXELS_PER_MM, size.height * PIXELS_PER_MM];
  const [width, height] = artwork.landscape ? [long, short] : [short, long];
  const card = { x: 0, y: 0, width, height };
  const inner = inset(card, style.borderWidth);
  const { pale, horizon, land } = artwork.palette;
  const [paper, ink] = style.paper === 'light' ? [mix(pale, horizon, 0.15), land] : [land, pale];
  const design = { face, style, inner, paper, ink, random: seededRandom(`text ${artwork.key}`) };

  const split = height * style.split;
  const titleOnTop = style.title === 'top';
  const artTop = inner.y + 16 + (titleOnTop ? BAR_HEIGHT + 8 : 0);
  const focus = { ...inner, y: artTop, height: split - artTop - 10 };
  return svgDocument(
    width,
    height,
    panel(card, 0, style.border),
    clipped(
      'inner',
      panel(inner, 12, '#000000'),
      style.layout === 'full' ? drawScene(artwork, inner, focus) : framedArt(design, focus),
    ),
    titleBar(design, titleOnTop ? inner.y + 14 : split),
    rulesBox(design, titleOnTop ? split : split + BAR_HEIGHT + 8),
    footer(design),
  );
}
