import type { ParsedRequestOf } from '@tcscan/contracts/endpoint';
import type { CardCorners, ScanAnswer, ScanHints } from '@tcscan/contracts/scan';
import {
  MAX_PAGE_CARDS,
  type addPageCard,
  type PageCard,
  type PageReply,
  type scanPage,
} from '@tcscan/contracts/scan-page';
import { cornersOf, encloses } from '@tcscan/vision/image/pose';
import { cardsOfPage, placeOf, type ReadRegion } from '@tcscan/vision/page/cards';
import type { Region } from '@tcscan/vision/page/regions';
import { onlyRow } from '../../db/rows';
import { newId } from '../../db/schema/columns';
import { invalidField, Refusal } from '../../errors';
import type { Media, StoredPhoto } from '../media/media';
import { photoBytes } from '../media/photo-faults';
import type { Scanner } from '../recognition/scanner';
import { roundedCorners, type Answers } from './answers';
import type { ScanHistory } from './scan-history';

/** Enough to recognise a missed card later, and for an agent to read one. */
const KEPT_PHOTO_MAX_SIDE = 2400;
/** Cards at the photo's edge are looked at too, and must not get a full page refused. */
const MISCOUNT = 6;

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

  /** One worker finds the cards. Each is then a task of its own, and counts as a scan. */
  async identify(photo: Uint8Array, hints: ScanHints = {}): Promise<PlacedAnswer[]> {
    const regions = await this.scanner.findRegions(photo, hints);
    if (regions.filter(({ showsFace }) => showsFace).length > MAX_PAGE_CARDS + MISCOUNT) {
      const message = `The photo shows more than ${MAX_PAGE_CARDS} cards. Take it in parts.`;
      throw invalidField('photo', message);
    }
    this.scanner.requireRoom(regions.length);
    const read = await Promise.all(regions.map((region) => this.read(region, hints)));
    return cardsOfPage(read).map(({ answer }) => answer);
  }

  /** The slow half, which runs outside any transaction. */
  async look(userId: string, { photo, ...hints }: PageRequest): Promise<IdentifiedPage> {
    const bytes = await photoBytes(photo);
    // A refusal comes before the photo is decoded for keeping.
    this.scanner.requireRoom();
    const identifying = this.identify(bytes, hints);
    const [answers, stored] = await this.media.storeDuring(
      identifying,
      userId,
      bytes,
      KEPT_PHOTO_MAX_SIDE,
    );
    return { answers, photo: stored };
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
    const region = onlyRow(await this.scanner.findRegions(photo, hints, [x, y]));
    const { answer } = await this.read(region, hints);
    // A neighbour would be counted twice.
    if (!encloses(answer.corners, x, y))
      throw new Refusal('not_found', 'No card was found there. Tap the middle of it.');
    return answer;
  }

  async recordMissed(
    userId: string,
    answer: PlacedAnswer,
    { scanId: id = newId(), pageId, photoKey }: MissedCard,
  ): Promise<PageCard> {
    await this.history.save({ id, userId, photoKey, pageId, answer });
    return this.reply(userId, id, answer);
  }

  private async read(
    region: Region,
    hints: ScanHints,
  ): Promise<ReadRegion & { answer: PlacedAnswer }> {
    const read = { region, recognition: await this.scanner.recognizeRegion(region, hints) };
    const answer = await this.answers.to(read.recognition, hints);
    const corners = roundedCorners(cornersOf(placeOf(read)));
    return { ...read, answer: { ...answer, corners, severalCards: false } };
  }

  private async reply(userId: string, scanId: string, answer: PlacedAnswer): Promise<PageCard> {
    return { ...answer, scanId, certHeldIn: await this.answers.certHeldIn(userId, answer) };
  }
}
