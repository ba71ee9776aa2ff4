import { MAX_PAGE_SIZE, type Page } from '@hoverbook/core/common/paging';
import { getEnclosingArea } from '@hoverbook/core/geo/camera';
import { getCell, getCellCenter } from '@hoverbook/core/geo/cells';
import type { Coordinate } from '@hoverbook/core/geo/coordinate';
import { getDistanceKm } from '@hoverbook/core/geo/distance';
import { findNearestCity } from '@hoverbook/core/geo/regions';
import type { Place } from '@hoverbook/core/places/place';
import { skipToken } from '@reduxjs/toolkit/query/react';
import { useState } from 'react';
import { MapView } from '../../components/map/MapView';
import { QueryView } from '../../components/QueryView';
import { ScrollContent } from '../../components/Screen';
import { useLanguage } from '../../i18n/strings';
import { useListPlacesInfiniteQuery } from '../../store/places/placesApi';
import { useOfflineCopy } from '../../store/useOfflineCopy';
import { createPlacePin } from './placeDisplay';
import type { PlaceResultsProps } from './PlaceList';

const MIN_AREA_RADIUS_KM = 6;
const CITY_SCALE_KM = 30;
const PROVINCE_SCALE_KM = 600;

interface LoadedMapProps extends PlaceResultsProps {
  page: Page<Place>;
  firstPlace: Place;
}

function LoadedMap(props: LoadedMapProps) {
  const { page, firstPlace, filters, positionStatus, notice, renderCard } = props;
  const { position, failure } = positionStatus;
  const language = useLanguage();
  const [selectedPlace, setSelectedPlace] = useState(failure ? undefined : firstPlace);
  const [movedCenter, setMovedCenter] = useState<Coordinate>();

  // `data` keeps the pins of the previous center on the map while those of the next one load.
  const { data: movedData } = useListPlacesInfiniteQuery(
    movedCenter && page.total > page.items.length
      ? { ...filters, ...movedCenter, pageSize: MAX_PAGE_SIZE }
      : skipToken,
  );
  const places = (movedData?.pages[0] ?? page).items;

  const scaleKm = filters.province ? PROVINCE_SCALE_KM : CITY_SCALE_KM;
  const framedCoordinates = [...page.items, ...(position ? [position] : [])].filter(
    coordinate => getDistanceKm(firstPlace, coordinate) <= scaleKm,
  );
  const isPositionFramed = position !== undefined && framedCoordinates.includes(position);

  return (
    <MapView
      area={getEnclosingArea(framedCoordinates, MIN_AREA_RADIUS_KM)}
      pins={places.map(place => createPlacePin(place, language))}
      selectedPinId={selectedPlace?.id}
      onSelectPin={pinId => setSelectedPlace(places.find(place => place.id === pinId))}
      position={position}
      rings={{ center: isPositionFramed ? position : findNearestCity(firstPlace).center }}
      hasCard
      onCameraChange={({ center }) => setMovedCenter(getCellCenter(getCell(center)))}
    >
      {selectedPlace ? renderCard(selectedPlace) : notice}
    </MapView>
  );
}

export function PlaceMap(props: PlaceResultsProps) {
  const query = useOfflineCopy(
    useListPlacesInfiniteQuery({ ...props.filters, pageSize: MAX_PAGE_SIZE }),
  );
  const page = query.currentData?.pages[0];
  const firstPlace = page?.items[0];
  if (page && firstPlace) {
    // The key clears the selection on a position failure, so that its notice replaces the card.
    return (
      <LoadedMap
        key={props.positionStatus.failure}
        {...props}
        page={page}
        firstPlace={firstPlace}
      />
    );
  }
  return (
    <ScrollContent>
      <QueryView query={query}>{() => props.empty}</QueryView>
    </ScrollContent>
  );
}
