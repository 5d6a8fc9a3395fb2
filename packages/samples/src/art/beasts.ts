import { times } from '../random';
import { facet, mirrored, type Brush, type Painter } from './brush';
import { disc, glow, leaf, line, mix, moved, ring, shape, star } from './svg';

interface Skull {
  ear: string;
  cheek: number;
  snout: number;
  /** Drawn behind the head: a mane, antlers or horns. */
  crest?: Painter;
}

function ruff({ deep, dark, body, pale }: Brush): string[] {
  return [
    facet('0 0 46 10 68 72 52 66 56 98 34 88 0 128', deep),
    facet('0 20 40 20 50 70 36 64 32 96 0 116', dark),
    facet('0 40 30 36 30 76 20 72 0 108', mix(body, pale, 0.7)),
  ];
}

function head({ ear, cheek, snout, crest }: Skull): Painter {
  const half: Painter = (brush) => {
    const { deep, dark, body, light, pale, spark } = brush;
    const muzzle = `12 ${snout - 8}`;
    return [
      ...(crest?.(brush) ?? []),
      ruff(brush),
      facet(`16 -46 ${ear} 52 -18`, body),
      facet(`28 -38 ${ear} 46 -22`, deep),
      facet('0 -50 16 -46 28 -26 0 -14', light),
      facet('16 -46 52 -18 40 -10 28 -26', mix(body, dark, 0.35)),
      facet('0 -14 28 -26 40 -10 13 4', body),
      facet(`52 -18 ${cheek} 16 40 -10`, dark),
      facet(`40 -10 ${cheek} 16 30 16 13 4`, mix(body, light, 0.4)),
      facet(`30 16 ${cheek} 16 44 26 46 34 ${muzzle}`, pale),
      facet(`13 4 30 16 ${muzzle}`, mix(body, dark, 0.5)),
      facet(`0 -14 13 4 ${muzzle} 0 ${snout - 6}`, light),
      facet(
        `0 ${snout - 6} ${muzzle} 30 ${snout * 0.4 + 18} 10 ${snout + 10} 0 ${snout + 13}`,
        mix(pale, body, 0.25),
      ),
      facet(`0 ${snout - 9} 9 ${snout - 8} 7 ${snout - 1} 0 ${snout + 4}`, deep),
      facet('12 6 22 -7 42 -12 32 4', deep),
      glow(26, -2, 17, spark, 0.7),
      facet('17 2 24 -5 37 -8 30 2', spark),
      facet('0 -42 5 -31 0 -20', spark),
    ];
  };
  return (brush) => [moved(`rotate(${brush.random.around(9)})`, mirrored(brush, half))];
}

function mane(count: number, length: number, width: number): Painter {
  return ({ deep, dark, body }) =>
    [deep, dark, mix(dark, body, 0.6)].map((colour, row) =>
      times(count, (lock) =>
        shape(leaf(length - row * 13, width), colour, {
          transform: `rotate(${((lock + 0.3 + (row % 2) / 2) * 175) / count})`,
        }),
      ),
    );
}

const antlers: Painter = ({ pale, spark, random }) => [
  line('M12 -44Q24 -66 50 -74T82 -108', pale, 6),
  [
    'M24 -60Q14 -76 18 -94',
    'M42 -72Q34 -90 42 -108',
    'M58 -77Q80 -72 96 -86',
    'M68 -84Q60 -98 63 -112',
  ].map((tine) => line(tine, pale, 4)),
  times(5, () => disc(random.between(20, 95), random.between(-110, -70), 2.4, spark)),
];

const horns: Painter = ({ dark, deep, pale, spark }) => [
  facet('40 0 112 -46 98 -12 116 4 92 16 100 42 44 40', deep),
  line('M44 10L112 -46M44 14L116 4M44 20L100 42', dark, 2.5),
  shape('M14 -44Q58 -58 44 -112Q84 -60 40 -26Z', pale),
  shape('M28 -36Q68 -58 44 -112Q84 -60 40 -26Z', mix(pale, dark, 0.4)),
  facet('0 -76 9 -46 0 -40', spark),
];

const owl: Painter = (brush) => [
  mirrored(brush, ({ deep, dark, body, light, pale, spark }) => [
    shape('M0 -40H46Q82 30 34 112H0Z', dark),
    times(5, (row) =>
      times(3, (column) =>
        moved(
          `translate(${column * 15 + (row % 2) * 7} ${72 - row * 17}) rotate(180)`,
          shape(leaf(34, 15), (row + column) % 2 ? light : mix(light, pale, 0.6)),
        ),
      ),
    ),
    times(4, (feather) =>
      moved(
        `translate(${54 - feather * 2} ${30 - feather * 14}) rotate(${186 - feather * 5})`,
        shape(leaf(78, 24), feather % 2 ? body : deep),
      ),
    ),
    shape('M0 -72Q28 -76 64 -98Q58 -76 56 -66Q76 -14 0 12Z', body),
    disc(27, -36, 27, pale),
    ring(27, -36, 22, light, 7, { 'stroke-dasharray': '1.5 3' }),
    disc(26, -36, 16, deep),
    disc(26, -36, 13, spark),
    disc(26, -36, 7.5, deep),
    disc(29, -40, 2.5, pale),
    shape('M0 -30Q12 -62 64 -98Q28 -72 0 -70Z', dark),
    facet('0 -34 8 -22 0 -2', deep),
  ]),
];

