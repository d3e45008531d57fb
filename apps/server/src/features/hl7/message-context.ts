import type { Readable } from 'node:stream';
import type { RequestedRestrictions } from '@portal/contract/record-restrictions';
import type { ImportContext } from '../../imports/import-context.ts';
import type { ErrorDetail } from './hl7-error.ts';
import type { MessageIdentity } from './parsing/message.ts';

/** Each message has its own transaction. */
export interface MessageContext extends ImportContext, MessageIdentity {
  restrictions: RequestedRestrictions;
  openFile: (fileKey: string) => Promise<Readable>;
  /** Collects the warnings for the ACK. */
  warnings: ErrorDetail[];
}

export type MessageOutcome = 'applied' | 'repeated' | 'outdated' | 'unused';

/** Returns the outcome of a message that has several records. */
export function combineOutcomes(outcomes: MessageOutcome[]): MessageOutcome {
  return outcomes.includes('applied') ? 'applied' : (outcomes[0] ?? 'unused');
}
