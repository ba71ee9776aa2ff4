import { Module } from '@nestjs/common';
import { PlaceService } from './place.service';
import { PlacesController } from './places.controller';

@Module({ controllers: [PlacesController], providers: [PlaceService], exports: [PlaceService] })
export class PlacesModule {}
