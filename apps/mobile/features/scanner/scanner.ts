import { verdictOf, type ScanReply } from '@tcscan/contracts/scan';
import { cropOf, WHOLE } from '@tcscan/vision/live/crop';
import { FRAME_SIDE, outlineOf, readFrame, type Frame } from '@tcscan/vision/live/frame';
import { Gate, type Taken, type Verdict } from '@tcscan/vision/live/gate';
import type { Corners } from '@tcscan/vision/types';
import { createStore, type StoreApi } from 'zustand';
import { showError, showToast } from '@/components/ui';
import type { CameraHandle } from '@/features/camera/feed';
import { PAGE_PHOTO_SIZE } from '@/features/scan-page';
import { lacksGrade } from '@/features/scan-result/describe-record';
import {
  addCard,
  addPhoto,
  removeScanned,
  scannedOf,
  type Choice,
  type Destination,
} from '@/features/scanned';
import { buzz } from '@/lib/haptics';
import { discardPhoto, photoOf, type Bitmap, type Photo } from '@/lib/photo';
import { openAccountId } from '@/lib/session/account-store';
import { settingsFor } from './run-settings';
import { prepareScan } from './uploads';

/** Hands-free keeps the screen awake, which a phone that was put down must not do for ever. */
const IDLE_MS = 5 * 60_000;

/** Most answers come within this of a press, and a look that is under way would hold one up. */
const ANSWER_MS = 250;

export type Mode = 'card' | 'hands-free' | 'page';
export type ScannerSheet =
  'record' | 'chooser' | 'slab' | 'check' | 'settings' | 'search' | 'page' | 'list';

/** What the device sees through the camera. `corners` are in shares of a frame of that aspect. */
export interface Sight {
  corners: Corners | null;
  aspect: number;
  verdict: Verdict;
}

export interface ScannerState {
  mode: Mode;
  /** The record on the result card. */
  shownKey: string | null;
  /** A picture is being taken or scaled, and has no record yet. */
  preparing: boolean;
  sheet: ScannerSheet | null;
  /** The record or page that the sheet is about, which stays while other cards are shown. */
  sheetKey: string | null;
  batch: { done: number; total: number } | null;
  sight: Sight | null;
}

export interface Scanner extends StoreApi<ScannerState> {
  /** Scans pictures that the user chose or took. Only a single one may stop to ask. */
  scan(sources: (() => Promise<Bitmap>)[], from?: 'camera'): Promise<void>;
  /** Looks through the camera once, and in hands-free sends a steady, sharp, new card. */
  look(camera: CameraHandle): Promise<void>;
  /** Switches to Page mode, and sends the shown card's photo again as a page if it is still at hand. */
  rescanAsPage(): void;
  addFound(choice: Choice): void;
  show(key: string | null): void;
  open(sheet: ScannerSheet | null): void;
  setMode(mode: Mode): void;
}

/** The last card's price must not pass for the next one's, nor take its condition. */
export const shownKeyOf = ({ preparing, shownKey }: ScannerState): string | null =>
  preparing ? null : shownKey;

const printingOf = (reply: ScanReply | null): string | undefined =>
  reply && verdictOf(reply.candidates) !== 'unrecognized'
    ? reply.candidates[0]?.card.printingId
    : undefined;

