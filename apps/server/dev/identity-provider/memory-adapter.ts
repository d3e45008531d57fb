import { SECOND_MS } from '@portal/contract/durations';
import type { Adapter, AdapterPayload } from 'oidc-provider';

/** Stores one model of the provider. The library's own memory adapter prints a warning. */
export function createMemoryAdapter(): Adapter {
  const payloads = new Map<string, AdapterPayload>();

  return {
    upsert: async (id, payload) => void payloads.set(id, payload),
    find: async (id) => payloads.get(id),
    findByUid: async (uid) => payloads.values().find((payload) => payload.uid === uid),
    findByUserCode: async (code) => payloads.values().find((payload) => payload.userCode === code),
    consume: async (id) =>
      void payloads.set(id, { ...payloads.get(id), consumed: Math.floor(Date.now() / SECOND_MS) }),
    destroy: async (id) => void payloads.delete(id),
    revokeByGrantId: async (grantId) => {
      for (const [id, payload] of payloads) if (payload.grantId === grantId) payloads.delete(id);
    },
  };
}
