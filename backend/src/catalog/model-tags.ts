import { assertKnownModels, type ModelTag } from '@hoverbook/core/community/model-tag';
import type { EntityManager } from 'typeorm';

/** Selects the `ModelTag` of each id in the array `idsSql`, in order, if the model still exists. */
export function createModelTagsSql(idsSql: string): string {
  return `SELECT id, name, json_build_object('name', coalesce(en ->> 'name', '')) AS en
    FROM models WHERE id = ANY(${idsSql}) ORDER BY array_position(${idsSql}, id)`;
}

export async function findModelTags(manager: EntityManager, ids: string[]): Promise<ModelTag[]> {
  if (ids.length === 0) return [];
  return manager.query(createModelTagsSql('$1'), [ids]);
}

export async function assertModelsExist(manager: EntityManager, ids: string[]): Promise<void> {
  assertKnownModels(ids, await findModelTags(manager, ids));
}
