import { findNearestCity } from '@hoverbook/core/geo/regions';
import type { NearbyPilot } from '@hoverbook/core/nearby/pilot';
import ListIcon from 'lucide-react-native/icons/list';
import MapIcon from 'lucide-react-native/icons/map';
import { useState } from 'react';
import { IconButton } from '../../components/IconButton';
import { CityPicker } from '../../components/map/CityPicker';
import { PagedList } from '../../components/PagedList';
import { Screen, ScrollContent } from '../../components/Screen';
import { Skeleton } from '../../components/Skeleton';
import { commonStrings } from '../../i18n/commonStrings';
import { nearbyStrings } from '../../i18n/nearbyStrings';
import { useStrings } from '../../i18n/strings';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { InboxButton } from './InboxButton';
import { NoPilots } from './NoPilots';
import { PilotCard } from './PilotCard';
import { PilotListHeader } from './PilotListHeader';
import { PilotMap } from './PilotMap';
import { SearchToolbar } from './SearchToolbar';
import { useNearbySearch } from './useNearbySearch';

const getPilotKey = (pilot: NearbyPilot) => pilot.userId;

/** What a member sees on the Nearby tab. */
export function NearbyPilots() {
  const t = useStrings(nearbyStrings);
  const tCommon = useStrings(commonStrings);
  const navigation = useAppNavigation();
  const search = useNearbySearch();
  const [prefersMap, setPrefersMap] = useState(false);
  const [isChoosingCity, setIsChoosingCity] = useState(false);
  const openCityPicker = () => setIsChoosingCity(true);

  function openPilot({ userId, distanceKm, pin }: NearbyPilot) {
    const city = pin ? findNearestCity(pin) : search.city;
    navigation.navigate('Pilot', {
      id: userId,
      cityCode: city?.code,
      ...(distanceKm !== null && { distanceKm }),
    });
  }

  function renderResults() {
    if (search.isAwaitingPosition) {
      return (
        <ScrollContent>
          <Skeleton />
        </ScrollContent>
      );
    }
    // The list also shows the map's failed and empty states.
    if (prefersMap && search.cell && (search.total > 0 || search.query.isFetching)) {
      return <PilotMap search={search} cell={search.cell} onOpenPilot={openPilot} />;
    }
    return (
      <PagedList
        key={`${search.radiusKm} ${search.city?.code}`}
        query={search.query}
        getKey={getPilotKey}
        renderItem={pilot => <PilotCard pilot={pilot} onPress={() => openPilot(pilot)} />}
        header={<PilotListHeader search={search} onChooseCity={openCityPicker} />}
        empty={<NoPilots search={search} onChooseCity={openCityPicker} />}
      />
    );
  }

  const actions = (
    <>
      {search.cell !== undefined && (
        <IconButton
          icon={prefersMap ? ListIcon : MapIcon}
          label={t(prefersMap ? 'showList' : 'showMap')}
          disabled={search.total === 0}
          onPress={() => setPrefersMap(!prefersMap)}
        />
      )}
      <InboxButton />
    </>
  );

  return (
    <Screen title={tCommon('tabNearby')} isTab actions={actions}>
      <SearchToolbar search={search} onChooseCity={openCityPicker} />
      {renderResults()}
      {isChoosingCity && (
        <CityPicker
          selectedCode={search.city?.code}
          onSelectCity={city => search.searchCity(city.code)}
          onClose={() => setIsChoosingCity(false)}
        />
      )}
    </Screen>
  );
}
