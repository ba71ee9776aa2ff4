import type { LicenceCategory } from '@hoverbook/core/exam/categories';
import type { Place, PlaceKind } from '@hoverbook/core/places/place';
import { Column, Entity, PrimaryGeneratedColumn } from 'typeorm';

@Entity('places')
export class PlaceEntity implements Place {
  @PrimaryGeneratedColumn('uuid') id!: string;
  @Column('text') kind!: PlaceKind;
  @Column('text') name!: string;
  @Column('text') phone!: string;
  @Column('text') address!: string;
  @Column('text') province!: string;
  @Column('text') city!: string;
  @Column('text') cityCode!: string;
  @Column('double precision') lat!: number;
  @Column('double precision') lng!: number;
  @Column('text', { array: true }) brandIds!: string[];
  @Column('text', { array: true }) licenceCategories!: LicenceCategory[];
  @Column('jsonb', { nullable: true }) en!: Place['en'];
}
