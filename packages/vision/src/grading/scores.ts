import { clamp } from '../image/linear';
import { mean } from './views';

export interface Subscores {
  corners: number;
  edges: number;
  surface: number;
}

/** Square millimetres of wear: what noise alone can show, and how much more costs the first step. */
const SCALES: Record<keyof Subscores, [noise: number, unit: number]> = {
  corners: [0.12, 0.3],
  edges: [0.4, 1],
  surface: [0.15, 1.3],
};
/** Each doubling of the wear costs this many grades. */
const PER_DOUBLING = 1.7;

export function subscore(part: keyof Subscores, wear: number): number {
  const [noise, unit] = SCALES[part];
  const score = 10 - PER_DOUBLING * Math.log2(1 + Math.max(0, wear - noise) / unit);
  return clamp(Math.round(score * 2) / 2, 1, 10);
}

/** One bad corner or edge spoils a card more than an average would say. */
export function worstWeighted(wear: number[]): number {
  return (Math.max(...wear) + mean(wear)) / 2;
}

/** The lowest subscore, and half a grade more when both others are well above it. */
export function overallOf({ corners, edges, surface }: Subscores): number {
  const [lowest, next] = [corners, edges, surface].sort((a, b) => a - b);
  return next - lowest >= 1 ? lowest + 0.5 : lowest;
}
