import type { ParsedRequestOf } from '@tcscan/contracts/endpoint';
import {
  verdictOf,
  type Identification,
  type ScanAnswer,
  type ScanHints,
  type scanPhoto,
  type ScanReply,
} from '@tcscan/contracts/scan';
import { newId } from '../../db/schema/columns';
import type { Media, StoredPhoto } from '../media/media';
import { photoBytes } from '../media/photo-faults';
import type { Scanner } from '../recognition/scanner';
import type { Answers } from './answers';
import type { ScanHistory } from './scan-history';

/** Enough for an agent to read the collector number. */
const KEPT_PHOTO_MAX_SIDE = 1024;

type ScanRequest = ParsedRequestOf<typeof scanPhoto>['body'];

interface IdentifiedPhoto {
  answer: ScanAnswer;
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
    private readonly answers: Answers,
    private readonly media: Media,
    private readonly history: ScanHistory,
  ) {}

  identify(photo: Uint8Array, hints: ScanHints = {}): Promise<ScanAnswer> {
    return this.scanner.recognize(photo, hints).then((found) => this.answers.to(found, hints));
  }

  /** The slow half of a scan, which runs outside any transaction. */
  async look(
    userId: string,
    { photo, handsFree, inView, ...hints }: ScanRequest,
  ): Promise<IdentifiedPhoto> {
    const bytes = await photoBytes(photo);
    const identifying = this.identify(bytes, hints);
    if (handsFree && !showsNewCard(await identifying, inView)) return { answer: await identifying };
    const [answer, stored] = await this.media.storeDuring(
      identifying,
      userId,
      bytes,
      KEPT_PHOTO_MAX_SIDE,
    );
    return { answer, photo: stored };
  }

  async record(
    userId: string,
    { answer, photo }: IdentifiedPhoto,
    id = newId(),
  ): Promise<ScanReply> {
    if (photo) {
      await this.media.register(photo);
      await this.history.save({ id, userId, photoKey: photo.key, answer });
    }
    const certHeldIn = await this.answers.certHeldIn(userId, answer);
    return { ...answer, scanId: photo ? id : null, certHeldIn };
  }
}
