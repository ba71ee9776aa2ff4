import { summarizePlace } from '@hoverbook/core/editor/record-summaries';
import type { RecordQuery } from '@hoverbook/core/editor/records';
import { editorRefusals } from '@hoverbook/core/editor/refusals';
import type { PlaceInput } from '@hoverbook/core/places/place-input';
import { placeQuerySchema } from '@hoverbook/core/places/place-query';
import { Injectable } from '@nestjs/common';
import type { EntityManager } from 'typeorm';
import { validate as isUuid } from 'uuid';
import { isUniqueViolation } from '../../database/errors';
import { PlaceEntity } from '../../places/place.entity';
import { PlaceService } from '../../places/place.service';
import type { RecordStore } from '../record-store';
import { assertReferencesExist } from './references';

@Injectable()
export class PlaceStore implements RecordStore<PlaceInput> {
  constructor(private readonly places: PlaceService) {}

  async listSummaries(query: RecordQuery) {
    const placePage = await this.places.listPlaces(placeQuerySchema.parse(query));
    return { ...placePage, items: placePage.items.map(summarizePlace) };
  }

  async findInput(manager: EntityManager, placeId: string) {
    if (!isUuid(placeId)) return null;
    const place = await manager.findOneBy(PlaceEntity, { id: placeId });
    if (!place) return null;
    const { id, ...input } = place;
    return input;
  }

  async saveInput(manager: EntityManager, id: string, input: PlaceInput) {
    await assertReferencesExist(manager, 'brand', input.brandIds);
    try {
      await manager.save(PlaceEntity, { ...input, id });
    } catch (error) {
      throw isUniqueViolation(error) ? editorRefusals.duplicatePlace() : error;
    }
  }

  async deleteRecord(manager: EntityManager, id: string) {
    await manager.delete(PlaceEntity, { id });
  }
}
