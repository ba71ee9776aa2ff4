import type {
  ImportEntry,
  ImportKind,
  ImportSummary,
  Outcome,
} from '@hoverbook/core/import/import-job';
import { Column, Entity, PrimaryColumn } from 'typeorm';

/** A preview, kept in the database so that any copy of the API can show and commit it. */
@Entity('import_jobs')
export class ImportJobEntity {
  @PrimaryColumn('uuid') id!: string;
  @Column('uuid') editorId!: string;
  @Column('text') kind!: ImportKind;
  @Column('jsonb') summary!: ImportSummary;
  @Column('integer') processedCount!: number;
  @Column('integer', { nullable: true }) savedCount!: number | null;
  @Column('timestamptz') expiresAt!: Date;
}

@Entity('import_entries')
export class ImportEntryEntity {
  @PrimaryColumn('uuid') jobId!: string;
  @PrimaryColumn('integer') position!: number;
  @Column('text') outcome!: Outcome;
  @Column('json') content!: ImportEntry;
}