const moth: Painter = (brush) => {
  const tip = brush.random.between(-88, -58);
  const half: Painter = ({ deep, dark, body, light, pale, spark }) => [
    [deep, light, dark].map((colour, layer) =>
      moved(
        `scale(${1 - layer * 0.13})`,
        shape('M3 0Q84 0 72 48Q62 66 46 68Q40 88 52 108Q20 84 3 14Z', colour),
      ),
    ),
    [deep, pale, body, dark].map((colour, layer) =>
      moved(
        `scale(${[1, 0.95, 0.86, 0.4][layer]})`,
        shape(`M3 -14Q44 ${tip - 6} 112 ${tip}Q112 -20 82 6Q40 14 3 4Z`, colour),
      ),
    ),
    times(5, (vein) =>
      line(`M6 -6Q50 ${-40 + vein * 9} ${94 - vein * 5} ${tip * (0.8 - vein * 0.19)}`, deep, 0.8),
    ),
    [deep, spark, deep, pale].map(
      (colour, step) =>
        disc(64, -30, 16 - step * 4.3, colour) + disc(38, 32, 10 - step * 2.7, colour),
    ),
    shape('M0 -32Q15 -24 9 0Q11 30 0 50Z', pale),
    line('M0 8H8M0 17H7M0 26H6', dark, 2),
    moved('translate(2 -30) rotate(24)', shape(leaf(42, 11), spark)),
  ];
  return [moved(`rotate(${brush.random.around(18)}) scale(.95)`, mirrored(brush, half))];
};

const firebird: Painter = (brush) => {
  const lift = brush.random.between(14, 34);
  const half: Painter = ({ deep, dark, body, light, pale, spark }) => [
    times(
      3,
      (plume) =>
        line(`M0 20Q${4 + plume * 6} 70 ${8 + plume * 24} ${104 - plume * 14}`, body, 4) +
        moved(
          `translate(${6 + plume * 22} ${94 - plume * 13}) rotate(${172 - plume * 26})`,
          shape(leaf(28, 15), spark),
        ),
    ),
    [dark, body, light, pale].map((colour, row) =>
      times(9, (feather) =>
        moved(
          `translate(${36 - feather * 3.6} ${-30 + feather * 4.4}) rotate(${lift + feather * 12})`,
          shape(leaf((94 - feather * 4) * (1 - row * 0.22), 14), colour, {
            stroke: deep,
            'stroke-width': 0.5,
          }),
        ),
      ),
    ),
    shape('M0 -52Q10 -50 7 -30Q24 -6 0 42Z', light),
  ];
  const { deep, light, spark } = brush;
  return [
    moved(
      `rotate(${brush.random.around(16)})`,
      glow(0, 0, 90, spark, 0.6),
      mirrored(brush, half),
      [-75, -50, -25].map((angle) =>
        moved(`translate(0 -54) rotate(${angle})`, shape(leaf(30, 8), spark)),
      ),
      facet('7 -58 23 -50 7 -48', spark),
      disc(1, -53, 9, light),
      disc(4, -55, 1.8, deep),
    ),
  ];
};

const sentinel: Painter = (brush) => [
  mirrored(brush, ({ deep, dark, body, light, pale, spark }) => [
    facet('0 30 40 34 60 120 0 124', deep),
    facet('34 44 84 30 108 62 96 104 52 92', body),
    facet('34 44 84 30 108 62 60 62', light),
    facet('66 72 98 72 96 79 68 79', spark),
    facet('0 62 34 50 48 96 0 116', dark),
    times(4, (plume) =>
      moved(
        `translate(40 -14) rotate(${14 + plume * 20})`,
        shape(leaf(76 - plume * 12, 18), plume % 2 ? dark : light),
      ),
    ),
    facet('0 -70 28 -62 46 -34 44 22 16 52 0 54', pale),
    facet('28 -62 46 -34 44 22 30 38 34 -26', mix(pale, dark, 0.4)),
    facet('0 -14 36 -28 33 4 16 16 0 4', deep),
    glow(19, -8, 22, spark, 0.8),
    facet('7 -7 31 -17 28 -6 12 -2', spark),
    facet('0 0 7 6 5 46 0 48', deep),
    line('M16 24V38M23 20V32', deep, 2),
    shape('M0 -108Q20 -88 8 -56L0 -26Z', body),
  ]),
  moved('translate(0 84)', glow(0, 0, 26, brush.spark, 0.9), shape(star(3, 12, 12), brush.pale)),
];

export const BEASTS = {
  Fox: head({ ear: '62 -98', cheek: 74, snout: 52 }),
  Wolf: head({ ear: '46 -92', cheek: 62, snout: 58, crest: mane(6, 88, 34) }),
  Lion: head({ ear: '50 -56', cheek: 52, snout: 40, crest: mane(9, 108, 36) }),
  Stag: head({ ear: '88 -50', cheek: 46, snout: 64, crest: antlers }),
  Drake: head({ ear: '74 -40', cheek: 54, snout: 72, crest: horns }),
  Owl: owl,
  Moth: moth,
  Firebird: firebird,
  Sentinel: sentinel,
};
