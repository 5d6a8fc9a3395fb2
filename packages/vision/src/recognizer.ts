import { decodePhoto } from './decode';
import { layersOf } from './image/layers';
import { cornersOf } from './image/pose';
import { IndexReader } from './index/reader';
import { Search } from './match/search';
import { brightnessEdges } from './outline/edges';
import { findOutlines } from './outline/quads';
import type { PictureLoader, Recognition, SearchScope } from './types';

const WORKING_SIDE = 640;
const MOST_OUTLINES = 14;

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
    const photo = layersOf(await decodePhoto(bytes, WORKING_SIDE));
    const outlines = findOutlines(brightnessEdges(photo), MOST_OUTLINES);
    const finding = this.index.projection && new Search(this.index, scope, photo).run(outlines);
    (globalThis as any).FINDING = finding;
    if (!finding || finding.chance < 0.5) {
      return { matches: [], twinCount: 0, corners: null, failure: 'unknown-card' };
    }
    const group = [finding.picture, ...finding.family.twins];
    const matches = group.slice(0, 5).map(({ reference }, place) => ({
      id: reference.id,
      confidence: group.length === 1 ? finding.chance * 0.98 : place ? 0.6 / group.length : 0.4,
    }));
    return { matches, twinCount: group.length, corners: cornersOf(finding.pose), failure: null };
  }
}
