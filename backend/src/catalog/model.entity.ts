import type { ModelInput } from '@hoverbook/core/catalog/model-input';
import type { Scenario } from '@hoverbook/core/catalog/scenarios';
import type { SpecValues } from '@hoverbook/core/catalog/spec-dictionary';
import { Column, Entity, PrimaryColumn } from 'typeorm';

/** The view and star counters are not mapped, so that saving a model cannot overwrite them. */
@Entity('models')
export class ModelEntity {
  @PrimaryColumn('text') id!: string;
  @Column('text') brandId!: string;
  @Column('text') name!: string;
  @Column('text', { array: true }) aliases!: string[];
  @Column('text') description!: string;
  @Column('text', { array: true }) scenarios!: Scenario[];
  @Column('text', { nullable: true }) releaseDate!: string | null;
  @Column('date', { nullable: true }) releaseStartDate!: string | null;
  @Column('date') figuresAsOf!: string;
  @Column('bigint', { nullable: true }) retailPriceFen!: number | null;
  @Column('bigint', { nullable: true }) priceMinFen!: number | null;
  @Column('bigint', { nullable: true }) priceMaxFen!: number | null;
  @Column('boolean') isPriceApproximate!: boolean;
  @Column('text', { array: true }) images!: string[];
  @Column('jsonb') specs!: SpecValues;
  @Column('text') specNote!: string;
  @Column('jsonb') en!: ModelInput['en'];
}
