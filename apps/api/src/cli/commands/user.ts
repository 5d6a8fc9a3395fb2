import { emailSchema, type Role, type Tier } from '@tcscan/contracts/account';
import type { CommandContext } from '.';
import { parseOrRefuse } from '../../plugins/read-request';

export interface UserOptions {
  email: string;
  tier?: Tier;
  role?: Role;
  printToken?: boolean;
}

export async function userCommand(
  { email, tier, role, printToken }: UserOptions,
  { services: { users, sessions }, terminal }: CommandContext,
): Promise<boolean> {
  const { id } = await users.findOrCreate(parseOrRefuse(emailSchema, email));
  const user = await users.grant(id, { tier, role });
  terminal[printToken ? 'note' : 'print'](`${user.email}: tier ${user.tier}, role ${user.role}`);
  if (printToken) terminal.print((await sessions.open(id)).token);
  return true;
}
