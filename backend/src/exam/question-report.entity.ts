import type { QuestionReportReason } from '@hoverbook/core/exam/question-report';
import { Column, Entity, PrimaryColumn } from 'typeorm';

@Entity('question_reports')
export class QuestionReportEntity {
  @PrimaryColumn('uuid') id!: string;
  @Column('text') questionId!: string;
  @Column('integer') revision!: number;
  /** Null for a visitor or a deleted account. */
  @Column('uuid', { nullable: true }) reporterId!: string | null;
  @Column('text') reason!: QuestionReportReason;
  @Column('text') text!: string;
  @Column('timestamptz') createdAt!: Date;
  @Column('timestamptz', { nullable: true }) resolvedAt!: Date | null;
}
