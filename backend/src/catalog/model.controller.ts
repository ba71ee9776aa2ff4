import { type OwnModelData, ownModelDataSchema } from '@hoverbook/core/catalog/member-data';
import {
  type Model,
  modelSchema,
  type ViewCounts,
  viewCountsSchema,
} from '@hoverbook/core/catalog/model';
import { type ModelQuery, modelQuerySchema } from '@hoverbook/core/catalog/model-query';
import { createPageSchema, type Page } from '@hoverbook/core/common/paging';
import { contentIdSchema } from '@hoverbook/core/common/schemas';
import { Controller, Get, Param, Post, Query } from '@nestjs/common';
import { Access, Returns } from '../http/access';
import { CurrentMember, DeviceId, type Member } from '../http/request-values';
import { FavouriteService } from './favourite.service';
import { ModelService } from './model.service';
import { PurchasePriceService } from './purchase-price.service';
import { ReviewService } from './review.service';
import { ViewService } from './view.service';

@Controller('models')
export class ModelController {
  constructor(
    private readonly models: ModelService,
    private readonly views: ViewService,
    private readonly favourites: FavouriteService,
    private readonly reviews: ReviewService,
    private readonly prices: PurchasePriceService,
  ) {}

  @Get()
  @Access('public')
  @Returns(200, createPageSchema(modelSchema))
  listModels(@Query({ schema: modelQuerySchema }) query: ModelQuery): Promise<Page<Model>> {
    return this.models.listModels(query);
  }

  @Get(':id')
  @Access('public')
  @Returns(200, modelSchema)
  getModel(@Param('id', { schema: contentIdSchema }) id: string): Promise<Model> {
    return this.models.getModel(id);
  }

  @Post(':id/views')
  @Access('public')
  @Returns(200, viewCountsSchema)
  recordView(
    @Param('id', { schema: contentIdSchema }) id: string,
    @CurrentMember() member: Member | undefined,
    @DeviceId() deviceId: string | undefined,
  ): Promise<ViewCounts> {
    return this.views.recordView(id, { userId: member?.id, deviceId });
  }

  @Get(':id/mine')
  @Access('member')
  @Returns(200, ownModelDataSchema)
  async getOwnModelData(
    @Param('id', { schema: contentIdSchema }) id: string,
    @CurrentMember() member: Member,
  ): Promise<OwnModelData> {
    const [isFavourite, review, purchasePrice] = await Promise.all([
      this.favourites.isFavourite(member.id, id),
      this.reviews.findOwnReview(member.id, id),
      this.prices.findOwnPrice(member.id, id),
    ]);
    return { isFavourite, review, purchasePrice };
  }
}
