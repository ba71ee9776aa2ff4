import { Module } from '@nestjs/common';
import { BlockController } from './block.controller';
import { BlockService } from './block.service';
import { InvitationController } from './invitation.controller';
import { InvitationService } from './invitation.service';
import { LocationController } from './location.controller';
import { LocationService } from './location.service';
import { QuotaService } from './quota.service';

@Module({
  controllers: [BlockController, InvitationController, LocationController],
  providers: [BlockService, InvitationService, LocationService, QuotaService],
})
export class NearbyModule {}
