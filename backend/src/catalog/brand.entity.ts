import type { BrandInput } from '@hoverbook/core/catalog/brand';
import { Column, Entity, PrimaryColumn } from 'typeorm';

@Entity('brands')
export class BrandEntity implements BrandInput {
  @PrimaryColumn('text') id!: string;
  @Column('text') name!: string;
  @Column('text', { array: true }) aliases!: string[];
  @Column('text', { nullable: true }) logoUrl!: string | null;
  @Column('integer') sortOrder!: number;
  @Column('jsonb') en!: BrandInput['en'];
}
