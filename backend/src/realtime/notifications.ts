import type { RealtimeEvent } from '@hoverbook/core/common/realtime';
import type { EntityManager } from 'typeorm';

export const NOTIFICATION_CHANNEL = 'hoverbook_realtime';

/** What API processes tell each other through PostgreSQL's LISTEN/NOTIFY. */
export type RealtimeNotification =
  | { kind: 'event'; event: RealtimeEvent; userIds: string[] | 'all' }
  | { kind: 'sessionEnded'; tokenHash: string }
  | { kind: 'accountDeleted'; userId: string };

/** PostgreSQL delivers the notification only if the transaction of `manager` commits. */
export async function publishNotification(
  manager: EntityManager,
  notification: RealtimeNotification,
): Promise<void> {
  await manager.query('SELECT pg_notify($1, $2)', [
    NOTIFICATION_CHANNEL,
    JSON.stringify(notification),
  ]);
}
