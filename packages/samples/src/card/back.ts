import { disc, glow, inset, moved, panel, ring, shape, star, svgDocument } from '../art/svg';
import { text } from '../art/text';

/** The back that all sample cards share. */
export function backSvg(): Buffer {
  const card = { x: 0, y: 0, width: 630, height: 880 };
  const gold = '#d9b665';
  return svgDocument(
    card.width,
    card.height,
    panel(card, 0, '#141c3f'),
    panel(inset(card, 30), 14, '#2c4a9a', { stroke: gold, 'stroke-width': 4 }),
    glow(315, 440, 280, '#8fb2f5', 0.6),
    moved(
      'translate(315 440)',
      ring(0, 0, 170, gold, 10),
      shape(star(8, 150, 70), gold),
      disc(0, 0, 40, '#141c3f'),
    ),
    text('SAMPLE', 315, 160, { size: 84, fill: gold, weight: 'black', anchor: 0.5, tracking: 10 }),
  );
}
