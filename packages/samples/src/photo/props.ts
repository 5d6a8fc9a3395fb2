import {
  clipped,
  disc,
  glow,
  gradient,
  inset,
  line,
  mix,
  moved,
  panel,
  ring,
  shape,
  star,
  tag,
  type Box,
  type Stop,
} from '../art/svg';
import { RAINBOW } from '../card/finish';
import { PALETTES } from '../data/themes';
import { times, type Random } from '../random';
import type { Effects, Holder } from './effects';

const CLOTHS = ['#e6e3dc', '#c9c4ba', '#55585e', '#27443a', '#2e3b5c', '#7d7f84', '#5c2a2e'];
const WOODS = ['#b98a57', '#8a5a34', '#a06c42', '#6b4630'];
const SKINS = ['#e8b79a', '#c98f6b', '#8d5a3c', '#f0c8b0'];
const WHITE = '#ffffff';

/** The table top in the photo's own frame. */
export function drawTable({ table, holder }: Effects, frame: Box, random: Random): string[] {
  const { width, height } = frame;
  if (holder === 'binder') return [panel(frame, 0, '#17181b')];
  if (table === 'plain') return [panel(frame, 0, random.pick(CLOTHS))];
  if (table === 'wood') {
    const wood = random.pick(WOODS);
    const grain = times(110, () => {
      const x = random.between(-0.2, 1.2) * width;
      const tone = mix(
        wood,
        random.pick(['#2a1608', '#2a1608', '#f3dcb4']),
        random.between(0.04, 0.2),
      );
      return line(
        `M${x} -9Q${x + random.around(14)} ${height / 2} ${x + width * 0.08} ${height + 9}`,
        tone,
        random.between(0.4, 2.2) ** 2,
      );
    });
    return [panel(frame, 0, wood), ...grain];
  }
  const { sky, horizon, land, body, pale, spark } = random.pick(PALETTES);
  const clutter = times(90, () => {
    const colour = random.pick([horizon, land, body, pale, spark, sky]);
    const size = random.between(0.02, 0.16) * width;
    return moved(
      `translate(${random.between(0, width)} ${random.between(0, height)}) rotate(${random.around(90)})`,
      random.pick([
        shape(star(random.integer(3, 7), size, size * 0.6), colour),
        ring(0, 0, size, colour, 3),
        disc(0, 0, size / 2, colour),
        line(`M${-size * 2} 0H${size * 2}`, colour, 2),
        panel({ x: 0, y: 0, width: size * 1.4, height: size * 2 }, 3, 'none', {
          stroke: colour,
          'stroke-width': 2,
        }),
      ]),
    );
  });
  return [panel(frame, 0, sky), ...clutter];
}

/** Millimetres that each holder adds at the sides, top and bottom. */
const MARGINS: Record<Holder, [side: number, top: number, bottom: number]> = {
  none: [0, 0, 0],
  sleeve: [1.6, 2.6, 1],
  'top-loader': [6.5, 9, 4],
  binder: [3.5, 4, 2.5],
  slab: [9, 36, 10],
};

export function holderBox(holder: Holder, card: Box): Box {
  const [side, top, bottom] = MARGINS[holder];
  return {
    x: card.x - side,
    y: card.y - top,
    width: card.width + 2 * side,
    height: card.height + top + bottom,
  };
}

/** What lies under the card, in millimetres: its shadow and the back of its holder. */
export function drawUnderCard(holder: Holder, card: Box, random: Random): string[] {
  const box = holderBox(holder, card);
  const shadow = times(3, (step) =>
    panel(inset({ ...box, x: box.x + 0.25, y: box.y + 0.4 }, -step * 0.35), 3, '#000000', {
      'fill-opacity': holder === 'none' ? 0.13 : 0.05,
    }),
  );
  if (holder === 'sleeve' && random.chance(0.5))
    return [...shadow, panel(box, 0.4, random.pick(PALETTES).sky)];
  return shadow;
}

export function drawPlastic(holder: Holder, card: Box): string[] {
  if (holder === 'none') return [];
  const box = holderBox(holder, card);
  const edge = {
    stroke: WHITE,
    'stroke-opacity': 0.55,
    'stroke-width': holder === 'slab' ? 1.2 : 0.45,
  };
  const film = panel(box, holder === 'sleeve' ? 0.4 : 2.5, '#e8eef5', {
    ...edge,
    'fill-opacity': holder === 'sleeve' ? 0.08 : 0.14,
    'stroke-dasharray': holder === 'binder' ? '0.8 0.8' : 'none',
  });
  if (holder === 'top-loader') return [film, panel(inset(box, 3), 1, 'none', edge)];
  return holder === 'slab' ? [film, panel(inset(card, -1.6), 2, 'none', edge)] : [film];
}

