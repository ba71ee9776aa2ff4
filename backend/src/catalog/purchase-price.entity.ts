import { Column, Entity, PrimaryGeneratedColumn } from 'typeorm';

@Entity('purchase_prices')
export class PurchasePriceEntity {
  @PrimaryGeneratedColumn('uuid') id!: string;
  @Column('text') modelId!: string;
  @Column('uuid', { nullable: true }) userId!: string | null;
  @Column('bigint') priceFen!: number;
  @Column('date') purchasedOn!: string;
  @Column('timestamptz') createdAt!: Date;
}
