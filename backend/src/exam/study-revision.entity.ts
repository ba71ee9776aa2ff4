import type { StudyContent, StudyContentKind } from '@hoverbook/core/exam/study-content';
import { Column, Entity, PrimaryColumn } from 'typeorm';

/** Every revision of every item of study content. The current ones form the changes feed. */
@Entity('study_revisions')
export class StudyRevisionEntity {
  @PrimaryColumn('bigint') sequence!: number;
  @Column('uuid') token!: string;
  @Column('text') kind!: StudyContentKind;
  @Column('text') itemId!: string;
  @Column('integer') revision!: number;
  /** Null for a deletion. */
  @Column('jsonb', { nullable: true }) content!: StudyContent[StudyContentKind] | null;
  @Column('boolean') isCurrent!: boolean;
}
