import { createHash } from 'node:crypto';
import type { EntityManager } from 'typeorm';

/**
 * Records `items` as loaded and returns the ones to write: those that are new or changed since the
 * last load, unless an editor has changed or deleted them.
 */
export async function claimChangedContent<Item extends { id: string }>(
  manager: EntityManager,
  kind: string,
  items: Item[],
): Promise<Item[]> {
  const hashes = items.map(item => createHash('sha256').update(JSON.stringify(item)).digest('hex'));
  const rows: { id: string }[] = await manager.query(
    `INSERT INTO shipped_content AS loaded (kind, id, content_hash)
     SELECT $1, * FROM unnest($2::text[], $3::text[])
     ON CONFLICT (kind, id) DO UPDATE SET content_hash = excluded.content_hash
       WHERE NOT loaded.is_edited AND loaded.content_hash <> excluded.content_hash
     RETURNING id`,
    [kind, items.map(item => item.id), hashes],
  );
  const changedIds = new Set(rows.map(row => row.id));
  return items.filter(item => changedIds.has(item.id));
}

/** Call in the transaction of an editor's save or delete, so that load-content skips the row. */
export async function markContentEdited(
  manager: EntityManager,
  kind: string,
  id: string,
): Promise<void> {
  await manager.query(
    `INSERT INTO shipped_content (kind, id, is_edited) VALUES ($1, $2, true)
     ON CONFLICT (kind, id) DO UPDATE SET is_edited = true`,
    [kind, id],
  );
}
