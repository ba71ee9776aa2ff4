import type { MigrationInterface, QueryRunner } from 'typeorm';

const MODELS_SQL = `
  CREATE TABLE brands (
    id text PRIMARY KEY,
    name text NOT NULL CHECK (name <> ''),
    aliases text[] NOT NULL,
    logo_url text,
    sort_order integer NOT NULL,
    en jsonb NOT NULL
  );

  CREATE TABLE models (
    id text PRIMARY KEY,
    brand_id text NOT NULL REFERENCES brands,
    name text COLLATE "C" NOT NULL CHECK (name <> ''),
    aliases text[] NOT NULL,
    description text NOT NULL,
    scenarios text[] NOT NULL CHECK (cardinality(scenarios) > 0),
    release_date text,
    release_start_date date,
    figures_as_of date NOT NULL,
    retail_price_fen bigint CHECK (retail_price_fen > 0),
    price_min_fen bigint CHECK (price_min_fen <= retail_price_fen),
    price_max_fen bigint CHECK (price_max_fen >= retail_price_fen),
    is_price_approximate boolean NOT NULL,
    images text[] NOT NULL,
    specs jsonb NOT NULL,
    spec_note text NOT NULL,
    en jsonb NOT NULL,
    views_total bigint NOT NULL DEFAULT 0,
    -- Always the number of this model's counted rows in model_views.
    views_30d integer NOT NULL DEFAULT 0 CHECK (views_30d >= 0),
    star_counts integer[] NOT NULL DEFAULT '{0,0,0,0,0}',
    rating_avg double precision NOT NULL GENERATED ALWAYS AS (
      (star_counts[1] + 2 * star_counts[2] + 3 * star_counts[3] + 4 * star_counts[4]
        + 5 * star_counts[5])::double precision
      / greatest(star_counts[1] + star_counts[2] + star_counts[3] + star_counts[4]
        + star_counts[5], 1)
    ) STORED
  );
  CREATE INDEX ON models (views_30d DESC, rating_avg DESC, name, id);
  CREATE INDEX ON models (views_total DESC, rating_avg DESC, name, id);
  CREATE INDEX ON models (retail_price_fen, name, id);
  CREATE INDEX ON models (retail_price_fen DESC NULLS LAST, name, id);
  CREATE INDEX ON models (release_start_date DESC NULLS LAST, name, id);
  CREATE INDEX ON models (brand_id);

  CREATE TABLE articles (
    id text PRIMARY KEY,
    type text NOT NULL CHECK (type IN ('review', 'news', 'comparison', 'hands-on', 'launch')),
    title text NOT NULL CHECK (title <> ''),
    summary text NOT NULL,
    body_markdown text NOT NULL,
    cover_url text NOT NULL,
    model_ids text[] NOT NULL,
    published_at timestamptz NOT NULL,
    en jsonb NOT NULL,
    search_text text NOT NULL
  );
  CREATE INDEX ON articles (published_at DESC, id);
  CREATE INDEX ON articles USING gin (model_ids);
`;

const SEARCH_SQL = `
  -- Every substring of one or two characters. Trigrams cannot serve a two-character Chinese word.
  -- The high cost makes the planner use the index instead of calling this for each row.
  CREATE FUNCTION list_search_grams(search_text text) RETURNS text[]
  LANGUAGE sql IMMUTABLE STRICT COST 1000 AS $$
    SELECT array_agg(DISTINCT substr(word, start_index, gram_length))
    FROM unnest(string_to_array(search_text, ' ')) AS word,
      generate_series(1, char_length(word)) AS start_index,
      generate_series(1, 2) AS gram_length
  $$;

  -- What a search filters by. Unlike models, it is narrow and is not rewritten by each view.
  CREATE TABLE model_search (
    model_id text PRIMARY KEY REFERENCES models ON DELETE CASCADE,
    retail_price_fen bigint,
    weight_g double precision,
    brand_id text NOT NULL,
    scenarios text[] NOT NULL,
    search_text text COLLATE "C" NOT NULL
  );
  CREATE INDEX ON model_search USING gin (list_search_grams(search_text)) WITH (fastupdate = off);
`;

