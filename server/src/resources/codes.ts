import { randomInt } from 'node:crypto';
import { CODE_ALPHABET, CODE_LENGTH } from '@potty/core/code';
import type { Queries } from '../database/tables';
import type { FamilyChange } from './family-change';
import { retireSecrets } from './retired-secrets';

function randomCode(): string {
  return Array.from({ length: CODE_LENGTH }, () => CODE_ALPHABET[randomInt(CODE_ALPHABET.length)]).join('');
}

export async function unusedCode(trx: Queries, wanted = randomCode()): Promise<string> {
  const holder = await trx.selectFrom('families').select('id').where('code', '=', wanted).executeTakeFirst();
  return holder ? unusedCode(trx) : wanted;
}

export async function regenerateCode(change: FamilyChange, wanted?: string): Promise<string> {
  const { trx, family } = change;
  await retireSecrets(change, [family.code]);
  family.code = await unusedCode(trx, wanted);
  await trx.updateTable('families').set({ code: family.code }).where('id', '=', family.id).execute();
  change.stampRoster();
  return family.code;
}
