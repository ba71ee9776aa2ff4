import { type Coordinate, coordinateSchema } from '@hoverbook/core/geo/coordinate';
import { Body, Controller, Put } from '@nestjs/common';
import { Access, Returns } from '../http/access';
import { CurrentMember, type Member } from '../http/request-values';
import { LocationService } from './location.service';

@Controller('location')
export class LocationController {
  constructor(private readonly locations: LocationService) {}

  @Put()
  @Access('member')
  @Returns(204)
  saveLocation(
    @CurrentMember() member: Member,
    @Body({ schema: coordinateSchema }) position: Coordinate,
  ): Promise<void> {
    return this.locations.saveLocation(member.id, position);
  }
}
