import type { PurchasePrice, PurchasePriceInput } from '@hoverbook/core/catalog/member-data';
import { convertToFen, convertToYuan } from '@hoverbook/core/catalog/prices';
import { findPurchasePriceRefusal } from '@hoverbook/core/catalog/purchase-prices';
import { Injectable } from '@nestjs/common';
import { DataSource } from 'typeorm';
import type { Member } from '../http/request-values';
import { Clock } from '../platform/clock';
import { deleteOwnedRecord } from './delete-owned-record';
import { ModelService } from './model.service';
import { PurchasePriceEntity } from './purchase-price.entity';

function convertToPurchasePrice({
  priceFen,
  createdAt,
  ...fields
}: PurchasePriceEntity): PurchasePrice {
  return { ...fields, priceCny: convertToYuan(priceFen), createdAt: createdAt.toISOString() };
}

@Injectable()
export class PurchasePriceService {
  constructor(
    private readonly dataSource: DataSource,
    private readonly clock: Clock,
    private readonly models: ModelService,
  ) {}

  async findOwnPrice(userId: string, modelId: string): Promise<PurchasePrice | null> {
    const price = await this.dataSource.manager.findOneBy(PurchasePriceEntity, { userId, modelId });
    return price && convertToPurchasePrice(price);
  }

  /** Creates the member's report for the model, or edits the existing one. */
  async savePrice(userId: string, input: PurchasePriceInput): Promise<PurchasePrice> {
    const { modelId, priceCny, purchasedOn } = input;
    const { retailPriceCny } = await this.models.getModel(modelId);
    const today = this.clock.getToday();
    const refusal = findPurchasePriceRefusal(input, retailPriceCny, today);
    if (refusal) throw refusal;

    const priceFen = convertToFen(priceCny);
    const [{ id, createdAt }] = await this.dataSource.query<[{ id: string; createdAt: Date }]>(
      `INSERT INTO purchase_prices (user_id, model_id, price_fen, purchased_on, created_at)
         VALUES ($1, $2, $3, $4, $5)
         ON CONFLICT (user_id, model_id)
           DO UPDATE SET price_fen = excluded.price_fen, purchased_on = excluded.purchased_on
         RETURNING id, created_at AS "createdAt"`,
      [userId, modelId, priceFen, purchasedOn, this.clock.getDate()],
    );
    return convertToPurchasePrice({ id, modelId, userId, priceFen, purchasedOn, createdAt });
  }

  deletePrice(member: Member, id: string): Promise<void> {
    return deleteOwnedRecord(this.dataSource.manager, PurchasePriceEntity, id, member);
  }
}
