import type { BrandInput } from '@hoverbook/core/catalog/brand';
import type { LocalizedText } from '@hoverbook/core/common/language';
import { createDependentGroup } from '@hoverbook/core/editor/dependents';
import { summarizeBrand, summarizePlace } from '@hoverbook/core/editor/record-summaries';
import type { RecordQuery } from '@hoverbook/core/editor/records';
import { Injectable } from '@nestjs/common';
import { ArrayContains, DataSource, type EntityManager } from 'typeorm';
import { BrandEntity } from '../../catalog/brand.entity';
import { CATALOG_CONTENT_KINDS, saveBrand } from '../../catalog/save-catalog';
import { PlaceEntity } from '../../places/place.entity';
import { createSummaryPage, type RecordStore } from '../record-store';

@Injectable()
export class BrandStore implements RecordStore<BrandInput> {
  readonly contentKind = CATALOG_CONTENT_KINDS.brand;
  readonly saveInput = saveBrand;

  constructor(private readonly dataSource: DataSource) {}

  async listSummaries(query: RecordQuery) {
    const brands = await this.dataSource.manager.find(BrandEntity, {
      order: { sortOrder: 'ASC', name: 'ASC', id: 'ASC' },
    });
    return createSummaryPage(brands.map(summarizeBrand), query);
  }

  async findInput(manager: EntityManager, brandId: string) {
    const brand = await manager.findOneBy(BrandEntity, { id: brandId });
    if (!brand) return null;
    const { id, ...input } = brand;
    return input;
  }

  async deleteRecord(manager: EntityManager, id: string) {
    await manager.delete(BrandEntity, { id });
  }

  async listDependents(manager: EntityManager, id: string) {
    const modelNames = await manager.query<LocalizedText[]>(
      `SELECT name AS zh, en ->> 'name' AS en FROM models WHERE brand_id = $1 ORDER BY name`,
      [id],
    );
    const places = await manager.find(PlaceEntity, {
      where: { brandIds: ArrayContains([id]) },
      order: { cityCode: 'ASC', name: 'ASC' },
    });
    const placeNames = places.map(place => summarizePlace(place).title);
    return [createDependentGroup('models', modelNames), createDependentGroup('places', placeNames)];
  }

  listImageUrls({ logoUrl }: BrandInput) {
    return logoUrl ? [logoUrl] : [];
  }
}
