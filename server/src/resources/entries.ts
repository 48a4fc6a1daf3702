import { batchBody, entryUpload, type batchReply } from '@potty/core/api';
import { SENT_AT_TOLERANCE } from '@potty/core/clocks';
import { MAX_BODY_BYTES } from '@potty/core/limits';
import type { FastifyInstance } from 'fastify';
import * as z from 'zod';
import type { Context } from '../context';
import { ApiError, describeProblem, parse } from '../http/errors';
import { mapInSteps } from '../http/in-steps';
import { serverStamp } from '../http/replies';
import { EntryBatch, refused, type EntryResult } from './entry-batch';
import { changeFamily } from './family-change';

/** Whatever a malformed entry calls itself, so that its sender can tell which one was refused. */
const named = z.object({ id: z.string().max(100) });

export function entryRoutes(app: FastifyInstance, context: Context): void {
  app.post(
    '/entries/batch',
    { bodyLimit: MAX_BODY_BYTES },
    async ({ body, caller }): Promise<z.input<typeof batchReply>> => {
      const { entries, sentAt = context.now() } = parse(batchBody, body);
      if (Math.abs(sentAt - context.now()) > SENT_AT_TOLERANCE) {
        throw new ApiError(409, 'wrong_clock', "This device's clock and the server's differ");
      }
      const checked = await mapInSteps(entries, (entry) => entryUpload.safeParse(entry));

      return changeFamily(context, caller, async (change) => {
        const batch = new EntryBatch(
          change,
          caller.memberId,
          context.identity.signer,
          context.phoneClocks.lagBehind(caller),
        );
        await batch.load(checked.flatMap(({ data }) => data ?? []));
        const results: EntryResult[] = [];
        for (const [index, { data, error }] of checked.entries()) {
          if (data) results.push(await batch.apply(data));
          else
            results.push(refused(named.safeParse(entries[index]).data?.id ?? null, 'invalid', describeProblem(error)));
        }
        await batch.save();
        return { results, ...serverStamp(context, change.family) };
      });
    },
  );
}
