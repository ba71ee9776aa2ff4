import { createPageSchema, type Page } from '@hoverbook/core/common/paging';
import {
  type ListedPlace,
  listedPlaceSchema,
  type Place,
  placeSchema,
} from '@hoverbook/core/places/place';
import { type PlaceQuery, placeQuerySchema } from '@hoverbook/core/places/place-query';
import { Controller, Get, Param, Query } from '@nestjs/common';
import { Access, Returns } from '../http/access';
import { PlaceService } from './place.service';

@Controller('places')
export class PlaceController {
  constructor(private readonly places: PlaceService) {}

  @Get()
  @Access('public')
  @Returns(200, createPageSchema(listedPlaceSchema))
  listPlaces(@Query({ schema: placeQuerySchema }) query: PlaceQuery): Promise<Page<ListedPlace>> {
    return this.places.listPlaces(query);
  }

  @Get(':id')
  @Access('public')
  @Returns(200, placeSchema)
  getPlace(@Param('id', { schema: placeSchema.shape.id }) id: string): Promise<Place> {
    return this.places.getPlace(id);
  }
}
