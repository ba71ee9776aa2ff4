import { Column, Entity, PrimaryColumn } from 'typeorm';

@Entity('search_history')
export class SearchHistoryEntity {
  @PrimaryColumn('uuid') userId!: string;
  @PrimaryColumn('text') queryKey!: string;
  @Column('text') query!: string;
  @Column('timestamptz') createdAt!: Date;
}
