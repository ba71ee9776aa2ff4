import type { MigrationInterface, QueryRunner } from 'typeorm';

export class Nearby1799000000005 implements MigrationInterface {
  async up(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
      CREATE TABLE blocks (
        blocker_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
        blocked_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
        PRIMARY KEY (blocker_id, blocked_id),
        CHECK (blocker_id <> blocked_id)
      );
      CREATE INDEX ON blocks (blocked_id, blocker_id);

      CREATE TABLE pilot_locations (
        user_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
        lat double precision NOT NULL,
        lng double precision NOT NULL,
        updated_at timestamptz NOT NULL,
        geohash6 text NOT NULL CHECK (char_length(geohash6) = 6),
        city_code text COLLATE "C",
        -- Geohash6 divides each axis into 32768 steps, and a centre lies at half a step.
        CONSTRAINT pilot_locations_cell_center_check CHECK (
          (lat + 90) / 180 * 32768 - floor((lat + 90) / 180 * 32768) = 0.5 AND
          (lng + 180) / 360 * 32768 - floor((lng + 180) / 360 * 32768) = 0.5
        )
      );
      CREATE INDEX pilot_locations_point_idx ON pilot_locations USING gist (point(lng, lat));
      CREATE INDEX ON pilot_locations (city_code, user_id);

      CREATE TABLE invitations (
        id uuid PRIMARY KEY,
        from_user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
        to_user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
        meet_at timestamptz NOT NULL,
        lat double precision NOT NULL CHECK (lat BETWEEN -90 AND 90),
        lng double precision NOT NULL CHECK (lng BETWEEN -180 AND 180),
        theme text NOT NULL CHECK (theme IN ('city', 'countryside', 'sky', 'river', 'other')),
        message text NOT NULL CHECK (char_length(message) <= 200),
        status text NOT NULL CHECK (status IN ('pending', 'accepted', 'declined', 'cancelled')),
        created_at timestamptz NOT NULL,
        CHECK (from_user_id <> to_user_id)
      );
      CREATE INDEX ON invitations (from_user_id);
      CREATE INDEX ON invitations (to_user_id);

      CREATE TABLE daily_quotas (
        user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
        kind text NOT NULL,
        quota_date date NOT NULL,
        used_count integer NOT NULL,
        PRIMARY KEY (user_id, kind, quota_date)
      );
    `);
  }

  async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query('DROP TABLE daily_quotas, invitations, pilot_locations, blocks');
  }
}
