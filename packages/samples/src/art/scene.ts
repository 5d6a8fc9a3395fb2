import type { Artwork, Palette, Terrain } from '../data/themes';
import { seededRandom, times, type Random } from '../random';
import { drawSubject } from './subjects';
import {
  disc,
  faded,
  glow,
  gradient,
  line,
  mix,
  moved,
  panel,
  ring,
  shape,
  star,
  tag,
  through,
  translucent,
  type Box,
  type Point,
} from './svg';

interface Stage {
  width: number;
  height: number;
  /** Where the land meets the sky. */
  horizon: number;
  palette: Palette;
  random: Random;
}

function sparks({ width, palette, random }: Stage, count: number, depth: number): string[] {
  return times(count, (index) => {
    const [x, y] = [random.between(0, width), random.between(0, depth)];
    return index % 9
      ? disc(x, y, random.between(0.6, 2), palette.pale, translucent(random.between(0.3, 0.9)))
      : moved(`translate(${x} ${y})`, shape(star(4, random.between(6, 13), 2.6), palette.spark));
  });
}

function clouds({ width, horizon, palette, random }: Stage): string[] {
  return times(random.integer(3, 6), () => {
    const [x, y] = [random.between(-60, width), random.between(0.15, 0.9) * horizon];
    const puffs = times(random.integer(3, 5), () => {
      const radius = random.between(14, 42);
      return `a${radius} ${radius * 0.8} 0 0 1 ${radius * 1.8} 0`;
    });
    const tone = mix(palette.horizon, palette.pale, 0.3);
    return gradient(
      'down',
      [
        [0, tone, 0.75],
        [1, tone, 0.08],
      ],
      (fill) => shape(`M${x - 70} ${y}${puffs.join('')}Z`, fill),
    );
  });
}

/** What lights the sky, drawn around the origin. */
const HEAVENS: ((stage: Stage, radius: number) => string[])[] = [
  ({ palette }, radius) => [
    ...times(14, (ray) =>
      shape('M0 0L-95 -900H95Z', palette.horizon, {
        ...translucent(0.14),
        transform: `rotate(${(ray * 360) / 14})`,
      }),
    ),
    disc(0, 0, radius, mix(palette.horizon, palette.pale, 0.6)),
  ],
  ({ palette, random }, radius) => [
    disc(0, 0, radius, mix(palette.pale, palette.horizon, 0.3)),
    ...times(7, () =>
      disc(
        random.around(radius * 0.55),
        random.around(radius * 0.55),
        random.between(0.06, 0.2) * radius,
        palette.sky,
        translucent(0.2),
      ),
    ),
  ],
  ({ palette }, radius) => [
    glow(0, 0, radius * 1.9, palette.spark, 1),
    disc(0, 0, radius, palette.zenith, { stroke: palette.pale, 'stroke-width': 3 }),
  ],
  ({ palette, random }, radius) => [
    gradient(
      'across',
      [
        [0, palette.horizon],
        [1, palette.sky],
      ],
      (fill) => disc(0, 0, radius, fill),
    ),
    moved(
      `rotate(${random.around(35)})`,
      [1.5, 1.7].map((reach) =>
        line(
          `M${-radius * 0.98} ${-radius * 0.2}A${radius * reach} ${radius * reach * 0.2} 0 1 0 ${radius * 0.98} ${-radius * 0.2}`,
          palette.pale,
          5,
          translucent(0.6),
        ),
      ),
    ),
  ],
  ({ palette }, radius) => [
    ...times(5, (step) =>
      disc(0, 0, radius * (1 + step * 0.5), palette.horizon, translucent(0.16)),
    ),
    disc(0, 0, radius * 0.8, palette.spark),
  ],
];

function rolling({ width, random }: Stage, base: number, height: number, length: number): Point[] {
  const [first, second] = [random.between(0, 7), random.between(0, 7)];
  return times(61, (step) => {
    const x = (step * width) / 60;
    const rise = Math.sin(x / length + first) + 0.4 * Math.sin(x / (length * 0.43) + second);
    return [x, base - height * rise];
  });
}

/** Walks from left to right, letting `step` add the points of one landform at a time. */
function skyline({ width, random }: Stage, step: (x: number) => Point[]): Point[] {
  const points: Point[] = [];
  for (let x = random.between(-90, -20); x < width; x = points.at(-1)![0]) points.push(...step(x));
  return points;
}

