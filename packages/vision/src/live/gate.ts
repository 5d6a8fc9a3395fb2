import { boxPose, distance, type Pose, project, sizeOf } from '../image/pose';
import type { Frame } from './frame';
import { likenessNear, sameness, type Signature, signatureAt } from './signature';

/** Likenesses. Of other cards in real photos, about 1% reach `SAME`. */
const SAME = 0.8;
const STILL = 0.9;
/** Under this, the card that was taken is not in view, even partly covered. */
const ABSENT = 0.6;
/** How far a card may drift, in card heights, and still count as held steady. */
const DRIFT = 0.08;

/** A sharp card goes almost at once. A soft one first gives the lens time to focus. */
const SHARP = { from: 0.4, afterMs: 120 };
const SOFT = { from: 0.33, afterMs: 800 };
const GONE_AFTER_MS = 400;
const RETRY_AFTER_MS = 700;
const MOST_TRIES = 2;
/** Nobody moves a card at rest out of its crop, and stops it again, in less. */
const OUTLINE_HOLDS_MS = 200;

/** `taken` and `unknown`: the card in view was sent already, and was or was not recognized. */
export type Verdict = 'take' | 'empty' | 'dark' | 'moving' | 'blurred' | 'taken' | 'unknown';

interface Sighting {
  pose: Pose;
  signature: Signature;
  at: number;
}

/** A card that was sent, and is followed until it leaves. */
export interface Taken extends Sighting {
  tries: number;
  /** Set by the caller when the photo showed no known card, which earns the card another try. */
  missed: boolean;
  /** Shared by cards that replaced each other with no gap, and so may be one card in a new light. */
  stretch: number;
}

function sight({ card, layers }: Frame, at: number): Sighting {
  const pose = card ?? boxPose(0, 0, layers.width, layers.height);
  return { pose, signature: signatureAt(layers, pose), at };
}

function isStill({ pose, signature }: Sighting, frame: Frame, now: Sighting): boolean {
  if (sameness(signature, signatureAt(frame.layers, pose)) >= STILL) return true;
  const drift = distance(project(pose, 0.5, 0.5), project(now.pose, 0.5, 0.5)) / sizeOf(pose)[1];
  return drift < DRIFT && sameness(signature, now.signature) >= STILL;
}

/** Decides, frame by frame, when a steady, sharp and new card is in view. Times are milliseconds. */
export class Gate {
  /** The scene as it was when it last came to rest. */
  private rest: (Sighting & { hadCard: boolean }) | undefined;
  private taken: Taken | undefined;
  private absentSince: number | undefined;
  private stretch = 0;
  /** The last frame. `held` is the card that was taken, if it showed that. */
  private judged: { frame: Frame; at: number; still: boolean; held?: Taken } | undefined;

  judge(frame: Frame, at: number): Verdict {
    this.judged = undefined;
    if (frame.dark) return 'dark';
    const now = sight(frame, at);
    const hadCard = frame.card !== null;
    const still = this.rest !== undefined && isStill(this.rest, frame, now);
    // A card that covers part of the table leaves the whole scene much as it was.
    if (!this.rest || !still || (hadCard && !this.rest.hadCard)) this.rest = { ...now, hadCard };

    const held = this.follow(frame, at, still);
    this.judged = { frame, at, still, held };
    if (held && !(held.missed && held.tries < MOST_TRIES && at - held.at >= RETRY_AFTER_MS))
      return held.missed ? 'unknown' : 'taken';
    if (!hadCard) return 'empty';
    if (frame.sharpness < SOFT.from) return still ? 'blurred' : 'moving';
    const { afterMs } = frame.sharpness >= SHARP.from ? SHARP : SOFT;
    return at - this.rest.at >= afterMs ? 'take' : 'moving';
  }

  /** The last frame, if it showed a card at rest so lately that a photo taken `at` can be cut by it. */
  steadyFrame(at: number): Frame | undefined {
    const { judged } = this;
    const holds = judged?.still && judged.frame.card && at - judged.at <= OUTLINE_HOLDS_MS;
    return holds ? judged.frame : undefined;
  }

  /** Notes that the frame's card was sent, by hand or on a verdict of `take`. */
  take(frame: Frame, at: number): Taken {
    const held = this.judged?.frame === frame ? this.judged.held : this.follow(frame, at, false);
    const tries = (held?.tries ?? 0) + 1;
    this.absentSince = this.judged = undefined;
    return (this.taken = { ...sight(frame, at), tries, missed: false, stretch: this.stretch });
  }

  /** The card that was last sent, if this frame still shows it. */
  private follow(frame: Frame, at: number, still: boolean): Taken | undefined {
    const { taken } = this;
    if (!taken) return undefined;
    let best = 0;
    for (const pose of [frame.card ?? [], taken.pose].flat()) {
      const found = likenessNear(taken.signature, frame.layers, pose, SAME);
      if (found >= SAME) {
        taken.pose = pose;
        this.absentSince = undefined;
        return taken;
      }
      best = Math.max(best, found);
    }
    // A frame that is both shaken and blurred says nothing about what is in view.
    if (best >= ABSENT || !(still || frame.sharpness >= SHARP.from)) this.absentSince = undefined;
    else if (at - (this.absentSince ??= at) >= GONE_AFTER_MS) {
      this.taken = undefined;
      this.stretch++;
    }
    return undefined;
  }
}
