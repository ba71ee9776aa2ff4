import type { StudyRecord } from '@hoverbook/core/exam/study-upload';
import { Column, Entity, PrimaryColumn } from 'typeorm';

/** A member's append-only log of answers, bookmarks and finished attempts. */
@Entity('study_records')
export class StudyRecordEntity {
  @PrimaryColumn('uuid') userId!: string;
  @PrimaryColumn('uuid') id!: string;
  @Column('bigint') sequence!: number;
  @Column('uuid') token!: string;
  @Column('jsonb') content!: StudyRecord;

  // PostgreSQL generates these from `content`.
  @Column('text') kind!: StudyRecord['kind'];
  @Column('text', { nullable: true }) questionId!: string | null;
  @Column('bigint') logicalTime!: number;
}
