import type { Condition } from '@tcscan/contracts/cards';
import { ApiError } from '@tcscan/contracts/client';
import { PLAIN_COPY } from '@tcscan/contracts/copy';
import {
  getScan,
  listScans,
  scanPhoto,
  verdictOf,
  type ScanHints,
  type ScanReply,
} from '@tcscan/contracts/scan';
import { scanPage, type PageReply } from '@tcscan/contracts/scan-page';
import { randomUUID } from 'expo-crypto';
import { useShallow } from 'zustand/react/shallow';
import { rememberPrinting } from '@/features/cards/known-cards';
import { messageOf, UserError } from '@/lib/errors';
import { announceFailure } from '@/lib/failures';
import { defineWrite, retryWrite, useOutbox, type Attempt } from '@/lib/outbox';
import { discardPhoto, type Photo } from '@/lib/photo';
import type { StoredPhoto } from '@/lib/storage/photos';
import { followers } from './destinations';
import { isSettled, type Destination, type Scanned } from './record';
import { settle, withCopy } from './revise';
import { checkRoom, forgetRecord, newRecord, saveRecords, scannedOf, updateRecords } from './store';
import { forgetPhoto, keepPhoto, keptPhoto } from './stored-photos';

export const MAX_UNSENT_PHOTOS = 500;

export interface ScanSettings {
  destination: Destination;
  hints?: ScanHints;
  condition?: Condition;
}

export interface Upload {
  reply?: ScanReply;
  /** A timeout. */
  error?: unknown;
  bytes: number;
  ms: number;
}

export interface PhotoToScan extends ScanSettings {
  /** The store discards it once it is sent or stored. */
  photo: Photo;
  /** The frame leaves no record unless it shows a card other than the printing `inView`. */
  handsFree?: { inView?: string };
  /** Asked once, after the first upload's reply or timeout. A photo that it gives is sent as the same scan. */
  retake?: (after: Upload) => Promise<Photo | null>;
  page?: boolean;
}

interface PhotoJob extends Pick<PhotoToScan, 'hints' | 'handsFree' | 'page'> {
  key: string;
}

/** `unconfirmed`: a retake's reply was lost, so history may hold another answer. */
type Answer = { page: PageReply } | { reply: ScanReply; unconfirmed: boolean };

/** Photos that were just taken, which leave without waiting to be stored. */
const justTaken = new Map<string, Pick<PhotoToScan, 'photo' | 'retake'>>();

async function identify(job: PhotoJob, first: StoredPhoto, { call }: Attempt): Promise<Answer> {
  const { key, hints, handsFree } = job;
  const fields = { ...hints, scanId: key, ...(handsFree && { handsFree: 'true', ...handsFree }) };
  const retake = justTaken.get(key)?.retake;

  async function upload({ file }: StoredPhoto): Promise<Upload> {
    const start = Date.now();
    // The scan's id makes a repeat harmless, and a retake has another body.
    const request = { body: { ...fields, photo: file }, idempotencyKey: undefined };
    const outcome = await call(scanPhoto, request).then(
      (reply) => ({ reply }),
      (error: unknown) => ({ error }),
    );
    return { ...outcome, bytes: file.size, ms: Date.now() - start };
  }

  const last = await upload(first);
  const { reply, error } = last;
  const timedOut = error instanceof ApiError && error.code === 'timeout';
  const photo = reply || timedOut ? await retake?.(last).catch(() => null) : null;
  if (!photo) {
    if (!reply) throw error;
    return { reply, unconfirmed: false };
  }
  try {
    if (!reply) {
      // The user hears of the timeout, and the next attempt sends the smaller photo.
      await keepPhoto(key, photo);
      throw error;
    }
    const { reply: better } = await upload(photo);
    if (!better?.scanId) return { reply, unconfirmed: !better };
    await keepPhoto(key, photo);
    return { reply: better, unconfirmed: false };
  } finally {
    discardPhoto(photo);
  }
}

/** For a photo that is gone, as it is once another tab of the browser has sent it. */
async function answerInHistory(id: string, { call }: Attempt): Promise<Answer> {
  const scan = await call(getScan, { params: { id } }).catch((error: unknown) => {
    if (!(error instanceof ApiError && error.code === 'not_found')) throw error;
    throw new UserError('The photo is no longer on this device. Scan the card again.');
  });
  const { candidates, seen, corners } = scan;
  const unknown = { twinCount: 0, failure: null, severalCards: false, certHeldIn: [] };
  return { reply: { ...unknown, scanId: id, candidates, seen, corners }, unconfirmed: false };
}

function takeAnswer(record: Scanned, { scanId: _, ...answer }: ScanReply): void {
  const verdict = verdictOf(answer.candidates);
  const status: Scanned['status'] = verdict === 'unrecognized' ? verdict : 'doubtful';
  const answered = { ...record, ...answer, inHistory: true };
  // The user named the card while its photo was waiting.
  if (isSettled(answered)) {
    saveRecords([answered]);
    return followers
      .get('history')
      ?.follow(answered, { ...answered.copy, chosen: answered.chosen });
  }
  const seen = { ...record.copy, slab: answer.seen.slab };
  const unsettled = withCopy(
    { ...answered, status, copy: seen },
    { ...seen, ...record.corrections },
  );
  const [top] = unsettled.candidates;
  saveRecords([unsettled]);
  if (verdict === 'direct' && top) settle(record.key, top, 'history');
  for (const { otherVariants, ...priced } of answer.candidates)
    rememberPrinting([priced, ...otherVariants]);
}

