import { createHmac } from 'node:crypto';

/** Stands for a text that must not be stored or forged. `purpose` keeps each use apart. */
export function keyedHash(secret: string, purpose: string, text: string): string {
  return createHmac('sha256', secret).update(`${purpose} ${text}`).digest('base64url');
}
