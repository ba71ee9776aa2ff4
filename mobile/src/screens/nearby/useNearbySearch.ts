import { MINUTE_MS } from '@hoverbook/core/common/time';
import { getCell } from '@hoverbook/core/geo/cells';
import { findCity } from '@hoverbook/core/geo/regions';
import { AUTO_CITY, DEFAULT_RADIUS_KM } from '@hoverbook/core/nearby/pilot';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import { useDevice } from '../../device/DeviceContext';
import { selectIsForeground } from '../../store/environmentSlice';
import { useAppSelector } from '../../store/hooks';
import { useListNearbyPilotsInfiniteQuery } from '../../store/nearby/pilotApi';
import { useSharedPosition } from './useSharedPosition';

// Each request counts toward the daily quota, so a brief visit to a profile does not cause one.
const MAX_RESULT_AGE_MS = 5 * MINUTE_MS;

export type NearbySearch = ReturnType<typeof useNearbySearch>;

/** Searches the chosen city, else around the phone's position, else the city of its IP address. */
export function useNearbySearch() {
  const device = useDevice();
  const isForeground = useAppSelector(selectIsForeground);
  const isScreenVisible = useIsFocused() && isForeground;
  const positionStatus = useSharedPosition(isScreenVisible);
  const { position, failure, isLocating } = positionStatus;
  const [radiusKm, setRadiusKm] = useState(DEFAULT_RADIUS_KM);
  const [chosenCityCode, setChosenCityCode] = useState<string>();

  const cell = position && !chosenCityCode ? getCell(position) : undefined;
  const isAwaitingPosition = isLocating && !position && !failure && !chosenCityCode;
  const query = useListNearbyPilotsInfiniteQuery(
    cell ? { cell, radius: radiusKm } : { city: chosenCityCode ?? AUTO_CITY },
    { skip: isAwaitingPosition, refetchOnReconnect: isScreenVisible },
  );

  const refetchStaleResults = useEffectEvent(() => {
    const ageMs = device.getTimeMs() - (query.fulfilledTimeStamp ?? 0);
    if (query.isError || (query.isSuccess && ageMs > MAX_RESULT_AGE_MS)) void query.refetch();
  });
  useEffect(() => {
    if (isScreenVisible) refetchStaleResults();
  }, [isScreenVisible]);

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
