import { times } from '../random';
import { facet, mirrored, type Brush, type Painter } from './brush';
import { disc, faded, glow, leaf, line, mix, moved, ring, shape, star } from './svg';

function floatingRock({ deep, dark, light }: Brush): string[] {
  return [
    facet('-78 46 78 46 52 72 34 70 8 112 -20 80 -44 84', deep),
    facet('4 46 78 46 52 72 34 70 8 112', dark),
    facet('-82 46 -60 38 62 38 82 46 30 53 -40 52', light),
  ];
}

const blade: Painter = (brush) => [
  glow(0, 0, 100, brush.spark, 0.7),
  moved(
    `rotate(${brush.random.around(32)})`,
    mirrored(brush, ({ deep, dark, body, light, pale, spark }) => [
      times(6, (feather) =>
        moved(
          `translate(10 -40) rotate(${52 + feather * 15})`,
          shape(leaf(92 - feather * 9, 17), feather % 2 ? body : dark),
        ),
      ),
      facet('0 -42 14 -42 11 -28 13 78 0 108', pale),
      facet('0 -42 4 -42 3 66 0 76', light),
      facet('0 -86 5 -86 5 -46 0 -46', deep),
      line('M0 -78H5M0 -70H5M0 -62H5', spark, 1.5),
      shape('M0 -56Q22 -46 46 -62Q38 -34 0 -34Z', spark),
      facet('0 -104 10 -92 0 -82', spark),
      facet('0 -56 9 -44 0 -30', body),
    ]),
  ),
];

const citadel: Painter = (brush) => {
  const { deep, dark, body, pale, spark, random } = brush;
  const tower = (x: number): string => {
    const top = -66 + Math.abs(x) * 1.15 + random.around(10);
    return moved(
      `translate(${x} 0)`,
      mirrored(brush, () => [
        facet(`0 ${top} 11 ${top} 12 44 0 44`, mix(pale, dark, Math.abs(x) / 220)),
        facet(`0 ${top - 36} 15 ${top} 0 ${top + 2}`, body),
      ]),
      shape(`M0 ${top - 36}v-10l13 4l-13 4`, spark),
      times(Math.floor((34 - top) / 20), (floor) =>
        shape(`M-3 ${top + 18 + floor * 20}v-7q3 -5 6 0v7Z`, deep),
      ),
    );
  };
  return [
    floatingRock(brush),
    [0, -22, 24, -50, 48].map(tower),
    shape('M-9 44V28Q0 14 9 28V44Z', spark),
  ];
};

const lotus: Painter = (brush) => [
  glow(0, -10, 110, brush.spark, 0.8),
  moved('translate(0 56) scale(1 .22)', disc(0, 0, 92, brush.deep), ring(0, 0, 108, brush.pale, 3)),
  moved(
    'translate(0 52)',
    mirrored(brush, ({ dark, body, light, pale }) =>
      [
        [dark, 118, 10],
        [body, 104, 22],
        [light, 78, 12],
      ].map(([colour, length, first]) =>
        times(4, (petal) =>
          moved(
            `rotate(${Number(first) + (3 - petal) * 22})`,
            faded(leaf(Number(length), 38), pale, String(colour), {
              stroke: dark,
              'stroke-width': 0.6,
            }),
          ),
        ),
      ),
    ),
    faded(leaf(72, 40), brush.pale, brush.spark),
  ),
  moved('translate(0 -84)', shape(star(4, 17, 5), brush.pale)),
];

const galleon: Painter = ({ deep, dark, body, light, pale, spark, random }) => [
  moved(
    `scale(${random.pick([-1, 1])} 1) rotate(${random.around(9)})`,
    line('M-84 24L-46 -70L2 -98L46 -72L112 14L70 38', deep, 0.9),
    (
      [
        [-46, 0.78],
        [46, 0.8],
        [2, 1.05],
      ] as const
    ).map(([x, scale]) =>
      moved(
        `translate(${x} 36) scale(${scale})`,
        line('M0 6V-132', deep, 3),
        shape('M0 -132q14 -2 28 5q-14 0 -28 6Z', spark),
        times(3, (sail) =>
          moved(
            `translate(0 ${-10 - sail * 42 + sail * sail * 2}) scale(${1 - sail * 0.22})`,
            faded('M-26 -40H26Q40 -20 28 0Q4 -10 -24 0Q-14 -20 -26 -40', pale, light),
          ),
        ),
      ),
    ),
    shape('M54 -58Q84 -24 104 10L66 16Q70 -20 54 -58', body),
    faded('M-90 18H-56L-50 36H56L92 24Q76 76 40 78H-56Q-84 60 -90 18', body, deep),
    line('M-82 44Q0 54 80 42', dark, 3),
    times(7, (port) => disc(port * 17 - 52, 59, 2.8, spark)),
  ),
];

const geode: Painter = (brush) => {
  const shard = (angle: number): string => {
    const length = 132 - Math.abs(angle) * 1.1 + brush.random.around(12);
    return moved(
      `translate(${angle * 0.4} 44) rotate(${angle + brush.random.around(6)})`,
      mirrored(brush, ({ body, light, pale }) => [
        facet(`0 0 10 0 19 ${26 - length} 0 ${-length}`, body),
        facet(`0 0 3 0 8 ${32 - length} 0 ${32 - length}`, light),
        facet(`0 ${32 - length} 8 ${32 - length} 19 ${26 - length} 0 ${-length}`, pale),
      ]),
    );
  };
  return [
    glow(0, -20, 115, brush.spark, 0.8),
    [-22, 26, 0, -46, 50, -68, 70].map(shard),
    floatingRock(brush),
  ];
};

const elderwood: Painter = (brush) => {
  const { deep, dark, body, light, spark, random } = brush;
  const crown: string[] = [];
  const branch = (x: number, y: number, angle: number, depth: number): string[] => {
    const length = 12 + depth * 5.5;
    const [endX, endY] = [x + Math.sin(angle) * length * 1.2, y - Math.cos(angle) * length];
    const limb = line(
      `M${x} ${y}Q${x + random.around(7)} ${(y + endY) / 2} ${endX} ${endY}`,
      deep,
      1.5 + depth ** 1.7,
    );
    if (depth < 2) {
      crown.push(
        ...times(4, () =>
          disc(
            endX + random.around(13),
            endY + random.around(11),
            random.between(4, 12),
            random.pick([dark, body, body, light]),
          ),
        ),
      );
      crown.push(disc(endX + random.around(16), endY + random.around(16), 1.8, spark));
    }
    if (depth === 0) return [limb];
    return [
      limb,
      ...[-1, 1].flatMap((side) =>
        branch(endX, endY, angle + side * random.between(0.3, 0.62), depth - 1),
      ),
    ];
  };
  return [glow(0, -30, 110, spark, 0.7), branch(0, 42, 0, 4), crown, floatingRock(brush)];
};

export const RELICS = {
  Blade: blade,
  Citadel: citadel,
  Lotus: lotus,
  Galleon: galleon,
  Geode: geode,
  Elderwood: elderwood,
};
