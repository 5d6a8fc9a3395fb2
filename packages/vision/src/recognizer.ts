import { decodePhoto } from './decode';
import { workingLayersOf } from './image/layers';
import { cornersOf } from './image/pose';
import { IndexReader } from './index/reader';
import { asPrinted } from './index/thumbnail';
import { confidenceCeiling, LONE_PRINTING, PICKER } from './match/confidence';
import { diagnose } from './match/diagnose';
import { Search } from './match/search';
import { Outlines } from './outline/outlines';
import { rankTwins } from './twins/rank';
import type { PictureLoader, Recognition, SearchScope } from './types';

const MOST_MATCHES = 5;

/** Names the card in a photo. Use one for each thread; any number may share an index folder. */
export class Recognizer {
  private constructor(
    private readonly index: IndexReader,
    private readonly loadPicture: PictureLoader,
  ) {}

  static async open(dir: string, loadPicture: PictureLoader): Promise<Recognizer> {
    const recognizer = new Recognizer(new IndexReader(dir), loadPicture);
    await recognizer.refresh();
    return recognizer;
  }

  /** Picks up what the index's writer has committed. */
  async refresh(): Promise<void> {
    this.index.refresh();
  }

  async recognize(bytes: Uint8Array, scope: SearchScope): Promise<Recognition> {
    const image = await decodePhoto(bytes);
    const photo = workingLayersOf(image);
    const outlines = new Outlines(photo);
    const finding = this.index.projection && new Search(this.index, scope, photo).run(outlines);
    if (!finding || finding.evidence.chance < PICKER) {
      return {
        matches: [],
        twinCount: 0,
        corners: null,
        failure: diagnose(photo, outlines.thorough[0]),
      };
    }
    const group = [finding.picture.reference, ...finding.family.twins];
    const { loadPicture } = this;
    const ranked =
      group.length === 1
        ? [{ id: group[0].id, probability: LONE_PRINTING }]
        : await rankTwins({ image, photo, pose: finding.pose, twins: group, loadPicture });
    const printing = this.index.picture(ranked[0].id) ?? finding.picture;
    const ceiling = confidenceCeiling(photo, outlines, finding, printing);
    const share = Math.min(finding.evidence.chance, ceiling / ranked[0].probability);
    const matches = ranked.slice(0, MOST_MATCHES).map(({ id, probability }, place) => ({
      id,
      // The artwork is known, so the picker opens however many twins share the chance.
      confidence: Math.max(share * probability, place === 0 ? PICKER : 0),
    }));
    return {
      matches,
      twinCount: group.length,
      corners: cornersOf(asPrinted(finding.pose, finding.picture.thumbnail)),
      failure: null,
    };
  }
}
