import { getPageOffset, type PageQuery } from '@hoverbook/core/common/paging';
import { getCellCenter } from '@hoverbook/core/geo/cells';
import { getBoundingBox } from '@hoverbook/core/geo/distance';
import { MAX_LISTED_PILOTS, type NearbyPilot } from '@hoverbook/core/nearby/pilot';
import { roundDistanceKm } from '@hoverbook/core/nearby/pilot-location';
import { Injectable } from '@nestjs/common';
import { DataSource } from 'typeorm';
import { createDistanceSql } from '../database/distance-sql';
import { runNamedQuery } from '../database/named-query';
import { createBlockedSql } from './block-sql';
import { LocationService } from './location.service';

const DISTANCE_SQL = createDistanceSql({ lat: ':lat', lng: ':lng' }, { lat: 'lat', lng: 'lng' });
// Only a member who shares has a row, so share_location is not checked here.
const IS_LISTED_SQL = `updated_at >= :expiryCutoff AND user_id <> :viewerId
  AND NOT ${createBlockedSql(':viewerId', 'pilot_locations.user_id')}`;

export interface PilotMatches {
  matches: Pick<NearbyPilot, 'userId' | 'distanceKm' | 'pin'>[];
  total: number;
}

/** Finds which pilots a member may see, and in what order. */
@Injectable()
export class PilotSearchService {
  constructor(
    private readonly dataSource: DataSource,
    private readonly locations: LocationService,
  ) {}

  async searchByRadius(
    viewerId: string,
    cell: string,
    radiusKm: number,
    query: PageQuery,
  ): Promise<PilotMatches> {
    const origin = getCellCenter(cell);
    const parameters = { ...origin, viewerId, expiryCutoff: this.locations.getExpiryCutoff() };

    // The index orders by planar degrees, which is not the haversine order. But if any N pilots lie
    // within a distance, the nearest N do too, so only that distance's box is sorted exactly.
    // This query has no box condition: with one, the planner reads and sorts the whole box.
    const [{ isListFull, pageRadiusKm }] = await runNamedQuery<
      [{ isListFull: boolean; pageRadiusKm: number }]
    >(
      this.dataSource,
      `SELECT count(*) FILTER (WHERE distance_km <= :radiusKm) = ${MAX_LISTED_PILOTS} AS "isListFull",
         (array_agg(distance_km ORDER BY distance_km))[least(:pageEnd, ${MAX_LISTED_PILOTS})]
           AS "pageRadiusKm"
       FROM (
         SELECT ${DISTANCE_SQL} AS distance_km FROM pilot_locations WHERE ${IS_LISTED_SQL}
         ORDER BY point(lng, lat) <-> point(:lng, :lat) LIMIT ${MAX_LISTED_PILOTS}
       ) AS candidates`,
      { ...parameters, radiusKm, pageEnd: getPageOffset(query) + query.pageSize },
    );
    // The total of a full list is known, so the pilots beyond this page need not be read.
    const searchRadiusKm = isListFull ? pageRadiusKm : radiusKm;

    const { rows, total } = await this.selectPage<{
      userId: string;
      geohash6: string;
      distanceKm: number;
    }>(
      `SELECT user_id AS "userId", geohash6, ${DISTANCE_SQL} AS "distanceKm" FROM pilot_locations
       WHERE point(lng, lat) <@ box(point(:west, :south), point(:east, :north))
         AND ${DISTANCE_SQL} <= :searchRadiusKm AND ${IS_LISTED_SQL}
       ORDER BY "distanceKm", user_id`,
      { ...parameters, ...getBoundingBox(origin, searchRadiusKm), searchRadiusKm },
      query,
    );
    const matches = rows.map(({ userId, geohash6, distanceKm }) => ({
      userId,
      distanceKm: roundDistanceKm(distanceKm),
      pin: getCellCenter(geohash6),
    }));
    return { matches, total: isListFull ? MAX_LISTED_PILOTS : total };
  }

  /** Ordered by id, because an order by last update would reveal when each pilot moved. */
  async searchByCity(viewerId: string, cityCode: string, query: PageQuery): Promise<PilotMatches> {
    const { rows, total } = await this.selectPage<PilotMatches['matches'][number]>(
      `SELECT user_id AS "userId", NULL AS "distanceKm", NULL AS pin FROM pilot_locations
       WHERE city_code = :cityCode AND ${IS_LISTED_SQL} ORDER BY user_id`,
      { cityCode, viewerId, expiryCutoff: this.locations.getExpiryCutoff() },
      query,
    );
    return { matches: rows, total };
  }

  /** One page of the first MAX_LISTED_PILOTS rows of `orderedSql`, and the count of those rows. */
  private async selectPage<Row>(orderedSql: string, parameters: object, query: PageQuery) {
    const [page] = await runNamedQuery<[{ rows: Row[]; total: number }]>(
      this.dataSource,
      `WITH listed AS (${orderedSql} LIMIT ${MAX_LISTED_PILOTS})
       SELECT (SELECT count(*) FROM listed) AS total,
         coalesce(json_agg(page ORDER BY "distanceKm", "userId"), '[]') AS rows
       FROM (
         SELECT * FROM listed ORDER BY "distanceKm", "userId" LIMIT :pageSize OFFSET :offset
       ) AS page`,
      { ...parameters, pageSize: query.pageSize, offset: getPageOffset(query) },
    );
    return page;
  }
}
