import type { Layers, Plane } from '../image/layers';
import { compose, type Pose, poseOf } from '../image/pose';
import type { Corners } from '../types';
import { type Patch, samplePatch } from './features';
import { WHOLE_THUMBNAIL } from './thumbnail';

type Random = () => number;

/** Each side is off by itself, as when a sleeve's edge or an inner frame is taken for it. */
function roughOutline(random: Random): Pose {
  const within = (reach: number): number => (random() + random() - 1) * reach;
  const [left, right, top, bottom] = [within(0.08), within(0.08), within(0.06), within(0.08)];
  const corners: Corners = [
    [left, top],
    [1 + right, top],
    [1 + right, 1 + bottom],
    [left, 1 + bottom],
  ];
  return poseOf(corners.map(([u, v]) => [u + within(0.025), v + within(0.02)]));
}

/** Blends a round spot of the plane toward `level`. */
function stain(plane: Plane, spot: number[], level: number): void {
  const [u, v, radius, strength] = spot;
  for (let y = 0, at = 0; y < plane.height; y++) {
    for (let x = 0; x < plane.width; x++, at++) {
      const away = ((x / plane.width - u) ** 2 + 2 * (y / plane.height - v) ** 2) / radius ** 2;
      if (away < 1) plane.data[at] += Math.min(1, strength * (1 - away)) * (level - plane.data[at]);
    }
  }
}

/** Samples a thumbnail as a photo might show it: badly outlined, unevenly lit, partly hidden. */
export function sampleDistorted(thumbnail: Layers, random: Random, patch: Patch): void {
  samplePatch(thumbnail, compose(WHOLE_THUMBNAIL, roughOutline(random)), patch);
  const { data, width } = patch.luma;
  const bend = (random() - 0.5) * 1.6;
  const blur = random() * 0.4;
  const noise = random() * 14;
  for (let i = 0; i < data.length; i++) {
    if (i > width) data[i] += blur * ((data[i - 1] + data[i - width]) / 2 - data[i]);
  }
  for (let i = 0; i < data.length; i++) {
    data[i] += bend * data[i] * (1 - data[i] / 255) + (random() - 0.5) * noise;
  }
  for (const level of [255, random() * 255]) {
    const spot = [random(), random(), 0.15 + random() * 0.45, random() * 1.2];
    stain(patch.luma, spot, level);
    for (const colour of [patch.red, patch.blue]) stain(colour, spot, (random() - 0.5) * 40);
  }
}
