import { getCell } from '@hoverbook/core/geo/cells';
import { findCity } from '@hoverbook/core/geo/regions';
import { AUTO_CITY, DEFAULT_RADIUS_KM } from '@hoverbook/core/nearby/pilot';
import { useState } from 'react';
import { useListNearbyPilotsInfiniteQuery } from '../../store/nearby/pilotApi';
import { useSharedPosition } from './useSharedPosition';

export type NearbySearch = ReturnType<typeof useNearbySearch>;

/** Searches the chosen city, else around the phone's position, else the city of its IP address. */
export function useNearbySearch() {
  const positionStatus = useSharedPosition();
  const { position, failure, isLocating } = positionStatus;
  const [radiusKm, setRadiusKm] = useState(DEFAULT_RADIUS_KM);
  const [chosenCityCode, setChosenCityCode] = useState<string>();

  const cell = position && !chosenCityCode ? getCell(position) : undefined;
  const isAwaitingPosition = isLocating && !position && !failure && !chosenCityCode;
  const query = useListNearbyPilotsInfiniteQuery(
    cell ? { cell, radius: radiusKm } : { city: chosenCityCode ?? AUTO_CITY },
    { skip: isAwaitingPosition },
  );
  const firstPage = query.currentData?.pages[0];
  const cityCode = chosenCityCode ?? firstPage?.cityCode;

  return {
    query,
    positionStatus,
    isAwaitingPosition,
    radiusKm,
    /** Undefined in a search by city. */
    cell,
    city: cityCode ? findCity(cityCode) : undefined,
    isCityChosen: chosenCityCode !== undefined,
    total: firstPage?.total ?? 0,
    setRadiusKm,
    searchCity: (code: string) => setChosenCityCode(code),
    searchAroundPosition() {
      setChosenCityCode(undefined);
      void positionStatus.requestPosition();
    },
  };
}
