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
  shape,
  star,
  svgDocument,
  translucent,
  type Box,
  type Drawing,
} from '../art/svg';
import { text } from '../art/text';
import type { SampleFace } from '../data/printings';
import { cycle, seededRandom, times } from '../random';
import type { CopyLooks, Design } from './design';
import { drawFoil } from './finish';
import { drawImprint } from './imprint';
import { cardSize, FRAME_STYLES, type FrameStyle } from './styles';
import { WORDINGS } from './wording';

const PIXELS_PER_MM = 10;
const BAR_HEIGHT = 60;
const FOOTER_HEIGHT = 52;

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
  const { face, wording, inner, ink, random } = design;
  const { palette } = face.artwork;
  const box = {
    x: inner.x + 14,
    y: top,
    width: inner.width - 28,
    height: inner.y + inner.height - FOOTER_HEIGHT - top,
  };
  const [left, right] = [box.x + 20, box.x + box.width - 20];
  const pips = random.integer(1, 3);
  const firstMove = random.integer(0, wording.moves.length);
  const move = (y: number, index: number): string[] => [
    ...times(pips, (pip) =>
      disc(left + 10 + pip * 25, y - 9, 10, palette.body, { stroke: ink, 'stroke-width': 1.5 }),
    ),
    text(cycle(wording.moves, firstMove + index * 3), left + pips * 25 + 8, y, {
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
    text(`${random.pick(wording.triggers)} ${random.pick(wording.effects)}`, left, y + 32, {
      size: 24,
      fill: ink,
      maxWidth: right - left,
    }),
  ];
  const bottom = box.y + box.height;
  const lore = random.pick(wording.lore);
  return [
    plate(design, box),
    ...times(box.height > 215 ? 2 : 1, (index) => move(top + 42 + index * 82, index)).flat(),
    ...(box.height > 135
      ? [
          line(`M${left} ${bottom - 46}H${right}`, ink, 1, translucent(0.3)),
          text(lore, left, bottom - 17, {
            size: 21,
            fill: ink,
            weight: 'italic',
            maxWidth: right - left,
          }),
        ]
      : []),
  ];
}

function framedArt({ face, copy, style, inner, art }: Design): Drawing {
  const { artwork } = face;
  const { body, sky, horizon, land } = artwork.palette;
  const window = { ...art, x: inner.x + 16, width: inner.width - 32 };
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
        // Light enough for the black stamp that a 1st Edition copy carries.
        [0.55, face.printing.vintage ? mix(horizon, '#ffffff', 0.3) : mix(sky, land, 0.25)],
        [0.7, mix(sky, land, 0.35)],
        [1, mix(sky, land, 0.75)],
      ],
      (fill) => panel(inner, 0, fill),
    ),
    times(24, (step) => line(`M${step * 56 - 700} 900l700 -900`, style.trim, 1, translucent(0.18))),
    clipped('window', outline('#000000'), drawScene(artwork, window, window)),
    copy.finish === 'foil' ? drawFoil(window, 0.15) : [],
    outline('none'),
  ];
}

/** One face of a sample card as SVG, at 10 pixels a millimetre. */
export function faceSvg(face: SampleFace, copy: CopyLooks): Buffer {
  const { artwork, printing } = face;
  const usual = FRAME_STYLES[printing.game];
  const style: FrameStyle = artwork.fullArt
    ? { ...usual, layout: 'full', title: 'top', paper: 'dark', split: 0.76, gap: 10 }
    : usual;
  const size = cardSize(printing.game);
  const [short, long] = [size.width * PIXELS_PER_MM, size.height * PIXELS_PER_MM];
  const [width, height] = artwork.landscape ? [long, short] : [short, long];
  const card = { x: 0, y: 0, width, height };
  const inner = inset(card, style.borderWidth);
  const { pale, horizon, land } = artwork.palette;
  const [paper, ink] = style.paper === 'light' ? [mix(pale, horizon, 0.15), land] : [land, pale];
  const split = height * style.split;
  const titleOnTop = style.title === 'top';
  const artTop = inner.y + 16 + (titleOnTop ? BAR_HEIGHT + 8 : 0);
  const art = { ...inner, y: artTop, height: split - artTop - style.gap };
  const wording = WORDINGS[copy.language ?? printing.language];
  const random = seededRandom(`text ${artwork.key}`);
  const design = { face, copy, wording, style, card, inner, art, paper, ink, random };
  const underArt = art.y + art.height + 2;
  const body = [
    { ...inner, height: artTop - 2 - inner.y },
    { ...inner, y: underArt, height: inner.y + inner.height - FOOTER_HEIGHT - underArt },
  ];
  const fullArt = (): Drawing => [
    drawScene(artwork, inner, art),
    copy.finish === 'foil' ? drawFoil(inner, 0.15) : [],
  ];
  return svgDocument(
    width,
    height,
    panel(card, 0, style.border),
    clipped(
      'inner',
      panel(inner, 12, '#000000'),
      style.layout === 'full' ? fullArt() : framedArt(design),
    ),
    titleBar(design, titleOnTop ? inner.y + 14 : split),
    rulesBox(design, titleOnTop ? split : split + BAR_HEIGHT + 8),
    copy.finish === 'reverse' ? body.map((part) => drawFoil(part, 0.45)) : [],
    drawImprint(design),
  );
}
