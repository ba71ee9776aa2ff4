import { getCellCenter } from '@hoverbook/core/geo/cells';
import type { NearbyPilot } from '@hoverbook/core/nearby/pilot';
import Drone from 'lucide-react-native/icons/drone';
import { useState } from 'react';
import { Button } from '../../components/Button';
import { MapView } from '../../components/map/MapView';
import { nearbyStrings } from '../../i18n/nearbyStrings';
import { useStrings } from '../../i18n/strings';
import { listLoadedItems } from '../../store/api';
import { PilotCard } from './PilotCard';
import type { NearbySearch } from './useNearbySearch';

interface PilotMapProps {
  search: NearbySearch;
  cell: string;
  onOpenPilot(pilot: NearbyPilot): void;
}

export function PilotMap({ search, cell, onOpenPilot }: PilotMapProps) {
  const t = useStrings(nearbyStrings);
  const { query, radiusKm, positionStatus } = search;
  const [selectedId, setSelectedId] = useState<string>();

  const center = getCellCenter(cell);
  const pilots = listLoadedItems(query.currentData);
  const selectedPilot = pilots.find(pilot => pilot.userId === selectedId);
  const pins = pilots.flatMap(({ userId, pin, nickname }) =>
    pin ? [{ id: userId, coordinate: pin, label: nickname, icon: Drone }] : [],
  );

  return (
    <MapView
      area={{ center, radiusKm }}
      rings={{ center, radiiKm: [radiusKm / 2, radiusKm] }}
      position={positionStatus.position}
      pins={pins}
      selectedPinId={selectedId}
      onSelectPin={setSelectedId}
    >
      {selectedPilot && (
        <PilotCard pilot={selectedPilot} onPress={() => onOpenPilot(selectedPilot)} />
      )}
      {!selectedPilot && query.hasNextPage && (
        <Button
          label={t('showMorePins', { count: pilots.length })}
          variant="secondary"
          compact
          loading={query.isFetchingNextPage}
          onPress={query.fetchNextPage}
        />
      )}
    </MapView>
  );
}
