import type { Scenario } from '@hoverbook/core/catalog/scenarios';
import { Column, Entity, PrimaryColumn } from 'typeorm';

/** Derived from a model and its brand by `saveModel` and `saveBrand`. */
@Entity('model_search')
export class ModelSearchEntity {
  @PrimaryColumn('text') modelId!: string;
  @Column('bigint', { nullable: true }) retailPriceFen!: number | null;
  @Column('double precision', { nullable: true }) weightG!: number | null;
  @Column('text') brandId!: string;
  @Column('text', { array: true }) scenarios!: Scenario[];
  @Column('text') searchText!: string;
}
