import { blur } from '../image/filters';
import { blankPlane, type Plane } from '../image/layers';
import type { Point, Pose } from '../image/pose';
import { rectify } from '../reading/rectify';
import type { RgbImage } from '../types';

/** Sizes here are pixels of a card this large, five to the millimetre. */
const [CARD_WIDTH, CARD_HEIGHT] = [315, 440];
/** A black disc with a light numeral, under an arc of letters that are about half ink. */
const STAMP = { disc: 5.4, numeral: [1.1, 3.8], arc: [6.8, 11], arcInk: 0.55 };
/** The stamp and the bare card around it, as offsets from the disc's centre. */
const WINDOW = { side: 13, above: 13, below: 8 };
const [WIDTH, HEIGHT] = [2 * WINDOW.side + 1, WINDOW.above + WINDOW.below + 1];
/** The stamp was printed in a pass of its own, and wanders. */
const REACH = 7;

function inkAt(x: number, y: number): number {
  const radius = Math.hypot(x, y);
  if (Math.abs(x) < STAMP.numeral[0] && Math.abs(y) < STAMP.numeral[1]) return 0.15;
  if (radius < STAMP.disc) return 1;
  return radius > STAMP.arc[0] && radius < STAMP.arc[1] && y < 1 ? STAMP.arcInk : 0;
}

function drawStamp(): Plane {
  const plane = blankPlane(WIDTH, HEIGHT, 1);
  const steps = [-1 / 3, 0, 1 / 3];
  plane.data.forEach((_, at) => {
    const [x, y] = [(at % WIDTH) - WINDOW.side, Math.floor(at / WIDTH) - WINDOW.above];
    for (const dx of steps) for (const dy of steps) plane.data[at] += inkAt(x + dx, y + dy) / 9;
  });
  return plane;
}

/** The window without its corners, where the artwork's frame and other print intrude. */
const OFFSETS = Array.from({ length: WIDTH * HEIGHT }, (_, at): Point => [
  at % WIDTH,
  Math.floor(at / WIDTH),
]).filter(([x, y]) => Math.hypot(x - WINDOW.side, y - WINDOW.above) <= WINDOW.side);

/** With zero mean. */
const TEMPLATE = (() => {
  const { data } = blur(drawStamp(), 1);
  const inks = Float32Array.from(OFFSETS, ([x, y]) => data[y * WIDTH + x]);
  const mean = inks.reduce((sum, ink) => sum + ink) / inks.length;
  return inks.map((ink) => ink - mean);
})();
const TEMPLATE_ENERGY = TEMPLATE.reduce((sum, ink) => sum + ink * ink, 0);

export interface StampMatch {
  /** The correlation with the stamp's shape. */
  fit: number;
  /** How much of the card's brightness its ink takes away, from 0 to 1. */
  darkness: number;
}

/** What looks most like Pokemon's 1st Edition stamp near a point of the card. */
export function matchStamp(image: RgbImage, pose: Pose, [u, v]: Point): StampMatch {
  const [width, height] = [WIDTH + 2 * REACH, HEIGHT + 2 * REACH];
  const left = u - width / 2 / CARD_WIDTH;
  const top = v - (WINDOW.above + REACH + 0.5) / CARD_HEIGHT;
  const box = { left, top, right: left + width / CARD_WIDTH, bottom: top + height / CARD_HEIGHT };
  const { data } = blur(rectify(image, pose, box, width, height), 1);
  const offsets = Int32Array.from(OFFSETS, ([x, y]) => y * width + x);
  let best = { fit: 0, darkness: 0 };
  for (let y = 0; y <= 2 * REACH; y++) {
    for (let start = y * width; start <= y * width + 2 * REACH; start++) {
      let sum = 0;
      let squares = 0;
      let match = 0;
      for (let i = 0; i < offsets.length; i++) {
        const level = data[start + offsets[i]];
        sum += level;
        squares += level * level;
        match -= level * TEMPLATE[i];
      }
      const mean = sum / offsets.length;
      const fit = match / Math.sqrt((squares - sum * mean + offsets.length) * TEMPLATE_ENERGY);
      if (fit > best.fit) best = { fit, darkness: match / TEMPLATE_ENERGY / mean };
    }
  }
  return best;
}
