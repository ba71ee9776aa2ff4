import { Module } from '@nestjs/common';
import { ArticleService } from './article.service';
import { ArticleController } from './article.controller';
import { BrandService } from './brand.service';
import { BrandController } from './brand.controller';
import { FavouriteService } from './favourite.service';
import { FavouriteController } from './favourite.controller';
import { ModelService } from './model.service';
import { ModelController } from './model.controller';
import { PurchasePriceService } from './purchase-price.service';
import { PurchasePriceController } from './purchase-price.controller';
import { ReviewService } from './review.service';
import { ReviewController } from './review.controller';
import { SearchHistoryController } from './search-history.controller';
import { SearchHistoryService } from './search-history.service';
import { ViewService } from './view.service';

@Module({
  controllers: [
    ArticleController,
    BrandController,
    FavouriteController,
    ModelController,
    PurchasePriceController,
    ReviewController,
    SearchHistoryController,
  ],
  providers: [
    ArticleService,
    BrandService,
    FavouriteService,
    ModelService,
    PurchasePriceService,
    ReviewService,
    SearchHistoryService,
    ViewService,
  ],
  exports: [ArticleService, BrandService, ModelService],
})
export class CatalogModule {}
