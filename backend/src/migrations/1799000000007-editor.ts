import type { MigrationInterface, QueryRunner } from 'typeorm';

export class Editor1799000000007 implements MigrationInterface {
  async up(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
      -- Finds the mock exams that contain a question, for its answer statistics.
      CREATE INDEX study_records_question_ids_idx ON study_records
        USING gin ((content -> 'questionIds')) WHERE kind = 'attempt';
    `);
  }

  async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query('DROP INDEX study_records_question_ids_idx');
  }
}
