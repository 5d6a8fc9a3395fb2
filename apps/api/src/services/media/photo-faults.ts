import type { ErrorCode } from '@tcscan/contracts/errors';
import { MAX_PHOTO_BYTES } from '@tcscan/contracts/media';
import type { PhotoFault, UnreadablePhoto } from '@tcscan/vision/decode';
import { Refusal } from '../../errors';

const CODES: Record<PhotoFault, ErrorCode> = {
  empty: 'invalid',
  damaged: 'invalid',
  'not-an-image': 'unsupported_media',
  heic: 'unsupported_media',
  'too-many-pixels': 'too_large',
};

export const photoTooLarge = (): Refusal =>
  new Refusal('too_large', `The photo is larger than ${MAX_PHOTO_BYTES / 2 ** 20} MB.`);

export function photoBytes(photo: Blob): Promise<Uint8Array> {
  if (photo.size > MAX_PHOTO_BYTES) throw photoTooLarge();
  return photo.bytes();
}

/** Matches by name, because an error that comes from a worker has lost its class. */
export function refuseUnreadable(error: Error): never {
  if (error.name !== 'UnreadablePhoto') throw error;
  throw new Refusal(CODES[(error as UnreadablePhoto).fault], error.message);
}
