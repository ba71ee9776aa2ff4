import { slicePage } from '@hoverbook/core/common/paging';
import { commonRefusals } from '@hoverbook/core/common/refusal';
import { getDistanceKm } from '@hoverbook/core/geo/distance';
import { findCity } from '@hoverbook/core/geo/regions';
import { placeSchema } from '@hoverbook/core/places/place';
import { placeQuerySchema } from '@hoverbook/core/places/place-query';
import { SAMPLE_PLACES } from '../../../core/test/sample-places';
import { parseInput, type ServerContext } from './serverContext';

function matchesQuery(place, query) {
  const searchedText = [place.name, place.address, place.en?.name, place.en?.address].join(' ');
  return (
    (!query.kind || place.kind === query.kind) &&
    (!query.provinceCode || findCity(place.cityCode).provinceCode === query.provinceCode) &&
    (!query.cityCode || place.cityCode === query.cityCode) &&
    (!query.brandId || place.brandIds.includes(query.brandId)) &&
    (!query.licenceCategory || place.licenceCategories.includes(query.licenceCategory)) &&
    (!query.searchText || searchedText.normalize('NFKC').toLowerCase().includes(query.searchText))
  );
}

export function addPlaceRoutes({ app }: ServerContext) {
  const places = [...SAMPLE_PLACES];

  app.get('/places', request => {
    const query = parseInput(placeQuerySchema, request.req.query());
    const matches = places
      .filter(place => matchesQuery(place, query))
      .map(place => ({
        ...place,
        distanceKm: query.origin ? getDistanceKm(query.origin, place) : null,
      }))
      .sort((first, second) =>
        query.origin
          ? first.distanceKm - second.distanceKm
          : first.cityCode.localeCompare(second.cityCode) || first.name.localeCompare(second.name),
      );
    return request.json(slicePage(query, matches));
  });

  app.get('/places/:id', request => {
    const id = parseInput(placeSchema.shape.id, request.req.param('id'));
    const place = places.find(candidate => candidate.id === id);
    if (!place) throw commonRefusals.notFound();
    return request.json(place);
  });

  return { places };
}
