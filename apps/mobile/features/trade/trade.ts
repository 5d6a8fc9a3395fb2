import type { Destination } from '@/features/scanned';

export const SIDE_NAMES = { give: 'You give', get: 'You get' } as const;
export type Side = keyof typeof SIDE_NAMES;
export const SIDES: Side[] = ['give', 'get'];

export const tradeSide = (side: Side): Destination => ({ kind: 'trade', side });
