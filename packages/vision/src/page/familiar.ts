import type { Layers } from '../image/layers';
import { cornersOf, isNear, type Pose } from '../image/pose';
import type { IndexReader } from '../index/reader';
import { nameKey } from '../index/store';
import { align } from '../match/align';
import { COARSE, MEDIUM, Template } from '../match/template';
import type { SearchScope } from '../types';

export interface Familiar {
  pose: Pose;
  /** How many pictures have the card's name. Each is compared with it. */
  namesakes: number;
}

/** The card near `pose`, if it is very like a catalog picture that way up. */
export type FindFamiliar = (photo: Layers, pose: Pose) => Familiar | null;

const WORTH_ALIGNING = 0.45;
/** Similarity plus fit. A text box can reach 0.55 in either, but not in both. */
const FAMILIAR = 1.18;
const FARTHEST_MOVE = 0.12;
const MANY_NAMESAKES = 20;

/** A quick look in the index, which tells a card from half of one but does not name it. */
export function familiarIn(index: IndexReader, scope: SearchScope): FindFamiliar {
  return (photo, rough) => {
    if (!index.projection) return null;
    const signature = index.projection.sign(photo, rough);
    const [hit] = index.table.search(signature, scope, 1);
    const picture = hit?.similarity >= WORTH_ALIGNING ? index.picture(hit.id) : null;
    if (!picture) return null;
    const near = align(new Template(COARSE, picture.thumbnail), photo, rough, 3).pose;
    const { pose, fit } = align(new Template(MEDIUM, picture.thumbnail), photo, near, 4);
    const stayed = isNear(cornersOf(rough), cornersOf(pose), FARTHEST_MOVE);
    if (!stayed || hit.similarity + fit < FAMILIAR) return null;
    const name = nameKey(picture.reference.name);
    return {
      pose,
      namesakes: index.table.namesakes(name, signature, scope, MANY_NAMESAKES).length,
    };
  };
}
