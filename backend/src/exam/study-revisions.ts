import { isDeepStrictEqual } from 'node:util';
import type { StudyContent, StudyContentKind } from '@hoverbook/core/exam/study-content';
import type { EntityManager } from 'typeorm';

export interface StudyRevision<Kind extends StudyContentKind> {
  id: string;
  revision: number;
  /** Null for a deletion. */
  content: StudyContent[Kind] | null;
}

export interface ContentWrite<Content> {
  id: string;
  content: Content;
}

/**
 * Serialises writers until the transaction ends. Rows then commit in `sequence` order, so a feed
 * cursor cannot pass a row that commits later. Readers are not blocked.
 */
export async function lockStudyContent(manager: EntityManager): Promise<void> {
  await manager.query('LOCK TABLE study_revisions IN SHARE ROW EXCLUSIVE MODE');
}

/** The current revisions, deletions included, of the items with `ids`, or of all items of `kind`. */
export function findCurrentRevisions<Kind extends StudyContentKind>(
  manager: EntityManager,
  kind: Kind,
  ids?: string[],
): Promise<StudyRevision<Kind>[]> {
  return manager.query(
    `SELECT item_id AS id, revision, content FROM study_revisions
     WHERE is_current AND kind = $1 AND ($2::text[] IS NULL OR item_id = ANY($2))
     ORDER BY item_id`,
    [kind, ids],
  );
}

/** The caller must hold `lockStudyContent`. */
export async function appendRevisions<Kind extends StudyContentKind>(
  manager: EntityManager,
  kind: Kind,
  revisions: StudyRevision<Kind>[],
): Promise<void> {
  await manager.query(
    'UPDATE study_revisions SET is_current = false WHERE is_current AND kind = $1 AND item_id = ANY($2)',
    [kind, revisions.filter(({ revision }) => revision > 1).map(({ id }) => id)],
  );
  await manager.query(
    `INSERT INTO study_revisions (kind, item_id, revision, content)
     SELECT $1, * FROM jsonb_to_recordset($2) AS (id text, revision integer, content jsonb)`,
    [kind, JSON.stringify(revisions)],
  );
}

/**
 * Saves validated items, or deletes those whose `content` is null, and returns the new revisions.
 * An unchanged item gets none. Call it in a transaction, with distinct ids.
 */
export async function saveStudyContent<Kind extends Exclude<StudyContentKind, 'question'>>(
  manager: EntityManager,
  kind: Kind,
  writes: ContentWrite<StudyContent[Kind] | null>[],
): Promise<StudyRevision<Kind>[]> {
  await lockStudyContent(manager);
  const currentRevisions = await findCurrentRevisions(
    manager,
    kind,
    writes.map(({ id }) => id),
  );
  const currentById = new Map(currentRevisions.map(current => [current.id, current]));
  const revisions = writes.flatMap(write => {
    const { revision = 0, content = null } = currentById.get(write.id) ?? {};
    if (isDeepStrictEqual(content, write.content)) return [];
    return [{ id: write.id, revision: revision + 1, content: write.content }];
  });
  await appendRevisions(manager, kind, revisions);
  return revisions;
}
