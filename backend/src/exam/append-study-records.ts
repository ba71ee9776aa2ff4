import type { StudyRecord } from '@hoverbook/core/exam/study-upload';
import type { EntityManager } from 'typeorm';

/** Appends to a member's log, skipping ids that it already has. Call it in a transaction. */
export async function appendStudyRecords(
  manager: EntityManager,
  userId: string,
  records: StudyRecord[],
): Promise<void> {
  // The row lock makes one member's uploads commit in `sequence` order, so no cursor skips one.
  await manager.query('SELECT FROM users WHERE id = $1 FOR NO KEY UPDATE', [userId]);
  await manager.query(
    `INSERT INTO study_records (user_id, id, content)
     SELECT $1, (value ->> 'id')::uuid, value FROM jsonb_array_elements($2)
     ON CONFLICT (user_id, id) DO NOTHING`,
    [userId, JSON.stringify(records)],
  );
}
