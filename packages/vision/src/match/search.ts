import type { Layers } from '../image/layers';
import { type Pose, poseGap } from '../image/pose';
import type { IndexReader, Picture } from '../index/reader';
import type { Hit } from '../index/signature-table';
import type { Outline } from '../outline/quads';
import type { SearchScope } from '../types';
import { artworkChance, type Evidence, weighEvidence } from './evidence';
import { type Family, findFamily } from './family';
import { guessPoses } from './guesses';
import { Likeness } from './likeness';

export interface Finding {
  picture: Picture;
  pose: Pose;
  family: Family;
  evidence: Evidence;
  /** The chance that the photo shows this artwork. */
  chance: number;
}

interface Lead extends Hit {
  pose: Pose;
}

const CERTAIN = 0.97;
const HITS_PER_GUESS = 3;
const LEADS_PER_ROUND = [2, 4, 8, 6, 6];
/** Fits below these are not worth the next, dearer step. */
const FITS_A_FRAME = 0.25;
const FITS_CLOSELY = 0.35;
const WORTH_WEIGHING = 0.1;
const SAME_PLACE = 0.015;

/** One photo's search: guess where the card is, look the guess up, align, weigh the evidence. */
export class Search {
  best: Finding | null = null;
  private readonly tried = new Map<number, Pose[]>();
  private readonly lookedUp: Pose[] = [];

  constructor(
    private readonly index: IndexReader,
    private readonly scope: SearchScope,
    private readonly photo: Layers,
  ) {}

  run(outlines: Outline[]): Finding | null {
    let round = 0;
    for (const poses of guessPoses(this.photo, outlines)) {
      const leads = poses.flatMap((pose) => this.lookUp(pose));
      for (let left = LEADS_PER_ROUND[round++]; left > 0 && leads.length > 0;) {
        const lead = leads.sort((a, b) => a.similarity - b.similarity).pop()!;
        if (this.wasTried(lead, 0.04)) continue;
        left--;
        leads.push(...this.follow(lead));
        if (this.best && this.best.chance >= CERTAIN) return this.best;
      }
    }
    return this.best;
  }

  private lookUp(pose: Pose): Lead[] {
    if (this.lookedUp.some((other) => poseGap(pose, other) < SAME_PLACE)) return [];
    this.lookedUp.push(pose);
    const signature = this.index.projection!.sign(this.photo, pose);
    return this.index.table
      .search(signature, this.scope, HITS_PER_GUESS)
      .map((hit) => ({ ...hit, pose }));
  }

  private wasTried({ id, pose }: Lead, within: number): boolean {
    const earlier = this.tried.get(id) ?? [];
    if (earlier.some((other) => poseGap(pose, other) < within)) return true;
    this.tried.set(id, [...earlier, pose]);
    return false;
  }

  /** Even a wrong card with the right frame corrects the outline, which gives better leads. */
  private follow(lead: Lead): Lead[] {
    const picture = this.index.picture(lead.id);
    if (!picture) return [];
    const likeness = new Likeness(picture.thumbnail);
    const { pose, fit } = likeness.approach(this.photo, lead.pose);
    if (!(fit >= FITS_A_FRAME)) return [];
    this.tried.get(lead.id)!.push(pose);
    if (fit >= FITS_CLOSELY) this.weigh(picture, likeness, likeness.settle(this.photo, pose).pose);
    return this.best && this.best.chance >= CERTAIN ? [] : this.lookUp(pose);
  }

  private weigh(picture: Picture, likeness: Likeness, pose: Pose): void {
    if (!(artworkChance(weighEvidence(likeness, this.photo, pose)) >= WORTH_WEIGHING)) return;
    const family = findFamily(this.index, this.scope, picture, likeness);
    const evidence = weighEvidence(likeness, this.photo, pose, family.distinction);
    const chance = artworkChance(evidence);
    if (chance > (this.best?.chance ?? 0)) this.best = { picture, pose, family, evidence, chance };
  }
}
