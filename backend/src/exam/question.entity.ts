import type { LicenceCategory } from '@hoverbook/core/exam/categories';
import type { Chapter } from '@hoverbook/core/exam/chapters';
import type { Question, QuestionStatus, QuestionType } from '@hoverbook/core/exam/question';
import { Column, Entity, PrimaryColumn } from 'typeorm';

/** The current revision of each question, for queries. Only `saveQuestions` writes it. */
@Entity('questions')
export class QuestionEntity {
  @PrimaryColumn('text') id!: string;
  @Column('jsonb') content!: Question;
  @Column('text', { select: false }) searchText!: string;

  // PostgreSQL generates these from `content`.
  @Column('integer') sortOrder!: number;
  @Column('text') status!: QuestionStatus;
  @Column('text') type!: QuestionType;
  @Column('text') chapter!: Chapter;
  @Column('jsonb') categories!: LicenceCategory[];
  @Column('integer') yearTag!: number;
  @Column('text', { nullable: true }) keyPointId!: string | null;
}
