import type { PostStatus } from '@hoverbook/core/community/post';
import { Column, Entity, PrimaryColumn } from 'typeorm';

@Entity('posts')
export class PostEntity {
  @PrimaryColumn('uuid') id!: string;
  @Column('uuid', { nullable: true }) userId!: string | null;
  @Column('text') text!: string;
  @Column('text', { array: true }) images!: string[];
  @Column('text', { array: true }) modelIds!: string[];
  @Column('integer') likeCount!: number;
  @Column('integer') commentCount!: number;
  @Column('text') status!: PostStatus;
  /** Increases with each edit that changes the content. */
  @Column('integer') revision!: number;
  @Column('timestamptz') createdAt!: Date;
  @Column('timestamptz', { nullable: true }) editedAt!: Date | null;
}
