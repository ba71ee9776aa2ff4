import {
  type PurchasePrice,
  type PurchasePriceInput,
  purchasePriceInputSchema,
  purchasePriceSchema,
} from '@hoverbook/core/catalog/member-data';
import { Body, Controller, Delete, Param, Post } from '@nestjs/common';
import { Access, Returns } from '../http/access';
import { CurrentMember, type Member } from '../http/request-values';
import { PurchasePriceService } from './purchase-price.service';

@Controller('purchase-prices')
export class PurchasePriceController {
  constructor(private readonly prices: PurchasePriceService) {}

  @Post()
  @Access('member')
  @Returns(200, purchasePriceSchema)
  savePrice(
    @Body({ schema: purchasePriceInputSchema }) input: PurchasePriceInput,
    @CurrentMember() member: Member,
  ): Promise<PurchasePrice> {
    return this.prices.savePrice(member.id, input);
  }

  @Delete(':id')
  @Access('member')
  @Returns(204)
  deletePrice(
    @Param('id', { schema: purchasePriceSchema.shape.id }) id: string,
    @CurrentMember() member: Member,
  ): Promise<void> {
    return this.prices.deletePrice(member, id);
  }
}
