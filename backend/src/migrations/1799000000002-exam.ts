import type { MigrationInterface, QueryRunner } from 'typeorm';

export class Exam1799000000002 implements MigrationInterface {
  async up(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
      CREATE TABLE study_revisions (
        sequence bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY,
        token uuid NOT NULL DEFAULT gen_random_uuid(),
        kind text NOT NULL,
        item_id text NOT NULL,
        revision integer NOT NULL CHECK (revision >= 1),
        content jsonb,
        is_current boolean NOT NULL DEFAULT true,
        UNIQUE (kind, item_id, revision)
      );
      CREATE UNIQUE INDEX ON study_revisions (kind, item_id) WHERE is_current;

      CREATE TABLE questions (
        id text PRIMARY KEY,
        content jsonb NOT NULL CHECK (jsonb_array_length(content -> 'answer') >= 1),
        search_text text NOT NULL,
        sort_order integer NOT NULL UNIQUE GENERATED ALWAYS AS ((content -> 'order')::integer) STORED,
        status text NOT NULL GENERATED ALWAYS AS (content ->> 'status') STORED
          CHECK (status IN ('published', 'draft', 'retired')),
        type text NOT NULL GENERATED ALWAYS AS (content ->> 'type') STORED
          CHECK (type IN ('single', 'multi', 'judge')),
        chapter text NOT NULL GENERATED ALWAYS AS (content ->> 'chapter') STORED,
        categories jsonb NOT NULL GENERATED ALWAYS AS (content -> 'categories') STORED,
        year_tag integer NOT NULL GENERATED ALWAYS AS ((content -> 'yearTag')::integer) STORED,
        key_point_id text GENERATED ALWAYS AS (content ->> 'keyPointId') STORED
      );
      CREATE INDEX ON questions (status, sort_order);
      CREATE INDEX ON questions (status, chapter, sort_order);
      CREATE INDEX ON questions (key_point_id);

      CREATE TABLE study_records (
        user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
        id uuid NOT NULL,
        sequence bigint NOT NULL GENERATED ALWAYS AS IDENTITY,
        token uuid NOT NULL DEFAULT gen_random_uuid(),
        content jsonb NOT NULL,
        kind text NOT NULL GENERATED ALWAYS AS (content ->> 'kind') STORED,
        question_id text GENERATED ALWAYS AS (content ->> 'questionId') STORED,
        logical_time bigint NOT NULL GENERATED ALWAYS AS ((content -> 'logicalTime')::bigint) STORED,
        PRIMARY KEY (user_id, id),
        UNIQUE (user_id, sequence)
      );
      CREATE INDEX ON study_records (user_id, logical_time) WHERE kind = 'attempt';
      CREATE INDEX ON study_records (question_id) WHERE kind = 'answer';

      CREATE TABLE question_reports (
        id uuid PRIMARY KEY,
        question_id text NOT NULL REFERENCES questions,
        revision integer NOT NULL,
        reporter_id uuid REFERENCES users ON DELETE SET NULL,
        reason text NOT NULL,
        text text NOT NULL CHECK (char_length(text) <= 500),
        created_at timestamptz NOT NULL,
        resolved_at timestamptz
      );
      CREATE INDEX ON question_reports (question_id) WHERE resolved_at IS NULL;
      CREATE INDEX ON question_reports (reporter_id);
    `);
  }

  async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(
      'DROP TABLE question_reports, study_records, questions, study_revisions',
    );
  }
}
