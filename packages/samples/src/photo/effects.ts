import { seededRandom } from '../random';
import type { SlabLabel } from './label';

export const HOLDERS = ['none', 'sleeve', 'top-loader', 'binder', 'slab'] as const;
export type Holder = (typeof HOLDERS)[number];
export type Table = 'plain' | 'wood' | 'busy';

/** Strengths run from 0 (absent) to 1 (as bad as it gets) unless a unit is named. */
export interface Effects {
  /** The photo's width in pixels. Photos are 3:4, upright. */
  width: number;
  /** The card's long side as a share of the photo's height. */
  fill: number;
  /** How far the camera leans, in degrees. */
  tilt: number;
  /** Degrees clockwise. */
  rotation: number;
  /** How far the card lies from the middle. */
  offCentre: number;
  /** A Gaussian's sigma, in pixels. */
  blur: number;
  noise: number;
  glare: number;
  foil: number;
  /** A foil under a single lamp: burnt out where it mirrors the lamp, with rainbows, and dark elsewhere. */
  mirror: number;
  darkness: number;
  /** Tinted and uneven light. */
  cast: number;
  holder: Holder;
  /** A slab's label. Null gives one of an unknown company. */
  label: SlabLabel | null;
  /** How many fingers reach over the card's edge. */
  fingers: number;
  table: Table;
  /** Pictures of up to four cards that lie around the main one. */
  otherCards: Uint8Array[];
}

/** A careful photo in good light. */
export const CLEAR: Effects = {
  width: 960,
  fill: 0.72,
  tilt: 4,
  rotation: 1.5,
  offCentre: 0.1,
  blur: 0,
  noise: 0.12,
  glare: 0,
  foil: 0,
  mirror: 0,
  darkness: 0,
  cast: 0.15,
  holder: 'none',
  label: null,
  fingers: 0,
  table: 'wood',
  otherCards: [],
};

/** A seeded mix of what goes wrong at a card show. Some photos include cards from `neighbours`. */
export function mixedEffects(seed: string | number, neighbours: Uint8Array[] = []): Effects {
  const random = seededRandom(`effects ${seed}`);
  const sometimes = (probability: number, low: number, high: number): number =>
    random.chance(probability) ? random.between(low, high) : 0;
  const holder = random.pick<Holder>(['none', 'none', 'sleeve', ...HOLDERS]);
  return {
    ...CLEAR,
    fill: random.between(0.42, 0.82) * (holder === 'slab' ? 0.75 : 1),
    tilt: random.between(0, 12) + sometimes(0.25, 5, 18),
    rotation: random.around(8) + sometimes(0.15, -35, 35) + (random.chance(0.08) ? 180 : 0),
    offCentre: random.between(0, 1),
    blur: random.between(0.5, 1.3) + sometimes(0.2, 0.5, 1.8),
    noise: random.between(0.1, 0.6),
    glare: sometimes(holder === 'none' ? 0.25 : 0.5, 0.2, 0.7),
    foil: sometimes(0.25, 0.3, 0.9),
    darkness: sometimes(0.35, 0.1, 0.55),
    cast: random.between(0.1, 1),
    holder,
    fingers: random.chance(0.2) ? random.integer(1, 3) : 0,
    table: random.pick<Table>(['plain', 'wood', 'busy']),
    otherCards: holder === 'binder' || random.chance(0.15) ? neighbours : [],
  };
}
