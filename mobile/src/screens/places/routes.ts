import { LICENCE_CATEGORIES, type LicenceCategory } from '@hoverbook/core/exam/categories';
import type { PlaceKind } from '@hoverbook/core/places/place';
import type { RouteTable } from '../../navigation/routeTable';

export type PlacesParamList = {
  Places: { kind: PlaceKind; brandId?: string; licenceCategory?: LicenceCategory };
  Place: { id: string };
};

export const placesRoutes: RouteTable<PlacesParamList> = {
  Places: {
    path: 'directory/:kind(dealer|repair|school)',
    load: () => import('./PlacesScreen'),
    parse: { licenceCategory: value => LICENCE_CATEGORIES.find(category => category === value) },
  },
  Place: { path: 'places/:id', load: () => import('./PlaceScreen') },
};
