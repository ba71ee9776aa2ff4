import { Injectable } from '@nestjs/common';
import { DataSource } from 'typeorm';
import { Clock } from '../platform/clock';
import { FavouriteEntity } from './favourite.entity';

@Injectable()
export class FavouriteService {
  constructor(
    private readonly dataSource: DataSource,
    private readonly clock: Clock,
  ) {}

  isFavourite(userId: string, modelId: string): Promise<boolean> {
    return this.dataSource.manager.existsBy(FavouriteEntity, { userId, modelId });
  }

  async addFavourite(userId: string, modelId: string): Promise<void> {
    await this.dataSource
      .createQueryBuilder()
      .insert()
      .into(FavouriteEntity)
      .values({ userId, modelId, createdAt: this.clock.getDate() })
      .orIgnore()
      .execute();
  }

  async removeFavourite(userId: string, modelId: string): Promise<void> {
    await this.dataSource.manager.delete(FavouriteEntity, { userId, modelId });
  }
}
