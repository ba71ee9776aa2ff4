import type { StudyContent, StudyContentKind } from '@hoverbook/core/exam/study-content';
import type { EntityManager } from 'typeorm';
import { findCurrentRevisions } from '../../exam/study-revisions';

/** The current items of `kind`, without the deleted ones. */
export async function listStudyItems<Kind extends StudyContentKind>(
  manager: EntityManager,
  kind: Kind,
): Promise<StudyContent[Kind][]> {
  const revisions = await findCurrentRevisions(manager, kind);
  return revisions.map(revision => revision.content).filter(content => content !== null);
}

export async function findStudyInput<Kind extends StudyContentKind>(
  manager: EntityManager,
  kind: Kind,
  itemId: string,
): Promise<Omit<StudyContent[Kind], 'id'> | null> {
  const [revision] = await findCurrentRevisions(manager, kind, [itemId]);
  if (!revision?.content) return null;
  const { id, ...input } = revision.content;
  return input;
}
