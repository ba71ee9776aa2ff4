import type { MigrationInterface, QueryRunner } from 'typeorm';

export class Places1799000000004 implements MigrationInterface {
  async up(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
      CREATE TABLE places (
        id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
        kind text NOT NULL CHECK (kind IN ('dealer', 'repair', 'school')),
        name text NOT NULL CHECK (char_length(name) BETWEEN 1 AND 80),
        phone text NOT NULL,
        address text NOT NULL CHECK (char_length(address) BETWEEN 1 AND 200),
        province text NOT NULL,
        city text NOT NULL,
        city_code text COLLATE "C" NOT NULL CHECK (city_code ~ '^[0-9]{6}$'),
        lat double precision NOT NULL CHECK (lat BETWEEN -90 AND 90),
        lng double precision NOT NULL CHECK (lng BETWEEN -180 AND 180),
        brand_ids text[] NOT NULL DEFAULT '{}',
        licence_categories text[] NOT NULL DEFAULT '{}',
        en jsonb,
        UNIQUE (city_code, name, address, kind)
      );
      CREATE INDEX places_point_idx ON places USING gist (point(lng, lat));
      CREATE INDEX ON places USING gin (brand_ids);
      CREATE INDEX ON places USING gin (licence_categories);

      -- The totals of nationwide lists: counting their rows costs more than finding a page.
      -- An empty brand_id or licence_category stands for "any".
      CREATE TABLE place_counts (
        kind text NOT NULL,
        brand_id text NOT NULL,
        licence_category text NOT NULL,
        place_count integer NOT NULL,
        PRIMARY KEY (brand_id, licence_category, kind)
      );

      CREATE FUNCTION update_place_counts() RETURNS trigger LANGUAGE plpgsql AS $$
      DECLARE
        count_change integer := TG_ARGV[0];
      BEGIN
        INSERT INTO place_counts
        SELECT kind, brand_id, licence_category, count_change * count(DISTINCT id)
        FROM changed_places,
          unnest(array_append(brand_ids, '')) AS brand_id,
          unnest(array_append(licence_categories, '')) AS licence_category
        GROUP BY kind, brand_id, licence_category
        ORDER BY kind, brand_id, licence_category
        ON CONFLICT (brand_id, licence_category, kind)
          DO UPDATE SET place_count = place_counts.place_count + excluded.place_count;
        RETURN NULL;
      END $$;

      -- Writers take turns, because two that update place_counts in opposite orders would deadlock.
      CREATE FUNCTION lock_place_counts() RETURNS trigger LANGUAGE plpgsql AS $$
      BEGIN
        LOCK TABLE place_counts IN SHARE ROW EXCLUSIVE MODE;
        RETURN NULL;
      END $$;

      CREATE TRIGGER lock_counts BEFORE INSERT OR UPDATE OR DELETE ON places
        EXECUTE FUNCTION lock_place_counts();
      CREATE TRIGGER count_inserted AFTER INSERT ON places REFERENCING NEW TABLE AS changed_places
        EXECUTE FUNCTION update_place_counts('1');
      CREATE TRIGGER count_deleted AFTER DELETE ON places REFERENCING OLD TABLE AS changed_places
        EXECUTE FUNCTION update_place_counts('-1');
      CREATE TRIGGER count_new_values AFTER UPDATE ON places REFERENCING NEW TABLE AS changed_places
        EXECUTE FUNCTION update_place_counts('1');
      CREATE TRIGGER count_old_values AFTER UPDATE ON places REFERENCING OLD TABLE AS changed_places
        EXECUTE FUNCTION update_place_counts('-1');
    `);
  }

  async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
      DROP TABLE places, place_counts;
      DROP FUNCTION update_place_counts, lock_place_counts;
    `);
  }
}
