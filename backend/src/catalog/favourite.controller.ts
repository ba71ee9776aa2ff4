import { type FavouriteInput, favouriteInputSchema } from '@hoverbook/core/catalog/member-data';
import { type Model, modelSchema } from '@hoverbook/core/catalog/model';
import {
  createPageSchema,
  type Page,
  type PageQuery,
  pageQuerySchema,
} from '@hoverbook/core/common/paging';
import { contentIdSchema } from '@hoverbook/core/common/schemas';
import { Body, Controller, Delete, Get, Param, Post, Query } from '@nestjs/common';
import { Access, Returns } from '../http/access';
import { CurrentMember, type Member } from '../http/request-values';
import { FavouriteService } from './favourite.service';
import { ModelService } from './model.service';

@Controller('favourites')
export class FavouriteController {
  constructor(
    private readonly favourites: FavouriteService,
    private readonly models: ModelService,
  ) {}

  @Get()
  @Access('member')
  @Returns(200, createPageSchema(modelSchema))
  listFavourites(
    @Query({ schema: pageQuerySchema }) query: PageQuery,
    @CurrentMember() member: Member,
  ): Promise<Page<Model>> {
    return this.models.listFavouriteModels(member.id, query);
  }

  @Post()
  @Access('member')
  @Returns(204)
  addFavourite(
    @Body({ schema: favouriteInputSchema }) input: FavouriteInput,
    @CurrentMember() member: Member,
  ): Promise<void> {
    return this.favourites.addFavourite(member.id, input.modelId);
  }

  @Delete(':modelId')
  @Access('member')
  @Returns(204)
  removeFavourite(
    @Param('modelId', { schema: contentIdSchema }) modelId: string,
    @CurrentMember() member: Member,
  ): Promise<void> {
    return this.favourites.removeFavourite(member.id, modelId);
  }
}
