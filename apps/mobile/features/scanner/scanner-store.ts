import type { Card, PricedCard } from '@tcscan/contracts/cards';
import { ApiError } from '@tcscan/contracts/client';
import type { Game } from '@tcscan/contracts/games';
import { verdictOf, type ScanReply } from '@tcscan/contracts/scan';
import { createStore, type StoreApi } from 'zustand';
import type { Photo } from '@/lib/photo';
import {
  revisionTo,
  type Choice,
  type Revision,
  type ScannedCard,
} from '@/features/cards/scanned-card';

export interface Shot {
  /** The request's Idempotency-Key, so that a retry makes one record. */
  key: string;
  photo: Photo;
  game?: Game;
  handsFree?: { inView?: string };
}

/** What came of one photo, or of a search without one. */
export interface Outcome {
  key: string;
  /** Later photos have higher numbers. */
  order: number;
  shot?: Shot;
  reply?: ScanReply;
  error?: unknown;
  scanned?: ScannedCard;
}

export interface ScannerState {
  shown: Outcome | null;
  /** The orders of the photos on their way, not counting hands-free frames. */
  sending: number[];
  /** Failed or doubtful scans that a newer one pushed aside. They would otherwise go uncounted. */
  waiting: Outcome[];
  chooser: 'candidates' | 'search' | null;
  /** Resolves with the reply, or with null when the request failed. */
  send(shot: Shot): Promise<ScanReply | null>;
  retry(): void;
  choose(choice: Choice): void;
  revise(revision: Revision): void;
  /** Takes in an edit that was made, and reported, elsewhere. */
  mirror(scanned: ScannedCard): void;
  reviewWaiting(): void;
  dismiss(): void;
  openChooser(chooser: ScannerState['chooser']): void;
}

export type Scanner = StoreApi<ScannerState>;

export interface ScannerPorts {
  identify(shot: Shot): Promise<ScanReply>;
  variantsOf(card: Card): Promise<PricedCard[]>;
  newKey(): string;
  /** A card was settled on, or changed. `before` is what the server's history holds. */
  report(scanned: ScannedCard, before: string | undefined): void;
  release(photo: Photo): void;
}

export const canRetry = ({ error }: Outcome): boolean =>
  error instanceof ApiError && error.transient;

export const isDoubtful = ({ reply, scanned }: Outcome): boolean =>
  !scanned && verdictOf(reply?.candidates ?? []) === 'picker';

export function createScanner(ports: ScannerPorts): Scanner {
  let lastOrder = 0;
  let newestShown = 0;

  return createStore<ScannerState>((set, get) => {
    function setAside(outcome: Outcome, unfinished: boolean): void {
      if (unfinished) set({ waiting: [...get().waiting, outcome] });
      else if (outcome.shot) ports.release(outcome.shot.photo);
    }

    function show(outcome: Outcome): void {
      if (outcome.order < newestShown)
        return setAside(outcome, canRetry(outcome) || isDoubtful(outcome));
      const { shown, chooser } = get();
      // Closing the picker and scanning on is a decision; having it snatched away is not.
      if (shown) setAside(shown, canRetry(shown) || (isDoubtful(shown) && chooser !== null));
      newestShown = outcome.order;
      set({ shown: outcome, chooser: isDoubtful(outcome) ? 'candidates' : null });
    }

    function receive(outcome: Outcome, reply: ScanReply): void {
      const [top] = reply.candidates;
      if (!reply.scanId) return setAside(outcome, false);
      if (!top || verdictOf(reply.candidates) !== 'direct') return show({ ...outcome, reply });
      const scanned: ScannedCard = {
        key: outcome.key,
        scanId: reply.scanId,
        condition: 'NM',
        ...revisionTo(top),
      };
      ports.report(scanned, top.card.id);
      show({ ...outcome, reply, scanned });
    }

    async function send(shot: Shot, order: number, visibly: boolean): Promise<ScanReply | null> {
      const outcome = { key: shot.key, order, shot };
      if (visibly) set({ sending: [...get().sending, order] });
      const reply = await ports.identify(shot).catch((error: unknown) => {
        show({ ...outcome, error });
        return null;
      });
      if (reply) receive(outcome, reply);
      if (visibly) set({ sending: get().sending.filter((other) => other !== order) });
      return reply;
    }

    function settle(outcome: Outcome, scanned: ScannedCard): void {
      set({ shown: { ...outcome, scanned }, chooser: null });
      ports.report(scanned, outcome.scanned?.chosen.card.id);
    }

    return {
      shown: null,
      sending: [],
      waiting: [],
      chooser: null,
      send: (shot) => send(shot, ++lastOrder, !shot.handsFree),
      retry() {
        const { shown, waiting } = get();
        if (!shown || !canRetry(shown)) return;
        set({ shown: null, waiting: waiting.filter((outcome) => !canRetry(outcome)) });
        // One at a time: the connection has just failed, and each has its own 20 seconds.
        void (async () => {
          for (const { shot, order } of [shown, ...waiting.filter(canRetry)])
            if (shot) await send(shot, order, true);
        })();
      },
      choose(choice) {
        if (!get().shown || get().shown?.error) show({ key: ports.newKey(), order: ++lastOrder });
        const { shown } = get();
        if (!shown) return;
        const condition = shown.scanned?.condition ?? 'NM';
        settle(shown, {
          key: shown.key,
          scanId: shown.reply?.scanId ?? null,
          condition,
          ...revisionTo(choice),
        });
        if (choice.otherVariants) return;
        // The choice stands without its variants, should they fail to load.
        ports.variantsOf(choice.card).then(
          (variants) => {
            if (get().shown?.scanned?.chosen.card.id === choice.card.id) get().revise({ variants });
          },
          () => undefined,
        );
      },
      revise(revision) {
        const { shown } = get();
        if (shown?.scanned) settle(shown, { ...shown.scanned, ...revision });
      },
      mirror(scanned) {
        const { shown } = get();
        if (shown?.key === scanned.key) set({ shown: { ...shown, scanned } });
      },
      reviewWaiting() {
        const [next, ...waiting] = get().waiting;
        set({ waiting });
        if (next) show({ ...next, order: ++lastOrder });
      },
      dismiss() {
        const { shown } = get();
        set({ shown: null, chooser: null });
        if (shown) setAside(shown, false);
      },
      openChooser: (chooser) => set({ chooser }),
    };
  });
}
