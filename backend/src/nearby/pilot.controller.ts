import { memberIdSchema } from '@hoverbook/core/nearby/member-id';
import {
  CELL_HEADER,
  type NearbyPage,
  nearbyPageSchema,
  type NearbyQuery,
  nearbyQuerySchema,
  parseCellHeader,
  type PilotProfile,
  pilotProfileSchema,
} from '@hoverbook/core/nearby/pilot';
import { Controller, Get, Header, Headers, Ip, Param, Query } from '@nestjs/common';
import { ApiHeader } from '@nestjs/swagger';
import { Access, Returns } from '../http/access';
import { CurrentMember, type Member } from '../http/request-values';
import { PilotService } from './pilot.service';

@Controller()
export class PilotController {
  constructor(private readonly pilots: PilotService) {}

  @Get('nearby')
  @Access('member')
  @Returns(200, nearbyPageSchema)
  @Header('cache-control', 'no-store')
  @ApiHeader({
    name: CELL_HEADER,
    required: false,
    description: 'The geohash6 cell to search from',
  })
  listNearbyPilots(
    @CurrentMember() member: Member,
    @Query({ schema: nearbyQuerySchema }) query: NearbyQuery,
    @Headers(CELL_HEADER) cellHeader: string | undefined,
    @Ip() ipAddress: string,
  ): Promise<NearbyPage> {
    const viewer = { id: member.id, cell: parseCellHeader(cellHeader), ipAddress };
    return this.pilots.listNearbyPilots(viewer, query);
  }

  @Get('pilots/:id')
  @Access('member')
  @Returns(200, pilotProfileSchema)
  getProfile(
    @CurrentMember() member: Member,
    @Param('id', { schema: memberIdSchema }) id: string,
  ): Promise<PilotProfile> {
    return this.pilots.getProfile(member.id, id);
  }
}
