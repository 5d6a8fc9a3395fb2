import type { Game } from '@tcscan/contracts/games';

export interface FrameStyle {
  /** `window` and `arch` set the art in a frame; `full` runs it behind the text. */
  layout: 'window' | 'arch' | 'full';
  border: string;
  borderWidth: number;
  /** The colour of rules and ornaments. */
  trim: string;
  paper: 'light' | 'dark';
  /** How round the panels are. */
  radius: number;
  /** The number of corners of the cost badge. */
  badge: number;
  title: 'top' | 'middle';
  /** Where the art ends and the text begins, as a share of the height. */
  split: number;
  /** Pixels between the art and the text, where the game prints a stamp or a code. */
  gap: number;
}

function style(
  layout: FrameStyle['layout'],
  title: FrameStyle['title'],
  paper: FrameStyle['paper'],
  [border, trim]: [string, string],
  [borderWidth, radius, badge, split]: [number, number, number, number],
  gap = 10,
): FrameStyle {
  return { layout, title, paper, border, trim, borderWidth, radius, badge, split, gap };
}

export const FRAME_STYLES: Record<Game, FrameStyle> = {
  pokemon: style('window', 'top', 'light', ['#e9c75a', '#fff3c9'], [24, 8, 20, 0.585], 62),
  'pokemon-japan': style('window', 'top', 'light', ['#c3c8d0', '#ffffff'], [24, 20, 20, 0.56], 40),
  'one-piece': style('full', 'middle', 'light', ['#ece6d8', '#ffffff'], [20, 14, 20, 0.69]),
  yugioh: style('window', 'top', 'light', ['#3b3d4d', '#d9b877'], [22, 0, 8, 0.75], 34),
  magic: style('window', 'top', 'dark', ['#141414', '#d7c9a3'], [26, 14, 20, 0.6]),
  lorcana: style('arch', 'middle', 'light', ['#17151c', '#d8b96a'], [22, 4, 6, 0.61]),
  'star-wars-unlimited': style('full', 'top', 'dark', ['#101216', '#dfe6ee'], [22, 2, 4, 0.7]),
  'flesh-and-blood': style('arch', 'top', 'light', ['#1d1512', '#c79b5e'], [24, 22, 20, 0.66]),
  riftbound: style('full', 'middle', 'dark', ['#0e1420', '#d9b665'], [20, 6, 20, 0.66]),
  'dragon-ball-fusion-world': style(
    'full',
    'top',
    'light',
    ['#d9662b', '#ffe6b3'],
    [18, 24, 8, 0.72],
  ),
  'dragon-ball-masters': style('full', 'middle', 'dark', ['#b9bec7', '#f2f4f8'], [18, 18, 5, 0.7]),
  digimon: style('window', 'middle', 'dark', ['#1f4696', '#bfe0ff'], [20, 4, 6, 0.67]),
  universus: style('window', 'middle', 'light', ['#26262b', '#f0f0f0'], [22, 26, 4, 0.63]),
  'union-arena': style('full', 'top', 'dark', ['#eeeeee', '#ffffff'], [20, 10, 6, 0.71]),
  sorcery: style('full', 'top', 'dark', ['#191410', '#c9a86a'], [24, 16, 3, 0.73]),
  hololive: style('arch', 'top', 'light', ['#a9dcef', '#ffffff'], [20, 26, 5, 0.68]),
  gundam: style('full', 'middle', 'light', ['#2b3442', '#e6ebf2'], [20, 0, 4, 0.68]),
  'grand-archive': style('arch', 'middle', 'dark', ['#e8e1cf', '#e3c77e'], [22, 12, 8, 0.66]),
};

/** Millimetres, upright. */
export function cardSize(game: Game): { width: number; height: number } {
  return game === 'yugioh' ? { width: 59, height: 86 } : { width: 63, height: 88 };
}
