import { getPageOffset, type Page } from '@hoverbook/core/common/paging';
import { commonRefusals } from '@hoverbook/core/common/refusal';
import type { Coordinate } from '@hoverbook/core/geo/coordinate';
import { getBoundingBox } from '@hoverbook/core/geo/distance';
import type { ListedPlace, Place } from '@hoverbook/core/places/place';
import type { PlaceQuery } from '@hoverbook/core/places/place-query';
import { Injectable } from '@nestjs/common';
import { DataSource } from 'typeorm';
import { runNamedQuery } from '../database/named-query';
import { runPageQuery } from '../database/page-query';
import { PlaceEntity } from './place.entity';
import { createPlaceSql, DISTANCE_SQL, PLACE_COLUMNS } from './place-sql';

@Injectable()
export class PlaceService {
  constructor(private readonly dataSource: DataSource) {}

  async getPlace(id: string): Promise<Place> {
    const place = await this.dataSource.manager.findOneBy(PlaceEntity, { id });
    if (!place) throw commonRefusals.notFound();
    return place;
  }

  listPlaces(query: PlaceQuery): Promise<Page<ListedPlace>> {
    return query.origin ? this.listByDistance(query, query.origin) : this.listByCity(query);
  }

  private listByCity(query: PlaceQuery): Promise<Page<ListedPlace>> {
    const { conditionSql, totalSql } = createPlaceSql(query);
    return runPageQuery(this.dataSource, query, {
      rowsSql: `SELECT ${PLACE_COLUMNS}, NULL AS "distanceKm" FROM places WHERE ${conditionSql}
        ORDER BY city_code, name, address, kind`,
      totalSql,
      parameters: query,
    });
  }

  /**
   * The index orders by planar degrees, which is not the haversine order. But if any N places lie
   * within a radius, the nearest N do too: so the index gives a radius, and only the places in its
   * bounding box are sorted exactly.
   */
  private async listByDistance(query: PlaceQuery, origin: Coordinate): Promise<Page<ListedPlace>> {
    const { conditionSql, totalSql } = createPlaceSql(query);
    const parameters = { ...query, ...origin };
    const [{ radiusKm }] = await runNamedQuery<[{ radiusKm: number }]>(
      this.dataSource,
      `SELECT coalesce(max(${DISTANCE_SQL}), 0) AS "radiusKm"
       FROM (
         SELECT lat, lng FROM places WHERE ${conditionSql}
         ORDER BY point(lng, lat) <-> point(:lng, :lat) LIMIT :candidateCount
       ) AS candidates`,
      { ...parameters, candidateCount: getPageOffset(query) + query.pageSize },
    );
    return runPageQuery(this.dataSource, query, {
      rowsSql: `SELECT ${PLACE_COLUMNS}, ${DISTANCE_SQL} AS "distanceKm" FROM places
        WHERE ${conditionSql} AND point(lng, lat) <@ box(point(:west, :south), point(:east, :north))
        ORDER BY "distanceKm", id`,
      totalSql,
      parameters: { ...parameters, ...getBoundingBox(origin, radiusKm) },
    });
  }
}