function takePage(page: Scanned, { photoKey, cards }: PageReply): void {
  const found = cards.length > 0;
  const outcome = found ? { removed: true } : { failure: 'no-card' as const };
  saveRecords([{ ...page, photoKey, status: 'unrecognized', ...outcome }]);
  for (const [place, card] of cards.entries()) {
    const scannedAt = page.scannedAt + (place + 1) / 100;
    const own = { key: card.scanId, scannedAt, isPage: false, pageId: page.key, photoKey };
    takeAnswer({ ...page, ...own }, card);
  }
}

export const photoWrite = defineWrite<PhotoJob, Answer>({
  name: 'scan-photos',
  lane: 'scans',
  label: () => 'scanning a photo',
  changes: ({ key }) => [`scan:${key}`],
  invalidates: [listScans],
  async send(job, attempt) {
    const photo = justTaken.get(job.key)?.photo ?? (await keptPhoto(job.key));
    if (!photo) return answerInHistory(job.key, attempt);
    if (!job.page) return identify(job, photo, attempt);
    const body = { ...job.hints, pageId: job.key, photo: photo.file };
    return { page: await attempt.call(scanPage, { body, idempotencyKey: undefined }) };
  },
  onSent(answer, { key }) {
    const record = scannedOf(key);
    if (!record) return;
    if ('page' in answer) return takePage(record, answer.page);
    if (!answer.reply.scanId) {
      forgetPhoto(record);
      return forgetRecord(key);
    }
    takeAnswer(record, answer.reply);
    const taken = scannedOf(key);
    if (answer.unconfirmed && taken && isSettled(taken))
      followers.get('history')?.follow(taken, { chosen: taken.chosen });
  },
  onRefused(error, { key }) {
    updateRecords([key], { status: 'unrecognized', refusal: messageOf(error) });
    return true;
  },
});

function recordFor(key: string, { destination, hints, condition }: ScanSettings): Scanned {
  const corrections = condition ? { condition } : {};
  const copy = { ...PLAIN_COPY, ...corrections };
  return { ...newRecord(key, destination), corrections, copy, runLanguage: hints?.language };
}

/**
 * Makes the card's record at once, and sends its photo now or when it can. `answered` gives null
 * when the photo has to wait, was refused, or shows a page.
 */
export function addPhoto(scan: PhotoToScan): { key: string; answered: Promise<ScanReply | null> } {
  const { photo, retake, hints, handsFree, page = false } = scan;
  checkRoom();
  if (photoWrite.pending().length >= MAX_UNSENT_PHOTOS)
    throw new UserError(`${MAX_UNSENT_PHOTOS} photos are waiting. Reconnect to scan more.`);
  const key = randomUUID();
  justTaken.set(key, { photo, retake });
  // First, so that the upload leaves ahead of the saving and rendering that follow in the same task.
  const submitted = photoWrite.submit({ key, hints, handsFree, page }, key);
  saveRecords([{ ...recordFor(key, scan), isPage: page }]);
  const kept = keepPhoto(key, photo);

  async function afterFirstAttempt(answer: Answer | null): Promise<void> {
    const record = scannedOf(key);
    // By the time that it is sent, the vendor may have made another offer.
    if (!answer && record?.destination.kind === 'lot')
      updateRecords([key], { destination: { ...record.destination, reopen: false } });
    if (!(await kept) && record?.status === 'unsent')
      return announceFailure('There is no room to store the photo, so keep the app open.');
    justTaken.delete(key);
    discardPhoto(photo);
  }

  const answered = submitted.then((answer) => {
    afterFirstAttempt(answer).catch(announceFailure);
    return answer && 'reply' in answer ? answer.reply : null;
  });
  return { key, answered };
}

/** A card that the server has already recorded, such as one that a page missed. */
export function addReply(
  reply: ScanReply & { scanId: string },
  { pageId = null, ...settings }: ScanSettings & { pageId?: string | null },
): string {
  takeAnswer({ ...recordFor(reply.scanId, settings), pageId }, reply);
  return reply.scanId;
}

export const retryPhoto = retryWrite;

export interface UploadState {
  state: 'sending' | 'waiting';
  progress: number;
  /** Why it waits. */
  reason: string | null;
}

/** Null once the server has answered. */
export function useUpload(key: string | null | undefined): UploadState | null {
  return useOutbox(
    useShallow(({ writes }): UploadState | null => {
      const write = writes.find((other) => other.key === key);
      if (!write) return null;
      const { state, progress, reason } = write;
      return { state: state === 'sending' ? state : 'waiting', progress, reason };
    }),
  );
}
