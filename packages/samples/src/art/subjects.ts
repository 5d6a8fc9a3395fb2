import type { Palette, Subject } from '../data/themes';
import type { Random } from '../random';
import { BEASTS } from './beasts';
import { brushFor, type Painter } from './brush';
import { RELICS } from './relics';
import type { Drawing } from './svg';
import { SWIMMERS } from './swimmers';

const PAINTERS: Record<Subject, Painter> = { ...BEASTS, ...SWIMMERS, ...RELICS };

export function drawSubject(subject: Subject, palette: Palette, random: Random): Drawing {
  return PAINTERS[subject](brushFor(palette, random));
}
