import { Module } from '@nestjs/common';
import { ArticleService } from './article.service';
import { ArticlesController } from './articles.controller';
import { BrandService } from './brand.service';
import { BrandsController } from './brands.controller';
import { FavouriteService } from './favourite.service';
import { FavouritesController } from './favourites.controller';
import { ModelService } from './model.service';
import { ModelsController } from './models.controller';
import { PurchasePriceService } from './purchase-price.service';
import { PurchasePricesController } from './purchase-prices.controller';
import { ReviewService } from './review.service';
import { ReviewsController } from './reviews.controller';
import { SearchHistoryController } from './search-history.controller';
import { SearchHistoryService } from './search-history.service';
import { ViewService } from './view.service';

@Module({
  controllers: [
    ArticlesController,
    BrandsController,
    FavouritesController,
    ModelsController,
    PurchasePricesController,
    ReviewsController,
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
