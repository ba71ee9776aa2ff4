import { Column, Entity, PrimaryColumn } from 'typeorm';

@Entity('favourites')
export class FavouriteEntity {
  @PrimaryColumn('uuid') userId!: string;
  @PrimaryColumn('text') modelId!: string;
  @Column('timestamptz') createdAt!: Date;
}
