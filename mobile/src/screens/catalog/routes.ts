import type { ModelSort } from '@hoverbook/core/catalog/model-query';
import { type Scenario, SCENARIOS } from '@hoverbook/core/catalog/scenarios';
import type { RouteTable } from '../../navigation/routeTable';

export type CatalogParamList = {
  Search: undefined;
  ModelList: { brandId?: string; scenario?: Scenario; sort?: ModelSort } | undefined;
  Model: { id: string };
  ModelReviews: { modelId: string };
  ReviewForm: { modelId: string };
  PriceForm: { modelId: string };
  Compare: undefined;
  Rankings: undefined;
  Articles: undefined;
  Article: { id: string };
  Favourites: undefined;
  MyReviews: undefined;
};

export const catalogRoutes: RouteTable<CatalogParamList> = {
  Search: { path: 'search', load: () => import('./search/SearchScreen') },
  ModelList: {
    path: 'models',
    parse: { scenario: value => SCENARIOS.find(scenario => scenario === value) },
    load: () => import('./ModelListScreen'),
  },
  Model: { path: 'models/:id', load: () => import('./model/ModelScreen') },
  ModelReviews: {
    path: 'models/:modelId/reviews',
    load: () => import('./reviews/ModelReviewsScreen'),
  },
  ReviewForm: {
    path: 'models/:modelId/my-review',
    load: () => import('./reviews/ReviewFormScreen'),
  },
  PriceForm: { path: 'models/:modelId/my-price', load: () => import('./model/PriceFormScreen') },
  Compare: { path: 'compare', load: () => import('./compare/CompareScreen') },
  Rankings: { path: 'rankings', load: () => import('./RankingsScreen') },
  Articles: { path: 'articles', load: () => import('./articles/ArticlesScreen') },
  Article: { path: 'articles/:id', load: () => import('./articles/ArticleScreen') },
  Favourites: { path: 'favourites', load: () => import('./FavouritesScreen') },
  MyReviews: { path: 'my-reviews', load: () => import('./reviews/MyReviewsScreen') },
};
