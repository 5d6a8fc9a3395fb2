import type { CutSide } from './cut';
import { outerBoundary } from './lines';
import { PER_MM, quantile, type Tones, viewOf } from './views';

const NARROWEST_BORDER = 1 * PER_MM;
const WIDEST_BORDER = 6 * PER_MM;
const MOST_BORDER_SPREAD = 45;
/** Many frames have a deeper foot by design; top and bottom count only where they match the sides. */
const EVEN_FRAME = 0.2;

/** The border's width, or null where the art runs to the edge. */
function borderWidth(tones: Tones, side: CutSide): number | null {
  const frame = outerBoundary(tones, side, NARROWEST_BORDER, WIDEST_BORDER);
  if (!frame) return null;
  const width = (frame.start + frame.end) / 2 + (2 / 3) * (frame.bow - side.bow);
  const plain = tones.channels.every((channel) => {
    const { data } = viewOf(channel, side, [
      side.length / 4,
      side.bow + width * 0.6,
      side.length / 2,
      2,
    ]);
    return quantile(data, 0.85) - quantile(data, 0.15) <= MOST_BORDER_SPREAD;
  });
  return plain && width >= NARROWEST_BORDER ? width : null;
}

/** The wider border's share of the worse pair, in percent: 60 for 60/40. Null without a plain border. */
export function centeringOf(tones: Tones, cut: CutSide[]): number | null {
  const [top, right, bottom, left] = cut.map((side) => borderWidth(tones, side));
  if (!left || !right) return null;
  const share = (a: number, b: number): number => Math.round((100 * Math.max(a, b)) / (a + b));
  const even = top && bottom && Math.abs((top + bottom) / (left + right) - 1) <= EVEN_FRAME;
  return Math.max(share(left, right), even ? share(top, bottom) : 0);
}
