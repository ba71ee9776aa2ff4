import type { MigrationInterface, QueryRunner } from 'typeorm';

export class Community1799000000006 implements MigrationInterface {
  async up(queryRunner: QueryRunner): Promise<void> {
    // The created_at columns that cursors hold have millisecond precision, as JavaScript's Date does.
    await queryRunner.query(`
      CREATE TABLE uploads (
        url text PRIMARY KEY,
        uploader_id uuid REFERENCES users ON DELETE SET NULL,
        status text NOT NULL CHECK (status IN ('pending', 'attached', 'released')),
        created_at timestamptz NOT NULL
      );
      CREATE INDEX ON uploads (uploader_id, created_at);
      CREATE INDEX ON uploads (status, created_at) WHERE status <> 'attached';

      CREATE TABLE posts (
        id uuid PRIMARY KEY,
        user_id uuid REFERENCES users ON DELETE SET NULL,
        text text NOT NULL CHECK (char_length(text) <= 2000),
        images text[] NOT NULL DEFAULT '{}' CHECK (cardinality(images) <= 9),
        model_ids text[] NOT NULL DEFAULT '{}' CHECK (cardinality(model_ids) <= 5),
        like_count integer NOT NULL DEFAULT 0 CHECK (like_count >= 0),
        comment_count integer NOT NULL DEFAULT 0 CHECK (comment_count >= 0),
        status text NOT NULL DEFAULT 'visible'
          CHECK (status IN ('visible', 'reported', 'hidden', 'deleted')),
        revision integer NOT NULL DEFAULT 1,
        created_at timestamptz(3) NOT NULL,
        edited_at timestamptz,
        CHECK ((text = '') = (status = 'deleted'))
      );
      CREATE INDEX ON posts (created_at, id) WHERE status = 'visible';
      CREATE INDEX ON posts (created_at, id) WHERE status = 'reported';
      CREATE INDEX ON posts (user_id, created_at, id);

      CREATE TABLE hot_scores (
        post_id uuid NOT NULL REFERENCES posts ON DELETE CASCADE,
        version bigint NOT NULL,
        score bigint NOT NULL,
        replaced_in_version bigint,
        replaced_at timestamptz,
        PRIMARY KEY (post_id, version),
        CHECK ((replaced_in_version IS NULL) = (replaced_at IS NULL))
      );
      CREATE UNIQUE INDEX ON hot_scores (post_id) WHERE replaced_in_version IS NULL;
      CREATE INDEX ON hot_scores (score, post_id) WHERE replaced_in_version IS NULL;
      CREATE INDEX ON hot_scores (replaced_in_version) WHERE replaced_in_version IS NOT NULL;
      CREATE INDEX ON hot_scores (replaced_at) WHERE replaced_at IS NOT NULL;

      CREATE TABLE hot_score_counter (version bigint NOT NULL);
      INSERT INTO hot_score_counter VALUES (0);

      CREATE TABLE likes (
        post_id uuid NOT NULL REFERENCES posts ON DELETE CASCADE,
        user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
        PRIMARY KEY (post_id, user_id)
      );
      CREATE INDEX ON likes (user_id);

      CREATE TABLE comments (
        id uuid PRIMARY KEY,
        post_id uuid NOT NULL REFERENCES posts ON DELETE CASCADE,
        user_id uuid REFERENCES users ON DELETE SET NULL,
        text text NOT NULL CHECK (char_length(text) BETWEEN 1 AND 500),
        created_at timestamptz(3) NOT NULL
      );
      CREATE INDEX ON comments (post_id, created_at, id);
      CREATE INDEX ON comments (user_id);

      CREATE TABLE reports (
        id uuid PRIMARY KEY,
        post_id uuid NOT NULL REFERENCES posts ON DELETE CASCADE,
        reporter_id uuid REFERENCES users ON DELETE SET NULL,
        reason text NOT NULL CHECK (char_length(reason) BETWEEN 1 AND 200),
        reported_text text NOT NULL,
        reviewed_revision integer,
        created_at timestamptz NOT NULL
      );
      CREATE UNIQUE INDEX ON reports (post_id, reporter_id, coalesce(reviewed_revision, 0));
      CREATE INDEX ON reports (reporter_id);
    `);
  }

  async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(
      'DROP TABLE reports, comments, likes, hot_score_counter, hot_scores, posts, uploads',
    );
  }
}
