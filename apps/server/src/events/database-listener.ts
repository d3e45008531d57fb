import { SECOND_MS } from '@portal/contract/durations';
import pg from 'pg';
import { KEEP_ALIVE_DELAY_MS } from '../database/database.ts';
import type { Logger } from '../logger.ts';

const RECONNECT_DELAY_MS = SECOND_MS;

interface Subscription {
  channel: string;
  onNotification: (payload: string) => void;
  /** Called after a reconnection. Notifications sent while disconnected are lost. */
  onReconnect: () => void;
}

/** Holds this process's LISTEN connection and reconnects it when it is lost. */
export class DatabaseListener {
  readonly #databaseUrl: string;
  readonly #logger: Logger;
  readonly #subscriptions = new Map<string, Subscription>();
  #client: pg.Client | undefined;
  #reconnectTimer: NodeJS.Timeout | undefined;
  #isStopped = false;

  constructor(databaseUrl: string, logger: Logger) {
    this.#databaseUrl = databaseUrl;
    this.#logger = logger;
  }

  /** Must be called before `start`, once per channel. */
  addSubscription(subscription: Subscription): void {
    this.#subscriptions.set(subscription.channel, subscription);
  }

  async start(): Promise<void> {
    const client = new pg.Client({
      connectionString: this.#databaseUrl,
      keepAlive: true,
      keepAliveInitialDelayMillis: KEEP_ALIVE_DELAY_MS,
    });
    this.#client = client;

    client.on('error', (err) => this.#logger.warn({ err }, 'LISTEN connection lost'));
    client.on('end', () => this.#scheduleReconnect());
    client.on('notification', ({ channel, payload = '' }) => {
      this.#subscriptions.get(channel)?.onNotification(payload);
    });

    await client.connect();
    for (const channel of this.#subscriptions.keys()) {
      await client.query(`listen ${client.escapeIdentifier(channel)}`);
    }
  }

  async stop(): Promise<void> {
    this.#isStopped = true;
    clearTimeout(this.#reconnectTimer);
    await this.#client?.end();
  }

  #scheduleReconnect(): void {
    if (this.#isStopped) return;

    clearTimeout(this.#reconnectTimer);
    this.#reconnectTimer = setTimeout(() => void this.#restoreConnection(), RECONNECT_DELAY_MS);
  }

  async #restoreConnection(): Promise<void> {
    try {
      await this.start();
      for (const subscription of this.#subscriptions.values()) subscription.onReconnect();
    } catch (err) {
      this.#logger.warn({ err }, 'LISTEN reconnection failed');
      this.#scheduleReconnect();
    }
  }
}
