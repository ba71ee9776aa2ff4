import { Column, Entity, PrimaryGeneratedColumn } from 'typeorm';

@Entity('reviews')
export class ReviewEntity {
  @PrimaryGeneratedColumn('uuid') id!: string;
  @Column('text') modelId!: string;
  @Column('uuid', { nullable: true }) userId!: string | null;
  @Column('integer') stars!: number;
  @Column('text') text!: string;
  @Column('timestamptz') createdAt!: Date;
}
