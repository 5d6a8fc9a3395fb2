import { times } from '../random';
import { facet, type Painter } from './brush';
import {
  disc,
  faded,
  glow,
  leaf,
  line,
  mix,
  moved,
  ring,
  shape,
  star,
  through,
  translucent,
  type Drawing,
  type Point,
} from './svg';

const whale: Painter = ({ deep, dark, body, light, pale, spark, random }) => [
  moved(
    `scale(${random.pick([-1, 1])} 1) rotate(${random.between(5, 28)})`,
    shape('M84 -26Q62 -40 60 -66Q82 -60 90 -44Q100 -60 120 -58Q114 -32 94 -24Z', dark),
    faded(
      'M-106 -8Q-100 -50 -36 -44Q10 -40 44 -14Q76 4 84 -30H95Q98 34 30 42Q-84 56 -106 -8',
      light,
      dark,
    ),
    shape('M-105 -4Q-70 12 -40 8Q0 34 50 37Q-80 64 -105 -4', pale),
    times(4, (pleat) =>
      line(
        `M${-96 + pleat * 4} ${6 + pleat * 5}Q-60 ${24 + pleat * 6} ${-26 + pleat * 4} ${22 + pleat * 6}`,
        body,
        1,
      ),
    ),
    shape('M-24 18Q-14 66 32 78Q16 48 6 22Z', dark),
    disc(-48, -2, 4, deep),
    disc(-47, -3, 1.4, pale),
    times(12, () =>
      moved(
        `translate(${random.between(-70, 10)} ${random.between(-32, -8)})`,
        shape(star(4, random.between(2, 5), 1.4), spark),
      ),
    ),
    [-26, -8, 12].map((reach) =>
      line(`M-58 -48Q-58 -84 ${-52 + reach * 1.3} -74`, pale, 2.5, { 'stroke-dasharray': '7 5' }),
    ),
  ),
];

const serpent: Painter = ({ deep, dark, body, light, pale, spark, random }) => {
  const coils = random.between(7.5, 10);
  const spine = times(80, (step) => {
    const along = 1 - step / 79;
    const x = 8 - Math.sin(along * coils) * (34 + along * 50);
    return {
      x,
      y: -62 + along * 165,
      girth: 5 + 13 * Math.sin(0.5 + 2.5 * (1 - along) ** 1.6 * 0.8),
    };
  }).flatMap((joint, step, all) => {
    const next = all[step + 1] ?? joint;
    return [joint, { ...joint, x: (joint.x + next.x) / 2, y: (joint.y + next.y) / 2 }];
  });
  return [
    moved(
      `scale(${random.pick([-1, 1])} 1)`,
      spine.map(({ x, y, girth }, step) =>
        step % 5 ? '' : moved(`translate(${x} ${y})`, shape(leaf(girth + 14, 16), spark)),
      ),
      spine.map(
        ({ x, y, girth }, step) =>
          disc(x, y, girth, step % 6 < 2 ? dark : body) +
          disc(x, y + girth * 0.5, girth * 0.45, mix(light, pale, 0.5)),
      ),
      [-78, -52, -26].map((angle) =>
        moved(`translate(10 -68) rotate(${angle})`, shape(leaf(48, 13), pale)),
      ),
      facet('2 -54 44 -44 48 -50 18 -62', dark),
      facet('-6 -72 18 -84 36 -74 60 -68 56 -58 20 -56 0 -50', light),
      facet('44 -58 47 -50 50 -58', pale),
      facet('18 -75 33 -70 22 -67', deep),
      glow(80, -48, 30, spark, 0.9),
      disc(80, -48, 8, pale),
    ),
  ];
};

const medusa: Painter = ({ dark, body, light, pale, spark, random }) => {
  const trail = (x: number, length: number, sway: number): string => {
    const phase = random.between(0, 7);
    return through(
      times(30, (step): Point => [
        x * (1 + step / 70) + Math.sin(step / 3.2 + phase) * sway * (step / 20),
        -14 + (step * length) / 29,
      ]),
    );
  };
  return [
    moved(
      `rotate(${random.around(24)})`,
      glow(0, -40, 105, spark, 0.6),
      times(11, (index) =>
        line(trail(index * 11 - 55, random.between(80, 125), 7), index % 2 ? pale : spark, 1.3),
      ),
      times(5, (index) =>
        line(trail(index * 11 - 22, random.between(75, 115), 10), index % 2 ? light : body, 7),
      ),
      faded(`M-68 -18C-74 -112 74 -112 68 -18${'q-8.5 16 -17 0'.repeat(8)}Z`, light, dark),
      [-48, -24, 0, 24, 48].map(
        (x) =>
          line(`M0 -86Q${x * 1.1} -76 ${x} -18`, pale, 1.2, translucent(0.7)) +
          disc(x + 6, -28, 3, spark),
      ),
      glow(0, -52, 34, pale, 0.9),
    ),
  ];
};

const koi: Painter = ({ deep, dark, body, light, pale, spark, random }) => {
  const fish = (skin: string, marks: string): Drawing[] => [
    [170, 215].map((angle) =>
      moved(`translate(62 22) rotate(${angle})`, shape(leaf(52, 24), light)),
    ),
    [20, 150].map((angle) =>
      moved(`translate(0 -56) rotate(${angle})`, shape(leaf(48, 22), light)),
    ),
    shape('M-50 -52Q-40 -82 8 -78Q76 -66 64 28Q54 -30 2 -36Q-36 -30 -50 -52', skin, {
      stroke: deep,
      'stroke-width': 0.8,
    }),
    shape(
      'M-24 -68Q-4 -80 10 -66Q6 -46 -14 -48Q-28 -54 -24 -68M24 -66Q50 -58 56 -30Q40 -30 34 -44Q20 -50 24 -66',
      marks,
    ),
    disc(-36, -63, 2.6, deep),
    disc(-35, -44, 2.6, deep),
  ];
  return [
    disc(0, 0, 94, deep, translucent(0.75)),
    [94, 70, 30].map((radius) => ring(0, 0, radius, light, 1, translucent(0.6))),
    glow(0, 0, 34, spark, 1),
    moved(
      `rotate(${random.between(0, 180)})`,
      fish(pale, body),
      moved('rotate(180)', fish(body, dark)),
    ),
  ];
};

export const SWIMMERS = { Whale: whale, Serpent: serpent, Medusa: medusa, Koi: koi };
