import type { ParsedRequestOf } from '@tcscan/contracts/endpoint';
import type { Game } from '@tcscan/contracts/games';
import {
  verdictOf,
  type Identification,
  type scanPhoto,
  type ScanReply,
} from '@tcscan/contracts/scan';
import type { Media, StoredPhoto } from '../media/media';
import { photoBytes } from '../media/photo-faults';
import type { Scanner } from '../recognition/scanner';
import type { Candidates } from './candidates';
import type { ScanHistory } from './scan-history';

/** Enough for an agent to read the collector number. */
const KEPT_PHOTO_MAX_SIDE = 1600;

type ScanRequest = ParsedRequestOf<typeof scanPhoto>['body'];

interface IdentifiedPhoto {
  identification: Identification;
  /** Absent when the frame leaves no record. */
  photo?: StoredPhoto;
}

function showsNewCard({ candidates, twinCount }: Identification, inView?: string): boolean {
  const verdict = verdictOf(candidates);
  // Twins can swap places from frame to frame while one card is held still.
  const seen = verdict === 'direct' ? candidates.slice(0, Math.max(1, twinCount)) : candidates;
  return verdict !== 'unrecognized' && !seen.some(({ card }) => card.printingId === inView);
}

export class Scanning {
  constructor(
    private readonly scanner: Scanner,
    private readonly candidates: Candidates,
    private readonly media: Media,
    private readonly history: ScanHistory,
  ) {}

  identify(photo: Uint8Array, game?: Game): Promise<Identification> {
    return this.scanner.recognize(photo, game).then((seen) => this.candidates.of(seen));
  }

  /** The slow half of a scan, which runs outside any transaction. */
  async look(
    userId: string,
    { photo, game, handsFree, inView }: ScanRequest,
  ): Promise<IdentifiedPhoto> {
    const bytes = await photoBytes(photo);
    const identifying = this.identify(bytes, game);
    if (handsFree && !showsNewCard(await identifying, inView)) {
      return { identification: await identifying };
    }
    const [identification, cleaned] = await Promise.all([
      identifying,
      this.media.clean(bytes, KEPT_PHOTO_MAX_SIDE),
    ]);
    return { identification, photo: await this.media.store(userId, cleaned) };
  }

  async record({ identification, photo }: IdentifiedPhoto): Promise<ScanReply> {
    const scanId = photo ? await this.history.add(photo, identification.candidates) : null;
    return { ...identification, scanId };
  }
}
