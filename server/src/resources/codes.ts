import { randomInt } from 'node:crypto';
import { CODE_ALPHABET, CODE_LENGTH } from '@potty/core/code';
import type { Queries } from '../database/tables';
import type { FamilyChange } from './family-change';

export async function unusedCode(trx: Queries): Promise<string> {
  for (;;) {
    const code = Array.from({ length: CODE_LENGTH }, () => CODE_ALPHABET[randomInt(CODE_ALPHABET.length)]).join('');
    if (!(await trx.selectFrom('families').select('id').where('code', '=', code).executeTakeFirst())) return code;
  }
}

export async function regenerateCode(change: FamilyChange): Promise<string> {
  const code = await unusedCode(change.trx);
  await change.trx.updateTable('families').set({ code }).where('id', '=', change.family.id).execute();
  change.stamp();
  return code;
}