/** A layer's upper edge. `far` is 1 at the horizon and falls toward the viewer. */
const RIDGES: Record<Terrain, (stage: Stage, base: number, far: number) => Point[]> = {
  Dunes: (stage, base) => rolling(stage, base, 26, 110),
  Waves: (stage, base, far) =>
    skyline(stage, (x) => {
      const length = stage.random.between(60, 100) * (1.7 - far);
      const crest = 26 * (1.4 - far);
      return times(9, (step) => [
        x + (step * length) / 8,
        base + crest * Math.sin((step * Math.PI) / 8),
      ]);
    }),
  Peaks: (stage, base, far) =>
    skyline(stage, (x) => {
      const span = stage.random.between(90, 220);
      const top = span * stage.random.between(0.35, 0.85) * far;
      return [
        [x, base],
        [x + span * 0.3, base - top * 0.62],
        [x + span * 0.36, base - top * 0.58],
        [x + span * 0.52, base - top],
        [x + span * 0.75, base - top * 0.4],
        [x + span, base],
      ];
    }),
  Pines: (stage, base) =>
    skyline(stage, (x) => {
      const half = stage.random.between(9, 24);
      const ground = base + 22 * Math.sin(x / 120 + base);
      const side: Point[] = [
        [1, 0],
        [0.35, 1.2],
        [0.75, 1.1],
        [0.2, 2.3],
        [0.5, 2.2],
        [0, 3.8],
      ];
      return [...side.map(([out, up]): Point => [-out, up]), ...side.toReversed()].map(
        ([out, up]) => [x + half + out * half, ground - up * half],
      );
    }),
  Spires: (stage, base, far) =>
    skyline(stage, (x) => {
      const span = stage.random.between(16, 44);
      const top = base - stage.random.between(0, 1) ** 2 * 150 * far;
      const roof = stage.random.chance(0.5) ? span * 1.3 : 0;
      return [
        [x, top],
        [x + span / 2, top - roof],
        [x + span, top],
      ];
    }),
  Mesas: (stage, base, far) =>
    skyline(stage, (x) => {
      const span = stage.random.between(110, 260);
      const top = stage.random.between(30, 140) * far;
      return [
        [x, base],
        [x + span * 0.22, base - top * 0.35],
        [x + span * 0.27, base - top],
        [x + span * 0.55, base - top * 0.96],
        [x + span * 0.62, base - top * 0.3],
        [x + span, base],
      ];
    }),
};

function landLayer(stage: Stage, terrain: Terrain, nearness: number): string {
  const { width, height, horizon, palette } = stage;
  const base = horizon + nearness * Math.min(height - horizon - 14, 190);
  const edge = through(RIDGES[terrain](stage, base, 1 - nearness * 0.7));
  const tone = mix(mix(palette.sky, palette.horizon, 0.25), palette.land, 0.15 + nearness * 0.85);
  const mist = mix(tone, palette.horizon, 0.55 * (1 - nearness));
  return (
    faded(`${edge}H${width + 99}V${height}H-99Z`, tone, mist) +
    line(edge, palette.horizon, terrain === 'Waves' ? 2.5 : 1.2, translucent(0.5))
  );
}

/** Fills `box` with a landscape, and stands the artwork's subject in the part `focus`. */
export function drawScene(
  { key, palette, terrain, subject }: Artwork,
  box: Box,
  focus: Box,
): string {
  const random = seededRandom(`scene ${key}`);
  const { width, height } = box;
  const top = focus.y - box.y;
  const horizon = top + focus.height * random.between(0.6, 0.76);
  const stage = { width, height, horizon, palette, random };
  const size = Math.min(focus.height, focus.width * 0.95) * random.between(0.41, 0.47);
  const x = width / 2 + random.around(Math.max(0, width / 2 - size * 1.15));
  const y = top + focus.height * 0.5;
  const light = `translate(${random.between(0.12, 0.88) * width} ${top + random.between(0.14, 0.42) * focus.height})`;
  const radius = random.between(45, 115);
  return moved(
    `translate(${box.x} ${box.y})`,
    gradient(
      'down',
      [
        [0, palette.zenith],
        [0.5, palette.sky],
        [0.92, palette.horizon],
      ],
      (fill) => panel({ x: 0, y: 0, width, height: horizon + 90 }, 0, fill),
    ),
    sparks(stage, 60, horizon * 0.7),
    moved(
      light,
      glow(0, 0, radius * 2.6, palette.horizon, 0.7),
      random.pick(HEAVENS)(stage, radius),
    ),
    clouds(stage),
    [0, 0.3, 0.62].map((nearness) => landLayer(stage, terrain, nearness)),
    glow(x, y, size * 1.5, palette.land, 0.5),
    random.chance(0.45)
      ? tag(
          'g',
          translucent(0.7),
          ring(x, y, size * 0.98, palette.spark, 1.5),
          ring(x, y, size * 1.04, palette.spark, 6, { 'stroke-dasharray': '2 12' }),
        )
      : '',
    moved(`translate(${x} ${y}) scale(${size / 100})`, drawSubject(subject, palette, random)),
    landLayer(stage, terrain, 1),
    sparks(stage, 20, height),
  );
}