function foilSheen(card: Box, strength: number, random: Random): string {
  const first = random.integer(0, 4);
  const stops = times(11, (band): Stop => [
    band / 10,
    RAINBOW[(band + first) % 5]!,
    strength * random.between(0.1, 0.55),
  ]);
  const glitter = times(140, () =>
    disc(
      random.around(card.width / 2),
      random.around(card.height / 2),
      random.between(0.15, 0.6),
      random.pick([WHITE, ...RAINBOW]),
      { 'fill-opacity': strength * 0.7 },
    ),
  );
  const area = random.chance(0.5)
    ? inset(card, 2.5)
    : { ...inset(card, 4), height: card.height * 0.55 };
  return clipped(
    'foil',
    panel(area, 1, WHITE),
    gradient('across', stops, (fill) => panel(card, 0, fill)),
    glitter,
  );
}

function mirroredLamp(card: Box, strength: number, random: Random): string {
  const [x, y] = [random.around(card.width * 0.35), random.around(card.height * 0.25)];
  const gloom = gradient(
    'radial',
    [
      [0.1, '#000000', 0],
      [0.45, '#000000', strength * 0.8],
      [1, '#000000', strength * 0.95],
    ],
    (fill) => disc(x, y, 90, fill),
  );
  const rainbows = times(16, () =>
    glow(
      x + random.around(28),
      y + random.around(34),
      random.between(10, 22),
      random.pick(RAINBOW),
      strength,
    ),
  );
  const lamp = [
    glow(x, y, 40, WHITE, strength),
    glow(x, y, 16, WHITE, 1),
    glow(x, y, 22, WHITE, 1),
    disc(x, y, 8 * strength, WHITE),
  ];
  return clipped('mirror', panel(card, 3, WHITE), rainbows, gloom, lamp);
}

export function drawGlare(surface: Box, strength: number, random: Random): string {
  const [x, y] = [random.around(surface.width * 0.33), random.around(surface.height * 0.33)];
  const spot = moved(
    `translate(${x} ${y}) rotate(${random.around(90)}) scale(1 ${random.between(0.45, 0.9)})`,
    glow(0, 0, 25 + strength * 45, WHITE, Math.min(1, strength * 1.1)),
    gradient(
      'radial',
      [
        [0.45, WHITE, Math.min(1, strength * 1.5)],
        [1, WHITE, 0],
      ],
      (fill) => disc(0, 0, 5 + strength ** 2 * 32, fill),
    ),
  );
  return clipped('glare', panel(surface, 3, WHITE), spot);
}

function hand(count: number, held: Box, random: Random): string[] {
  const skin = random.pick(SKINS);
  const side = random.pick([-1, 1]);
  const first = random.between(-8, 26);
  return times(count, (index) => {
    const outward = index ? -side : side;
    const finger = { x: -random.between(5, 13), y: -8, width: 70, height: 16 };
    return moved(
      `scale(${outward} 1) translate(${held.width / 2} ${first - (index ? index - 1 : 0) * 17}) rotate(${random.between(10, 35)})`,
      panel(inset(finger, -0.8), 9, '#000000', { 'fill-opacity': 0.18 }),
      gradient(
        'down',
        [
          [0, mix(skin, '#5a2a1a', 0.25)],
          [0.4, skin],
          [1, mix(skin, '#5a2a1a', 0.45)],
        ],
        (fill) => panel(finger, 8, fill),
      ),
      index
        ? ''
        : tag('ellipse', { cx: finger.x + 8, rx: 6, ry: 4.8, fill: mix(skin, '#ffe6e6', 0.45) }),
    );
  });
}

/** What lies over the card, in millimetres: foil, plastic, glare and fingers. */
export function drawOverCard(
  { holder, foil, mirror, glare, fingers }: Effects,
  card: Box,
  random: Random,
): string[] {
  const held = holderBox(holder, card);
  return [
    ...(foil ? [foilSheen(card, foil, random)] : []),
    ...(mirror ? [mirroredLamp(card, mirror, random)] : []),
    ...drawPlastic(holder, card),
    ...(glare ? [drawGlare(held, glare, random)] : []),
    ...hand(fingers, held, random),
  ];
}
