import { randomBytes } from 'node:crypto';
import { eq } from 'drizzle-orm';
import type { Database } from '../db/database';
import { sharedValues } from '../db/schema';
import { found } from '../errors';

export async function readSharedValue(db: Database, name: string): Promise<string | undefined> {
  const [row] = await db.select().from(sharedValues).where(eq(sharedValues.name, name));
  return row?.value;
}

export async function writeSharedValue(db: Database, name: string, value: string): Promise<void> {
  await db
    .insert(sharedValues)
    .values({ name, value })
    .onConflictDoUpdate({ target: sharedValues.name, set: { value } });
}

/** Made on first start and kept in the database, so all instances sign alike and none is shipped. */
export async function loadSecret(db: Database): Promise<string> {
  const value = randomBytes(32).toString('base64url');
  await db.insert(sharedValues).values({ name: 'secret', value }).onConflictDoNothing();
  return found(await readSharedValue(db, 'secret'), 'secret');
}
