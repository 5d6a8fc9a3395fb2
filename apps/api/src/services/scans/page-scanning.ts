import type { ParsedRequestOf } from '@tcscan/contracts/endpoint';
import type { CardCorners, ScanAnswer, ScanHints } from '@tcscan/contracts/scan';
import type { addPageCard, PageCard, PageReply, scanPage } from '@tcscan/contracts/scan-page';
import type { PlacedCard } from '@tcscan/vision/page/cards';
import { newId } from '../../db/schema/columns';
import type { Media, StoredPhoto } from '../media/media';
import { photoBytes } from '../media/photo-faults';
import type { Scanner } from '../recognition/scanner';
import { roundedCorners, type Answers } from './answers';
import type { ScanHistory } from './scan-history';

/** Enough to recognise a missed card later, and for an agent to read one. */
const KEPT_PHOTO_MAX_SIDE = 2400;

type PageRequest = ParsedRequestOf<typeof scanPage>['body'];
type MissedCard = ParsedRequestOf<typeof addPageCard>['body'];

export type PlacedAnswer = ScanAnswer & { corners: CardCorners };

interface IdentifiedPage {
  answers: PlacedAnswer[];
  photo: StoredPhoto;
}

/** Scans of several cards in one photo. The photo is stored once, and each card gets a record. */
export class PageScanning {
  constructor(
    private readonly scanner: Scanner,
    private readonly answers: Answers,
    private readonly media: Media,
    private readonly history: ScanHistory,
  ) {}

  async identify(photo: Uint8Array, hints: ScanHints = {}): Promise<PlacedAnswer[]> {
    const cards = await this.scanner.recognizePage(photo, hints);
    return Promise.all(cards.map((card) => this.answerTo(card, hints)));
  }

  /** The slow half, which runs outside any transaction. */
  async look(userId: string, { photo, ...hints }: PageRequest): Promise<IdentifiedPage> {
    const bytes = await photoBytes(photo);
    // A refusal comes before the photo is decoded for keeping.
    this.scanner.requireRoom();
    const [answers, cleaned] = await Promise.all([
      this.identify(bytes, hints),
      this.media.clean(bytes, KEPT_PHOTO_MAX_SIDE),
    ]);
    return { answers, photo: await this.media.store(userId, cleaned) };
  }

  async record({ answers, photo }: IdentifiedPage, pageId = newId()): Promise<PageReply> {
    const { userId, key: photoKey } = photo;
    await this.media.register(photo);
    const scans = answers.map((answer) => ({ id: newId(), userId, photoKey, pageId, answer }));
    await this.history.savePage(userId, pageId, scans);
    const cards = await Promise.all(scans.map(({ id, answer }) => this.reply(userId, id, answer)));
    return { pageId, photoKey, cards };
  }

  async lookAt(userId: string, { photoKey, x, y, ...hints }: MissedCard): Promise<PlacedAnswer> {
    await this.media.requireOwned(userId, photoKey, 'photoKey');
    const photo = await this.media.read(photoKey);
    return this.answerTo(await this.scanner.recognizeAt(photo, [x, y], hints), hints);
  }

  async recordMissed(
    userId: string,
    answer: PlacedAnswer,
    { scanId: id = newId(), pageId, photoKey }: MissedCard,
  ): Promise<PageCard> {
    await this.history.save({ id, userId, photoKey, pageId, answer });
    return this.reply(userId, id, answer);
  }

  private async answerTo(card: PlacedCard, hints: ScanHints): Promise<PlacedAnswer> {
    const answer = await this.answers.to(card.recognition, hints);
    return { ...answer, corners: roundedCorners(card.corners), severalCards: false };
  }

  private async reply(userId: string, scanId: string, answer: PlacedAnswer): Promise<PageCard> {
    return { ...answer, scanId, certHeldIn: await this.answers.certHeldIn(userId, answer) };
  }
}
