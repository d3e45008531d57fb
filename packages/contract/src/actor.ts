import { z } from 'zod';
import { idSchema } from './fields.ts';

/** Who made a request or caused a change. `system` is a scheduled job. */
export const actorSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('account'), userId: idSchema }),
  z.object({ kind: z.literal('integration') }),
  z.object({ kind: z.literal('staff'), staffId: idSchema }),
  z.object({ kind: z.literal('clinician'), doctorId: idSchema }),
  z.object({ kind: z.literal('relative'), profileId: idSchema }),
  z.object({ kind: z.literal('system') }),
]);
export type Actor = z.infer<typeof actorSchema>;

export const SYSTEM_ACTOR: Actor = { kind: 'system' };
