import type { MigrationInterface, QueryRunner } from 'typeorm';

export class Account1799000000001 implements MigrationInterface {
  async up(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
      CREATE TABLE users (
        id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
        email text NOT NULL UNIQUE,
        nickname text NOT NULL CHECK (char_length(nickname) BETWEEN 2 AND 20),
        needs_nickname boolean NOT NULL DEFAULT false,
        avatar_url text,
        role text NOT NULL DEFAULT 'member' CHECK (role IN ('member', 'editor')),
        city text,
        owned_model_ids text[] NOT NULL DEFAULT '{}',
        interests text[] NOT NULL DEFAULT '{}',
        share_location boolean NOT NULL DEFAULT false,
        created_at timestamptz NOT NULL
      );

      CREATE TABLE sessions (
        token_hash text PRIMARY KEY,
        user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
        expires_at timestamptz NOT NULL
      );
      CREATE INDEX ON sessions (user_id);

      CREATE TABLE sign_in_codes (
        email text PRIMARY KEY,
        code_hash text,
        sent_at timestamptz,
        code_failure_count integer NOT NULL DEFAULT 0,
        quota_date date NOT NULL,
        daily_code_count integer NOT NULL DEFAULT 0,
        daily_failure_count integer NOT NULL DEFAULT 0
      );

      CREATE TABLE shipped_content (
        kind text NOT NULL,
        id text NOT NULL,
        content_hash text,
        is_edited boolean NOT NULL DEFAULT false,
        PRIMARY KEY (kind, id)
      );
    `);
  }

  async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query('DROP TABLE shipped_content, sign_in_codes, sessions, users');
  }
}
