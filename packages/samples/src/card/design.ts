import type { SampleLanguage } from '@tcscan/contracts/samples';
import type { Edition, Finish } from '@tcscan/contracts/seen';
import type { Box } from '../art/svg';
import type { SampleFace } from '../data/printings';
import type { Random } from '../random';
import type { FrameStyle } from './styles';
import type { Wording } from './wording';

/** How one copy differs from its printing's reference picture. */
export interface CopyLooks {
  language?: SampleLanguage;
  /** Shown by Pokemon cards as a stamp and by Yu-Gi-Oh! cards as a line of text. */
  edition?: Edition;
  finish?: Finish;
}

export interface Design {
  face: SampleFace;
  copy: CopyLooks;
  wording: Wording;
  style: FrameStyle;
  card: Box;
  /** Everything inside the border. */
  inner: Box;
  /** Where the artwork's subject lies. */
  art: Box;
  paper: string;
  ink: string;
  random: Random;
}
