import { createPage } from '@hoverbook/core/common/paging';
import { commonRefusals } from '@hoverbook/core/common/refusal';
import type { ModelTag } from '@hoverbook/core/community/model-tag';
import {
  AUTO_CITY,
  createPilot,
  type NearbyPage,
  type NearbyPilot,
  type NearbyQuery,
  type PilotProfile,
  type PilotUser,
} from '@hoverbook/core/nearby/pilot';
import { Injectable } from '@nestjs/common';
import { DataSource } from 'typeorm';
import { UserEntity } from '../account/user.entity';
import { createModelTagsSql, findModelTags } from '../catalog/model-tags';
import { createJsonRowsSql } from '../database/sql-fragments';
import { assertNotBlocked } from './block-sql';
import { IpLocator } from './ip-locator';
import { LocationService } from './location.service';
import { type PilotMatches, PilotSearchService } from './pilot-search.service';
import { QuotaService } from './quota.service';

/** The member who searches. `cell` and `ipAddress` are used for this request only. */
export interface Viewer {
  id: string;
  cell: string | undefined;
  ipAddress: string;
}

@Injectable()
export class PilotService {
  constructor(
    private readonly dataSource: DataSource,
    private readonly ipLocator: IpLocator,
    private readonly locations: LocationService,
    private readonly pilotSearch: PilotSearchService,
    private readonly quotas: QuotaService,
  ) {}

  async getProfile(viewerId: string, id: string): Promise<PilotProfile> {
    const { manager } = this.dataSource;
    const user = await manager.findOneBy(UserEntity, { id });
    if (!user) throw commonRefusals.notFound();
    await assertNotBlocked(manager, viewerId, id);
    return {
      ...createPilot(user, await findModelTags(manager, user.ownedModelIds)),
      city: user.city,
      createdAt: user.createdAt.toISOString(),
    };
  }

  async listNearbyPilots(viewer: Viewer, query: NearbyQuery): Promise<NearbyPage> {
    // The search runs during the quota's commit. Past the quota, its result is discarded.
    const [{ matches, total, cityCode }] = await Promise.all([
      this.findMatches(viewer, query),
      this.quotas.consumeQuota(this.dataSource.manager, viewer.id, 'search'),
    ]);
    return { ...createPage(query, await this.addProfiles(matches), total), cityCode };
  }

  private async findMatches(
    viewer: Viewer,
    query: NearbyQuery,
  ): Promise<PilotMatches & Pick<NearbyPage, 'cityCode'>> {
    if (query.city === undefined) {
      const cell = viewer.cell ?? (await this.locations.getStoredCell(viewer.id));
      const result = await this.pilotSearch.searchByRadius(viewer.id, cell, query.radius, query);
      return { ...result, cityCode: null };
    }
    const cityCode =
      query.city === AUTO_CITY
        ? (await this.ipLocator.findCity(viewer.ipAddress))?.code
        : query.city;
    if (!cityCode) return { matches: [], total: 0, cityCode: null };
    return { ...(await this.pilotSearch.searchByCity(viewer.id, cityCode, query)), cityCode };
  }

  /** Omits a pilot whose account was deleted after the search. */
  private async addProfiles(matches: PilotMatches['matches']): Promise<NearbyPilot[]> {
    const users = await this.dataSource.query<(PilotUser & { modelTags: ModelTag[] })[]>(
      `SELECT id, nickname, avatar_url AS "avatarUrl", interests, owned_model_ids AS "ownedModelIds",
         ${createJsonRowsSql(createModelTagsSql('owned_model_ids'))} AS "modelTags"
       FROM users WHERE id = ANY($1)`,
      [matches.map(match => match.userId)],
    );
    return matches.flatMap(match => {
      const user = users.find(({ id }) => id === match.userId);
      return user ? [{ ...createPilot(user, user.modelTags), ...match }] : [];
    });
  }
}
