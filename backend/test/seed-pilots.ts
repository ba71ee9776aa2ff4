import { randomUUID } from 'node:crypto';
import type { Coordinate } from '@hoverbook/core/geo/coordinate';
import { createPilotLocation } from '@hoverbook/core/nearby/pilot-location';
import type { DataSource } from 'typeorm';

/** Inserts a sharing member at each position, and returns their stored locations. */
export async function seedPilots(dataSource: DataSource, positions: Coordinate[], updatedAt: Date) {
  const locations = positions.map(position => ({
    ...createPilotLocation(position),
    userId: randomUUID(),
  }));
  await dataSource.query(
    `WITH pilots AS (
       SELECT * FROM json_to_recordset($1)
         AS pilot ("userId" uuid, lat float8, lng float8, geohash6 text, "cityCode" text)
     ), inserted_users AS (
       INSERT INTO users (id, email, nickname, share_location, created_at)
       SELECT "userId", "userId" || '@example.test', 'Seeded pilot', true, $2 FROM pilots
     )
     INSERT INTO pilot_locations (user_id, lat, lng, geohash6, city_code, updated_at)
     SELECT *, $2 FROM pilots`,
    [JSON.stringify(locations), updatedAt],
  );
  return locations;
}
