import { getDistanceKm } from '@hoverbook/core/geo/distance';
import type { Place } from '@hoverbook/core/places/place';
import type { PlaceFilters } from '@hoverbook/core/places/place-query';
import type { ReactElement, ReactNode } from 'react';
import { Column } from '../../components/Layout';
import { PagedList } from '../../components/PagedList';
import { Text } from '../../components/Text';
import { placeStrings } from '../../i18n/placeStrings';
import { useStrings } from '../../i18n/strings';
import { useListPlacesInfiniteQuery } from '../../store/places/placesApi';
import type { PositionStatus } from '../../store/places/usePosition';
import { useOfflineCopy } from '../../store/useOfflineCopy';

export interface PlaceResultsProps {
  filters: PlaceFilters;
  positionStatus: PositionStatus;
  notice: ReactNode;
  empty: ReactElement;
  renderCard(place: Place): ReactElement;
}

const getPlaceId = (place: Place) => place.id;

export function PlaceList({
  filters,
  positionStatus,
  notice,
  empty,
  renderCard,
}: PlaceResultsProps) {
  const t = useStrings(placeStrings);
  const query = useOfflineCopy(useListPlacesInfiniteQuery(filters));
  const { position, isApproximate } = positionStatus;
  const total = query.currentData?.pages[0]?.total;
  const items = query.currentData?.pages.flatMap(page => page.items);
  // The server sorts from the center of the user's cell; only the phone has the exact position.
  if (position) {
    items?.sort(
      (first, second) => getDistanceKm(position, first) - getDistanceKm(position, second),
    );
  }

  const header = total ? (
    <Column gap="md">
      {notice}
      <Text variant="caption" color="hint">
        {t('resultCount', { count: total })}
        {position && ` · ${t(isApproximate ? 'approximate' : 'nearestFirst')}`}
      </Text>
    </Column>
  ) : undefined;

  return (
    <PagedList
      query={{ ...query, currentData: items && { pages: [{ items }] } }}
      getKey={getPlaceId}
      renderItem={renderCard}
      header={header}
      empty={empty}
    />
  );
}
