/** The bodies and replies of the calls about who has access: hub tickets, recovery links and the creator's role. */
import * as z from 'zod';
import { id, instant } from './api';
import { findRecoverySecret } from './recovery-link';

export const ticketReply = z.object({ ticket: z.string() });

export const recoveryLinkField = z
  .string({ error: 'Paste your recovery link' })
  .max(2000, { error: 'That is too long to be a recovery link', abort: true })
  .regex(/\S/, { error: 'Paste your recovery link', abort: true })
  .overwrite((text) => findRecoverySecret(text) ?? '')
  .min(1, 'That is not a whole recovery link. Copy all of it, and paste only one');

export const recoverBody = z.object({ secret: recoveryLinkField });
export const recoveryLinkReply = z.object({ secret: z.string() });
export const creatorBody = z.object({ memberId: id });
export const leaveQuery = z.object({ unlessLast: z.stringbool().default(false) });

export const phonesReply = z.object({
  /** One for each present member. `lastHeardAt` is null for a phone that has not called since the server was upgraded. */
  phones: z.array(z.object({ memberId: z.string(), lastHeardAt: instant.nullable() })),
  /** These two are about the caller. */
  hasRecoveryLink: z.boolean(),
  canTakeRole: z.boolean(),
  serverTime: instant,
});

export type PhonesReply = z.output<typeof phonesReply>;
