import { applyPlaceDefaults } from '@hoverbook/core/import/defaults';
import { entryMessages } from '@hoverbook/core/import/messages';
import { getPlaceKey } from '@hoverbook/core/import/places/parse-places';
import { normalizeName } from '@hoverbook/core/import/text';
import type { EntityManager } from 'typeorm';
import { BrandEntity } from '../catalog/brand.entity';
import { PlaceEntity } from '../places/place.entity';
import type { BatchSaver, DuplicateFinder, ImportTarget } from './import-target';

export async function loadBrandIdsByName(manager: EntityManager): Promise<Map<string, string>> {
  const brandIdsByName = new Map<string, string>();
  for (const { id, name, aliases, en } of await manager.find(BrandEntity)) {
    for (const brandName of [id, name, en?.name ?? name, ...aliases]) {
      brandIdsByName.set(normalizeName(brandName), id);
    }
  }
  return brandIdsByName;
}

async function createDuplicateFinder(manager: EntityManager): Promise<DuplicateFinder> {
  const places: PlaceEntity[] = await manager.query(
    'SELECT city_code AS "cityCode", name, address, kind FROM places',
  );
  const keys = new Set(places.map(getPlaceKey));
  return ({ place }) =>
    place && keys.has(getPlaceKey(place)) ? entryMessages.alreadyInDirectory : undefined;
}

async function createBatchSaver(manager: EntityManager): Promise<BatchSaver> {
  // An editor may have deleted a brand since the preview.
  const brandIds = new Set((await manager.find(BrandEntity)).map(brand => brand.id));
  return async (entries, defaults) => {
    const places = entries
      .flatMap(({ place }) => (place ? applyPlaceDefaults(place, defaults) : []))
      .map(place => ({ ...place, brandIds: place.brandIds.filter(id => brandIds.has(id)) }));
    if (places.length === 0) return 0;
    const { raw: insertedRows } = await manager
      .createQueryBuilder()
      .insert()
      .into(PlaceEntity)
      .values(places)
      .orIgnore()
      .updateEntity(false)
      .returning('id')
      .execute();
    return insertedRows.length;
  };
}

export const placeTarget: ImportTarget = { createDuplicateFinder, createBatchSaver };
