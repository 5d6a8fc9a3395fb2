import { clamp } from '../image/linear';
import type { RgbImage } from '../types';

const SAMPLE_STEP = 31;
const HIGHLIGHTS = { share: 0.98, level: 225 };
const MOST_GAIN = 2.5;

/** Brightens a dim photo, so that one measure of an edge serves any light. */
export function brightened(image: RgbImage): RgbImage {
  const { data } = image;
  const levels = Uint8Array.from(
    { length: data.length / SAMPLE_STEP },
    (_, at) => data[at * SAMPLE_STEP],
  ).sort();
  const highlights = levels[Math.floor(HIGHLIGHTS.share * levels.length)] || 1;
  const gain = clamp(HIGHLIGHTS.level / highlights, 1, MOST_GAIN);
  if (gain === 1) return image;
  const brighter = new Uint8Array(data.length);
  for (let at = 0; at < data.length; at++) brighter[at] = Math.min(255, gain * data[at]);
  return { ...image, data: brighter };
}