/** The Scan screen's own state. The cards themselves are in `features/scanned`. */
export function createScanner(destinationNow: () => Destination): Scanner {
  const store = createStore<ScannerState>(() => ({
    mode: 'card',
    shownKey: null,
    preparing: false,
    sheet: null,
    sheetKey: null,
    batch: null,
    sight: null,
  }));
  const { getState: get, setState: set } = store;
  // It outlives hands-free, so that switching off and on does not count a card again.
  const gate = new Gate();
  let inView: { stretch: number; printingId: string } | undefined;
  let unanswered = 0;
  let lastCardAt = 0;
  /** A shutter press that was shown as not recognized, and needs no second look in the list. */
  let missKey: string | null = null;
  let lastAnsweredKey: string | null = null;
  /** All of a picture that turned out to show several cards. */
  let wholePage: { key: string; photo: Promise<Photo> } | undefined;

  let pressedAt = -Infinity;
  let preparingTimer: ReturnType<typeof setTimeout> | undefined;

  /** It shows from the next task on. By then a browser has sent its photo, with no render in the way. */
  function setPreparing(preparing: boolean): void {
    clearTimeout(preparingTimer);
    if (preparing) preparingTimer = setTimeout(() => set({ preparing }));
    else set({ preparing });
  }

  function show(key: string | null): void {
    if (missKey && missKey !== key && scannedOf(missKey)?.status === 'unrecognized')
      removeScanned([missKey]);
    if (wholePage && wholePage.key !== key) {
      wholePage.photo.then(discardPhoto, showError);
      wholePage = undefined;
    }
    set({ shownKey: key });
  }

  function open(sheet: ScannerSheet | null): void {
    lastCardAt = Date.now();
    set({ sheet, sheetKey: get().shownKey });
  }

  function askAbout(key: string): void {
    const record = scannedOf(key);
    if (!record || get().shownKey !== key || get().sheet || get().preparing) return;
    if (record.status === 'unrecognized') missKey = key;
    if (get().mode !== 'card') return;
    if (record.status === 'doubtful') open('record');
    else if (record.chosen && lacksGrade(record.copy)) open('slab');
  }

  interface Sending {
    frame: Frame;
    taken?: Taken;
    /** Nobody pressed the shutter, so a frame without a new card leaves no record. */
    unattended?: boolean;
    /** Not one of a batch, so the user is waiting for this very answer. */
    alone?: boolean;
  }

  async function send(bitmap: Bitmap, { frame, taken, unattended, alone }: Sending): Promise<void> {
    const settings = settingsFor(destinationNow());
    const crop = unattended && taken && taken.tries > 1 ? WHOLE : cropOf(frame);
    // Behind another photo, the last answer is no longer of the last card.
    const repeatOf = unanswered === 0 && inView?.stretch === taken?.stretch ? inView : undefined;
    const handsFree = unattended ? { inView: repeatOf?.printingId } : undefined;
    unanswered++;
    try {
      const { release, isHeld, ...photo } = await prepareScan(bitmap, crop);
      try {
        const { key, answered } = addPhoto({ ...settings, ...photo, handsFree });
        show(key);
        setPreparing(false);
        const reply = await answered;
        const printingId = printingOf(reply);
        if (taken && printingId) inView = { stretch: taken.stretch, printingId };
        if (taken) taken.missed = reply !== null && !printingId;
        // Whoever deals cards without looking must notice one that was not counted.
        if (unattended && taken?.missed) buzz('warning');
        if (!scannedOf(key)) return get().shownKey === key ? show(lastAnsweredKey) : undefined;
        lastCardAt = Date.now();
        lastAnsweredKey = key;
        if (alone && reply?.severalCards && isHeld()) {
          // The offer is on screen already, and may be taken before the picture is ready.
          wholePage = { key, photo: bitmap.jpeg(PAGE_PHOTO_SIZE) };
          await wholePage.photo;
        }
        if (alone) askAbout(key);
        // On a slow link several wait in line, and each price should still be seen.
        else if (reply && !get().sheet) show(key);
      } finally {
        release();
      }
    } finally {
      unanswered--;
    }
  }

  async function sendPage(photo: Photo, opens: boolean): Promise<void> {
    const { key, answered } = addPhoto({ ...settingsFor(destinationNow()), photo, page: true });
    show(null);
    setPreparing(false);
    if (opens) set({ sheetKey: key, sheet: 'page' });
    await answered;
  }

  async function scan(sources: (() => Promise<Bitmap>)[], from?: 'camera'): Promise<void> {
    const { mode } = get();
    const [total, accountId] = [sources.length, openAccountId()];
    if (from === 'camera') pressedAt = Date.now();
    for (const [done, source] of sources.entries()) {
      // A long batch must not run on into the next account.
      if (openAccountId() !== accountId) break;
      setPreparing(done === 0);
      if (total > 1) set({ batch: { done, total } });
      try {
        const bitmap = await source();
        if (mode === 'page') await sendPage(await photoOf(bitmap, PAGE_PHOTO_SIZE), total === 1);
        else {
          const frame =
            (from && gate.steadyFrame(Date.now())) ?? readFrame(await bitmap.pixels(FRAME_SIDE));
          const taken = from === 'camera' ? gate.take(frame, Date.now()) : undefined;
          await send(bitmap, { frame, taken, alone: total === 1 });
        }
      } catch (error) {
        setPreparing(false);
        showError(error);
      }
    }
    if (total > 1) set({ batch: null });
  }

  async function look(camera: CameraHandle): Promise<void> {
    if (Date.now() - pressedAt < ANSWER_MS) return;
    let still = camera.frame ? undefined : await camera.still();
    try {
      const pixels = camera.frame?.(FRAME_SIDE) ?? (await still?.pixels(FRAME_SIDE));
      if (!pixels) return;
      const frame = readFrame(pixels);
      const verdict = gate.judge(frame, Date.now());
      const { mode, sheet, preparing } = get();
      set({ sight: { corners: outlineOf(frame), aspect: pixels.width / pixels.height, verdict } });
      if (mode !== 'hands-free' || sheet || preparing) return;
      if (verdict === 'take') {
        const taken = gate.take(frame, Date.now());
        const bitmap = still ?? (await camera.still());
        still = undefined;
        send(bitmap, { frame, taken, unattended: true }).catch(stop);
      } else if (Date.now() - lastCardAt > IDLE_MS) {
        set({ mode: 'card' });
        showToast('Hands-free is off: no new card for five minutes.');
      }
    } finally {
      still?.release();
    }
  }

  function stop(error: unknown): void {
    set({ mode: 'card' });
    showError(error);
  }

  return {
    ...store,
    scan,
    look,
    show,
    open,
    setMode(mode) {
      lastCardAt = Date.now();
      set({ mode });
    },
    rescanAsPage() {
      const page = wholePage;
      wholePage = undefined;
      set({ mode: 'page' });
      // The page will count this card too.
      const { shownKey } = get();
      if (shownKey) removeScanned([shownKey], { everywhere: true });
      page?.photo.then((photo) => sendPage(photo, true)).catch(showError);
    },
    addFound(choice) {
      const { destination, condition } = settingsFor(destinationNow());
      show(addCard(choice, destination, { condition }));
    },
  };
}
