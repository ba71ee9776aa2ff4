import type { MigrationInterface, QueryRunner } from 'typeorm';

export class Import1799000000008 implements MigrationInterface {
  async up(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
      CREATE TABLE import_jobs (
        id uuid PRIMARY KEY,
        editor_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
        kind text NOT NULL CHECK (kind IN ('questions', 'places')),
        summary jsonb NOT NULL,
        processed_count integer NOT NULL DEFAULT 0,
        saved_count integer,
        expires_at timestamptz NOT NULL
      );
      CREATE INDEX ON import_jobs (editor_id);

      CREATE TABLE import_entries (
        job_id uuid NOT NULL REFERENCES import_jobs ON DELETE CASCADE,
        position integer NOT NULL,
        outcome text NOT NULL
          CHECK (outcome IN ('added', 'outdated', 'duplicate', 'refused', 'note')),
        content json NOT NULL,
        PRIMARY KEY (job_id, position)
      );
    `);
  }

  async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query('DROP TABLE import_entries, import_jobs');
  }
}
