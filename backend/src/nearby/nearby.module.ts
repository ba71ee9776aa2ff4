import { Module } from '@nestjs/common';
import { BlockController } from './block.controller';
import { BlockService } from './block.service';
import { InvitationController } from './invitation.controller';
import { InvitationService } from './invitation.service';
import { LocationController } from './location.controller';
import { LocationService } from './location.service';
import { PilotSearchService } from './pilot-search.service';
import { PilotController } from './pilot.controller';
import { PilotService } from './pilot.service';
import { QuotaService } from './quota.service';

@Module({
  controllers: [BlockController, InvitationController, LocationController, PilotController],
  providers: [
    BlockService,
    InvitationService,
    LocationService,
    PilotSearchService,
    PilotService,
    QuotaService,
  ],
})
export class NearbyModule {}
