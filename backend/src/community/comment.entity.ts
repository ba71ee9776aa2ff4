import { Column, Entity, PrimaryColumn } from 'typeorm';

@Entity('comments')
export class CommentEntity {
  @PrimaryColumn('uuid') id!: string;
  @Column('uuid') postId!: string;
  @Column('uuid', { nullable: true }) userId!: string | null;
  @Column('text') text!: string;
  @Column('timestamptz') createdAt!: Date;
}
