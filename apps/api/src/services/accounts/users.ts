import { randomInt } from 'node:crypto';
import type { Role, Settings, Tier, User } from '@tcscan/contracts/account';
import { eq } from 'drizzle-orm';
import { onlyRow } from '../../db/rows';
import { tickets, users } from '../../db/schema';
import { found, Refusal } from '../../errors';
import type { Platform } from '../../platform';
import { resumeSuspension } from './lasting-suspension';

export type UserRow = typeof users.$inferSelect;

/** Others see the display name, so it starts as nothing that hints at the e-mail address. */
const startingDisplayName = (): string => `Collector ${randomInt(1000, 10_000)}`;

export class Users {
  constructor(private readonly platform: Platform) {}

  present(row: UserRow): User {
    return {
      id: row.id,
      email: row.email,
      displayName: row.name,
      tier: (this.platform.demo && row.demoTier) || row.tier,
      role: row.role,
      freeGradesUsed: row.freeGradesUsed,
      currency: row.currency,
      defaultBuyPct: row.defaultBuyPct,
      createdAt: row.createdAt.toISOString(),
    };
  }

  findOrCreate(email: string): Promise<User> {
    const { db } = this.platform;
    return db.atomically(async () => {
      const rows = await db
        .insert(users)
        .values({ email, name: startingDisplayName() })
        .onConflictDoUpdate({ target: users.email, set: { email } })
        .returning();
      const user = this.present(onlyRow(rows));
      await resumeSuspension(this.platform, user);
      return user;
    });
  }

  updateSettings(userId: string, { displayName, ...rest }: Partial<Settings>): Promise<User> {
    return this.update(userId, { name: displayName, ...rest });
  }

  /** The operator's or an agent's word, which also ends a tier bought in a demo. */
  async grant(userId: string, { tier, role }: { tier?: Tier; role?: Role }): Promise<User> {
    if (role === 'user') {
      // A former agent's tickets go back to the unassigned ones.
      const theirs = eq(tickets.assigneeId, userId);
      await this.platform.db.update(tickets).set({ assigneeId: null }).where(theirs);
    }
    return this.update(userId, { tier, role, demoTier: tier && null });
  }

  /** Outside a demo, a client's word never changes a tier. */
  buyDemoTier(userId: string, demoTier: Tier): Promise<User> {
    if (!this.platform.demo)
      throw new Refusal('forbidden', 'A support agent sets your plan. Open a ticket to change it.');
    return this.update(userId, { demoTier });
  }

  async update(userId: string, changes: Partial<UserRow>): Promise<User> {
    const [row] = await this.platform.db
      .update(users)
      .set({ ...changes, updatedAt: new Date() })
      .where(eq(users.id, userId))
      .returning();
    return this.present(found(row, 'account'));
  }
}
