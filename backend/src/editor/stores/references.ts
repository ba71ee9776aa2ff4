import { editorRefusals, type ReferenceKind } from '@hoverbook/core/editor/refusals';
import { Any, type EntityManager } from 'typeorm';
import { BrandEntity } from '../../catalog/brand.entity';
import { ModelEntity } from '../../catalog/model.entity';
import { findCurrentRevisions } from '../../exam/study-revisions';

async function findReferencedRows(
  manager: EntityManager,
  kind: ReferenceKind,
  ids: string[],
): Promise<{ id: string }[]> {
  if (kind === 'brand') return manager.findBy(BrandEntity, { id: Any(ids) });
  if (kind === 'model') return manager.findBy(ModelEntity, { id: Any(ids) });
  const revisions = await findCurrentRevisions(manager, kind, ids);
  return revisions.filter(revision => revision.content !== null);
}

/** Refuses the first of `references` that names no record of `kind`. Empty references are valid. */
export async function assertReferencesExist(
  manager: EntityManager,
  kind: ReferenceKind,
  references: (string | null | undefined)[],
): Promise<void> {
  const ids = references.filter(id => typeof id === 'string');
  const rows = await findReferencedRows(manager, kind, ids);
  const existingIds = new Set(rows.map(row => row.id));
  const missingId = ids.find(id => !existingIds.has(id));
  if (missingId) throw editorRefusals.unknownReference(kind, missingId);
}
