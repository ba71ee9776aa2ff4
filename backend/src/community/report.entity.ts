import { Column, Entity, PrimaryColumn } from 'typeorm';

@Entity('reports')
export class ReportEntity {
  @PrimaryColumn('uuid') id!: string;
  @Column('uuid') postId!: string;
  @Column('uuid', { nullable: true }) reporterId!: string | null;
  @Column('text') reason!: string;
  @Column('text') reportedText!: string;
  /** The post's revision when an editor decided on this report. Null while the report is open. */
  @Column('integer', { nullable: true }) reviewedRevision!: number | null;
  @Column('timestamptz') createdAt!: Date;
}
