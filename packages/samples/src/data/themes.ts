export interface Palette {
  /** Words that a card's name may start with. */
  words: string[];
  zenith: string;
  sky: string;
  horizon: string;
  land: string;
  body: string;
  pale: string;
  spark: string;
}

function palette(words: string, colours: string): Palette {
  const [zenith = '', sky = '', horizon = '', land = '', body = '', pale = '', spark = ''] = colours
    .split(' ')
    .map((hex) => `#${hex}`);
  return { words: words.split(' '), zenith, sky, horizon, land, body, pale, spark };
}

export const PALETTES = [
  palette('Ember Cinder Kindled', '1d0b2e 8c2349 ffab5c 1a0820 f2662b fff0d6 ffe066'),
  palette('Tidal Lagoon Pearl', '032b43 0f8b9b c8f7dc 02202f ff7f66 fff4e8 ffe9a8'),
  palette('Moonlit Midnight Silver', '070b2b 27348b 8fb2f5 060920 a9bdf0 f4f7ff 6ff3ff'),
  palette('Verdant Mossback Fernwood', '06281f 2b7a4b e8f29b 041c15 d99a3d fdf6d8 c6ff6b'),
  palette('Gilded Sunward Amber', '0e5a78 58b4b0 ffe3a1 47210f f0a92e fff8e0 ff5d3b'),
  palette('Twilight Amethyst Dusk', '160a3a 5b2a9d ff9ecb 11072b 46c8d9 eafcff ffd86b'),
  palette('Frost Glacier Winter', '123a6b 5aa2dc eefaff 0d2647 3f6fd1 ffffff ffcf5c'),
  palette('Crimson Scarlet Garnet', '14060a 6e0f1f f2543d 0f0407 e3d3bd fffaf0 ffc247'),
  palette('Blossom Petal Rosy', '4a3a8f e58bb5 ffe9d1 351a4a e8467c fff5f7 7ef0d8'),
  palette('Aurora Boreal Starlit', '040d21 0b4560 4ee6b0 030b18 9a6cf5 f1e9ff b9ffdd'),
  palette('Storm Thunder Tempest', '11151f 3d4c66 c9d3d9 0b0e16 f5c526 fffbe3 7fe3ff'),
  palette('Dune Mirage Saffron', '7a2a3a e8783c ffe8a8 38121c 1fa39a e8fff7 fff3b0'),
  palette('Neon Prism Radiant', '0b0626 3a0f7a ff4fa3 08041c 2f8bff e2f6ff 5dffe0'),
  palette('Jade Willow Mistborne', 'c96f4a f0c987 fdf6dd 143630 2f9e6e f3ffe9 ff6347'),
  palette('Abyssal Sunken Deepwater', '010a1a 05346b 1e9bd7 010712 ff9d3c fff1d0 8dfcff'),
  palette('Autumn Russet Harvest', '27404f a3a380 ffdf9e 2b140c c8401f ffeccf ffd23f'),
  palette('Violet Hollow Phantom', '0d0a14 37284f b6e06a 09070f 8d4fd6 f3e8ff d8ff5e'),
];

export const SUBJECTS = [
  'Fox',
  'Moth',
  'Blade',
  'Stag',
  'Whale',
  'Citadel',
  'Owl',
  'Serpent',
  'Lotus',
  'Lion',
  'Firebird',
  'Galleon',
  'Sentinel',
  'Medusa',
  'Wolf',
  'Geode',
  'Drake',
  'Elderwood',
  'Koi',
] as const;
export type Subject = (typeof SUBJECTS)[number];

export const TERRAINS = ['Peaks', 'Pines', 'Dunes', 'Spires', 'Waves', 'Mesas'] as const;
export type Terrain = (typeof TERRAINS)[number];

/** Everything that decides a picture's artwork. Twins share one. */
export interface Artwork {
  key: string;
  title: string;
  subject: Subject;
  terrain: Terrain;
  palette: Palette;
  /** The art runs to the card's edges, whatever the game's usual frame. */
  fullArt: boolean;
  landscape: boolean;
}
