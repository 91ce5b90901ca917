import { LRUCache } from "lru-cache";
import type { Adapter, AdapterPayload } from "oidc-provider";

const MAX_PAYLOAD_COUNT = 1000;

/** Stores one of oidc-provider's models. A restart loses only the logins in progress. */
export class MemoryAdapter implements Adapter {
  private readonly payloadsById = new LRUCache<string, AdapterPayload>({ max: MAX_PAYLOAD_COUNT });

  upsert(id: string, payload: AdapterPayload, expiresInSeconds: number): Promise<void> {
    this.payloadsById.set(id, payload, { ttl: expiresInSeconds * 1000 });
    return Promise.resolve();
  }

  find(id: string): Promise<AdapterPayload | undefined> {
    return Promise.resolve(this.payloadsById.get(id));
  }

  findByUid(uid: string): Promise<AdapterPayload | undefined> {
    return Promise.resolve(this.payloadsById.find((payload) => payload.uid === uid));
  }

  findByUserCode(userCode: string): Promise<AdapterPayload | undefined> {
    return Promise.resolve(this.payloadsById.find((payload) => payload.userCode === userCode));
  }

  async consume(id: string): Promise<void> {
    const payload = await this.find(id);
    if (payload) payload.consumed = true;
  }

  destroy(id: string): Promise<void> {
    this.payloadsById.delete(id);
    return Promise.resolve();
  }

  async revokeByGrantId(grantId: string): Promise<void> {
    for (const [id, payload] of [...this.payloadsById]) {
      if (payload.grantId === grantId) await this.destroy(id);
    }
  }
}
