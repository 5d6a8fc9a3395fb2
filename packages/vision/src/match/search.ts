import type { Layers } from '../image/layers';
import {
  contains,
  cornersOf,
  distance,
  isNear,
  type Point,
  type Pose,
  project,
} from '../image/pose';
import type { IndexReader, Picture } from '../index/reader';
import type { Hit } from '../index/signature-table';
import { asPrinted } from '../index/thumbnail';
import type { Outlines } from '../outline/outlines';
import type { Corners, SearchScope } from '../types';
import { compare, type Comparison, type Evidence, hasSameFrame, weigh } from './evidence';
import { type Family, findFamily } from './family';
import { guessPoses, type Round } from './guesses';
import { Likeness } from './likeness';

export interface Finding {
  picture: Picture;
  pose: Pose;
  family: Family;
  comparison: Comparison;
  evidence: Evidence;
}

interface Lead extends Hit {
  pose: Pose;
}

const CERTAIN = 0.97;
const LIKELY = 0.5;
const HITS_PER_GUESS = 3;
const GIVEN_TRIES = 4;
/** Below these, a lead is not worth the next, dearer step. */
const FITS_A_FRAME = 0.22;
const WORTH_WEIGHING = 0.05;
/** Shares of the card's height. */
const SAME_GUESS = 0.025;
const SAME_LEAD = 0.04;
/** A long shot is looked up in this many pictures; one with its frame will lead to the card. */
const SCOUTED_PICTURES = 6000;

export function middleOf({ width, height }: Layers): Point {
  return [width / 2, height / 2];
}

/** Whether `pose` is another card than `found`, and nearer the middle of the photo. */
export function upstages(photo: Layers, pose: Pose, found: Pose): boolean {
  const [own, other] = [project(pose, 0.5, 0.5), project(found, 0.5, 0.5)];
  const middle = middleOf(photo);
  return (
    distance(own, middle) < distance(other, middle) &&
    !contains(found, middle) &&
    !contains(found, own) &&
    !contains(pose, other)
  );
}

/** One photo's search: guess where the card is, look the guess up, align, weigh the evidence. */
export class Search {
  /** Of the pictures tried, the one that fitted best. Even another card's shows the frame and game. */
  bestFrame: { pose: Pose; game: string; fit: number } | null = null;
  private best: Finding | null = null;
  private readonly tried = new Map<number, Corners[]>();
  private readonly lookedUp: Corners[] = [];
  private readonly relatives = new Map<number, Family>();

  constructor(
    private readonly index: IndexReader,
    private readonly scope: SearchScope,
    private readonly photo: Layers,
  ) {}

  /** `given` are the only poses to try. */
  run(outlines: Outlines, given?: Pose[]): Finding | null {
    const rounds: Iterable<Round> = given
      ? [{ poses: given, tries: GIVEN_TRIES }]
      : guessPoses(this.photo, outlines);
    for (const { poses, tries, longShots } of rounds) {
      const stride = longShots ? Math.ceil(this.index.table.size / SCOUTED_PICTURES) : 1;
      const leads = poses.flatMap((pose) => this.lookUp(pose, stride));
      for (let left = tries; left > 0 && leads.length > 0;) {
        const lead = leads.sort((a, b) => a.similarity - b.similarity).pop()!;
        if (!this.isOpen(lead.pose) || this.wasTried(lead)) continue;
        left--;
        leads.push(...this.follow(lead));
        if (this.isCertain() && contains(this.best!.pose, middleOf(this.photo))) return this.best;
      }
    }
    return this.best;
  }

  private isCertain(): boolean {
    const { best } = this;
    return best !== null && best.evidence.chance >= CERTAIN && hasSameFrame(best.comparison);
  }

  /** Once a card is certain, only a more central one is of interest. */
  private isOpen(pose: Pose): boolean {
    return !this.isCertain() || upstages(this.photo, pose, this.best!.pose);
  }

  private lookUp(pose: Pose, stride: number): Lead[] {
    if (!this.isOpen(pose)) return [];
    const corners = cornersOf(pose);
    if (this.lookedUp.some((other) => isNear(corners, other, SAME_GUESS))) return [];
    if (stride === 1) this.lookedUp.push(corners);
    const signature = this.index.projection!.sign(this.photo, pose);
    return this.index.table
      .search(signature, this.scope, HITS_PER_GUESS, stride)
      .map((hit) => ({ ...hit, pose }));
  }

  private wasTried({ id, pose }: Lead): boolean {
    return this.tried.get(id)?.some((other) => isNear(cornersOf(pose), other, SAME_LEAD)) ?? false;
  }

  /** Even a wrong card with the right frame corrects the outline, which gives better leads. */
  private follow(lead: Lead): Lead[] {
    const picture = this.index.picture(lead.id);
    if (!picture) return [];
    const likeness = new Likeness(picture.thumbnail);
    const { pose, fit } = likeness.approach(this.photo, lead.pose);
    const earlier = this.tried.get(lead.id) ?? [];
    this.tried.set(lead.id, [...earlier, cornersOf(lead.pose), cornersOf(pose)]);
    if (!(fit >= FITS_A_FRAME)) return [];
    const settled = likeness.settle(this.photo, pose).pose;
    if (fit > (this.bestFrame?.fit ?? 0)) {
      this.bestFrame = {
        pose: asPrinted(settled, picture.thumbnail),
        game: picture.reference.game,
        fit,
      };
    }
    this.examine(picture, likeness, settled);
    return this.lookUp(pose, 1);
  }

  private examine(picture: Picture, likeness: Likeness, pose: Pose): void {
    const comparison = compare(likeness, this.photo, pose);
    if (!(weigh(comparison).chance >= WORTH_WEIGHING)) return;
    const { id } = picture.reference;
    const family = this.relatives.get(id) ?? findFamily(this.index, this.scope, picture, likeness);
    this.relatives.set(id, family);
    const evidence = weigh(comparison, family.differences);
    const finding = { picture, pose, family, comparison, evidence };
    if (!this.best || this.beats(finding, this.best)) this.best = finding;
  }

  private beats(a: Finding, b: Finding): boolean {
    if (a.evidence.chance >= LIKELY && upstages(this.photo, a.pose, b.pose)) return true;
    if (b.evidence.chance >= LIKELY && upstages(this.photo, b.pose, a.pose)) return false;
    return a.evidence.chance > b.evidence.chance;
  }
}
