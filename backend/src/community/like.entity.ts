import { Entity, PrimaryColumn } from 'typeorm';

@Entity('likes')
export class LikeEntity {
  @PrimaryColumn('uuid') postId!: string;
  @PrimaryColumn('uuid') userId!: string;
}