const MODEL_COUNTS_SQL = `
  -- The totals of lists by brand and scenario. An empty brand_id or scenario stands for "any".
  CREATE TABLE model_counts (
    brand_id text NOT NULL,
    scenario text NOT NULL,
    model_count integer NOT NULL,
    PRIMARY KEY (brand_id, scenario)
  );

  -- Every call locks the ('', '') row first, so concurrent writers cannot deadlock here.
  CREATE FUNCTION add_model_counts(model models, count_change integer) RETURNS void
  LANGUAGE sql AS $$
    INSERT INTO model_counts
    SELECT DISTINCT brand_id, scenario, count_change
    FROM unnest(ARRAY['', model.brand_id]) AS brand_id,
      unnest(array_append(model.scenarios, '')) AS scenario
    ORDER BY brand_id, scenario
    ON CONFLICT (brand_id, scenario)
      DO UPDATE SET model_count = model_counts.model_count + excluded.model_count
  $$;

  CREATE FUNCTION update_model_counts() RETURNS trigger LANGUAGE plpgsql AS $$
  BEGIN
    IF TG_OP <> 'INSERT' THEN PERFORM add_model_counts(OLD, -1); END IF;
    IF TG_OP <> 'DELETE' THEN PERFORM add_model_counts(NEW, 1); END IF;
    RETURN NULL;
  END $$;
  CREATE TRIGGER count_models AFTER INSERT OR DELETE OR UPDATE OF brand_id, scenarios ON models
    FOR EACH ROW EXECUTE FUNCTION update_model_counts();
`;

const USER_ACTIVITY_SQL = `
  CREATE TABLE model_views (
    model_id text NOT NULL REFERENCES models ON DELETE CASCADE,
    viewed_on date NOT NULL,
    user_id uuid REFERENCES users ON DELETE SET NULL,
    device_id uuid,
    -- False for a row that only records another identity of a viewer who was already counted.
    is_counted boolean NOT NULL DEFAULT true,
    UNIQUE (model_id, viewed_on, device_id)
  );
  CREATE UNIQUE INDEX ON model_views (user_id, model_id, viewed_on) WHERE user_id IS NOT NULL;
  CREATE INDEX ON model_views (viewed_on);

  CREATE TABLE purchase_prices (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    model_id text NOT NULL REFERENCES models ON DELETE CASCADE,
    user_id uuid REFERENCES users ON DELETE SET NULL,
    price_fen bigint NOT NULL CHECK (price_fen > 0),
    purchased_on date NOT NULL,
    created_at timestamptz NOT NULL,
    UNIQUE (user_id, model_id)
  );
  CREATE INDEX ON purchase_prices (model_id, purchased_on) INCLUDE (price_fen);

  CREATE TABLE reviews (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    model_id text NOT NULL REFERENCES models ON DELETE CASCADE,
    user_id uuid REFERENCES users ON DELETE SET NULL,
    stars integer NOT NULL CHECK (stars BETWEEN 1 AND 5),
    text text NOT NULL CHECK (char_length(text) <= 1000),
    created_at timestamptz NOT NULL,
    UNIQUE (user_id, model_id)
  );
  CREATE INDEX ON reviews (model_id, created_at DESC, id);

  CREATE FUNCTION update_star_counts() RETURNS trigger LANGUAGE plpgsql AS $$
  BEGIN
    IF TG_OP <> 'INSERT' THEN
      UPDATE models SET star_counts[OLD.stars] = star_counts[OLD.stars] - 1 WHERE id = OLD.model_id;
    END IF;
    IF TG_OP <> 'DELETE' THEN
      UPDATE models SET star_counts[NEW.stars] = star_counts[NEW.stars] + 1 WHERE id = NEW.model_id;
    END IF;
    RETURN NULL;
  END $$;
  CREATE TRIGGER count_stars AFTER INSERT OR DELETE OR UPDATE OF stars ON reviews
    FOR EACH ROW EXECUTE FUNCTION update_star_counts();

  CREATE TABLE favourites (
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    model_id text NOT NULL REFERENCES models ON DELETE CASCADE,
    created_at timestamptz NOT NULL,
    PRIMARY KEY (user_id, model_id)
  );
  CREATE INDEX ON favourites (model_id);

  CREATE TABLE search_history (
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    query_key text NOT NULL,
    query text NOT NULL,
    created_at timestamptz NOT NULL,
    PRIMARY KEY (user_id, query_key)
  );
`;

export class Catalog1799000000003 implements MigrationInterface {
  async up(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(MODELS_SQL + SEARCH_SQL + MODEL_COUNTS_SQL + USER_ACTIVITY_SQL);
  }

  async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
      DROP FUNCTION add_model_counts;
      DROP TABLE search_history, favourites, reviews, purchase_prices, model_views, model_counts,
        model_search, articles, models, brands;
      DROP FUNCTION update_star_counts, update_model_counts, list_search_grams;
    `);
  }
}
