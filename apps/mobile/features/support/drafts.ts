import { randomUUID } from 'expo-crypto';
import { showError } from '@/components/ui';
import { discardPhoto, pickPhoto } from '@/lib/photo';
import { createAccountStore } from '@/lib/session/account-store';
import { useSession } from '@/lib/session/session';
import { deletePhotos, storePhoto } from '@/lib/storage/photos';
import type { Complaint, ReportPart } from './report';

export interface Draft {
  subject: string;
  text: string;
  /** Names of stored photos. */
  pictures: string[];
  leftOut: ReportPart[];
  complaint?: Complaint;
}

export const BLANK: Draft = { subject: '', text: '', pictures: [], leftOut: [] };
export const NEW_TICKET = '/support/new';
export const threadPath = (id: string): string => `/support/${id}`;

/** Each draft is kept under the address of the screen that edits it. */
export const useDrafts = createAccountStore<{ drafts: Record<string, Draft | undefined> }>(
  { name: 'support-drafts', version: 1 },
  () => ({ drafts: {} }),
);

export function saveDraft(path: string, draft: Draft | null): void {
  const { [path]: _, ...others } = useDrafts.getState().drafts;
  useDrafts.setState({ drafts: draft ? { ...others, [path]: draft } : others });
}

export function forgetPictures(names: string[]): void {
  deletePhotos(names).catch(showError);
}

export interface DraftEditor {
  draft: Draft;
  /** The user has changed it, so it is on the device. */
  saved: boolean;
  change: (changes: Partial<Draft>) => void;
  addPicture: () => void;
  removePicture: (name: string) => void;
}

export function useDraft(path: string, start = BLANK): DraftEditor {
  const saved = useDrafts(({ drafts }) => drafts[path]);
  const latest = (): Draft => useDrafts.getState().drafts[path] ?? start;

  function change(changes: Partial<Draft>): void {
    const draft = { ...latest(), ...changes };
    saveDraft(path, JSON.stringify(draft) === JSON.stringify(start) ? null : draft);
  }

  async function pick(): Promise<void> {
    const photo = await pickPhoto();
    if (!photo) return;
    const name = `${useSession.getState().user?.id}-${randomUUID()}.jpg`;
    await storePhoto(name, photo);
    discardPhoto(photo);
    change({ pictures: [...latest().pictures, name] });
  }

  return {
    draft: saved ?? start,
    saved: saved !== undefined,
    change,
    addPicture: () => void pick().catch(showError),
    removePicture(name) {
      change({ pictures: latest().pictures.filter((other) => other !== name) });
      forgetPictures([name]);
    },
  };
}
