import { assertKnownModels, type ModelTag } from '@hoverbook/core/community/model-tag';
import type { EntityManager } from 'typeorm';

export async function findModelTags(manager: EntityManager, ids: string[]): Promise<ModelTag[]> {
  if (ids.length === 0) return [];
  return manager.query(
    `SELECT id, name, jsonb_build_object('name', coalesce(en ->> 'name', '')) AS en
     FROM models WHERE id = ANY($1) ORDER BY array_position($1, id)`,
    [ids],
  );
}

export async function assertModelsExist(manager: EntityManager, ids: string[]): Promise<void> {
  assertKnownModels(ids, await findModelTags(manager, ids));
}
