import { z } from 'zod';

export const GAME_NAMES = {
  pokemon: 'Pokémon',
  'pokemon-japan': 'Pokémon Japan',
  'one-piece': 'One Piece Card Game',
  yugioh: 'Yu-Gi-Oh!',
  magic: 'Magic: The Gathering',
  lorcana: 'Disney Lorcana',
  'star-wars-unlimited': 'Star Wars: Unlimited',
  'flesh-and-blood': 'Flesh and Blood',
  riftbound: 'Riftbound',
  'dragon-ball-fusion-world': 'Dragon Ball Super Fusion World',
  'dragon-ball-masters': 'Dragon Ball Super Masters',
  digimon: 'Digimon Card Game',
  universus: 'UniVersus',
  'union-arena': 'Union Arena',
  sorcery: 'Sorcery: Contested Realm',
  hololive: 'hololive OCG',
  gundam: 'Gundam Card Game',
  'grand-archive': 'Grand Archive',
} as const;

export type Game = keyof typeof GAME_NAMES;
export const GAMES = Object.keys(GAME_NAMES) as [Game, ...Game[]];
export const gameSchema = z.enum(GAMES, {
  error: `Unknown game. Use one of: ${GAMES.join(', ')}.`,
});
