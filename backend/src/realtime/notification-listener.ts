import { SOCKET_CLOSE_CODES } from '@hoverbook/core/common/realtime';
import { SECOND_MS } from '@hoverbook/core/common/time';
import { Inject, Injectable, Logger, type OnApplicationShutdown } from '@nestjs/common';
import { Client } from 'pg';
import { CONNECT_TIMEOUT_MS } from '../database/data-source';
import { serializeError } from '../platform/logging';
import { SETTINGS, type Settings } from '../settings';
import { NOTIFICATION_CHANNEL } from './notifications';
import { SocketRegistry } from './socket-registry';

const KEEP_ALIVE_DELAY_MS = 30 * SECOND_MS;

/**
 * Receives every API process's notifications on a connection outside the pool. When that connection
 * ends, all sockets close: their clients reconnect, which opens a new one, and refetch what they missed.
 */
@Injectable()
export class NotificationListener implements OnApplicationShutdown {
  private readonly logger = new Logger();
  private connection?: { client: Client; listening: Promise<void> };

  constructor(
    @Inject(SETTINGS) private readonly settings: Settings,
    private readonly sockets: SocketRegistry,
  ) {}

  ensureListening(): Promise<void> {
    if (!this.connection) {
      const client = this.createClient();
      this.connection = { client, listening: this.startListening(client) };
    }
    return this.connection.listening;
  }

  async onApplicationShutdown(): Promise<void> {
    await this.connection?.client.end();
  }

  private createClient(): Client {
    const client = new Client({
      connectionString: this.settings.DATABASE_URL,
      application_name: 'hoverbook-listener',
      connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
      keepAlive: true,
      keepAliveInitialDelayMillis: KEEP_ALIVE_DELAY_MS,
    });
    client.on('notification', ({ payload }) => {
      if (payload) this.sockets.deliverNotification(JSON.parse(payload));
    });
    client.on('error', error => {
      this.logger.error({ event: 'listener_disconnected', error: serializeError(error) });
    });
    client.on('end', () => {
      this.connection = undefined;
      this.sockets.closeAllSockets(SOCKET_CLOSE_CODES.serverError);
    });
    return client;
  }

  private async startListening(client: Client): Promise<void> {
    try {
      await client.connect();
      await client.query(`LISTEN ${NOTIFICATION_CHANNEL}`);
    } catch (error) {
      await client.end();
      throw error;
    }
  }
}
