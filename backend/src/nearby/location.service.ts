import type { Coordinate } from '@hoverbook/core/geo/coordinate';
import { LOCATION_LIFETIME_MS } from '@hoverbook/core/nearby/pilot-location';
import { nearbyRefusals } from '@hoverbook/core/nearby/refusals';
import { Injectable } from '@nestjs/common';
import { Cron, CronExpression } from '@nestjs/schedule';
import { DataSource, LessThan, MoreThanOrEqual } from 'typeorm';
import { Clock } from '../platform/clock';
import { PilotLocationEntity } from './pilot-location.entity';
import { savePilotLocation } from './pilot-locations';

@Injectable()
export class LocationService {
  constructor(
    private readonly dataSource: DataSource,
    private readonly clock: Clock,
  ) {}

  /** A location updated before this time has expired. */
  getExpiryCutoff(): Date {
    return new Date(this.clock.getTimeMs() - LOCATION_LIFETIME_MS);
  }

  saveLocation(userId: string, position: Coordinate): Promise<void> {
    return this.dataSource.transaction(manager =>
      savePilotLocation(manager, userId, position, this.clock.getDate()),
    );
  }

  async getStoredCell(userId: string): Promise<string> {
    const updatedAt = MoreThanOrEqual(this.getExpiryCutoff());
    const location = await this.dataSource.manager.findOneBy(PilotLocationEntity, {
      userId,
      updatedAt,
    });
    if (!location) throw nearbyRefusals.locationRequired();
    return location.geohash6;
  }

  @Cron(CronExpression.EVERY_HOUR)
  async deleteExpiredLocations(): Promise<void> {
    const updatedAt = LessThan(this.getExpiryCutoff());
    await this.dataSource.manager.delete(PilotLocationEntity, { updatedAt });
  }
}
