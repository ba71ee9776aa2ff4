import { getCell, getCellCenter } from '@hoverbook/core/geo/cells';
import type { City, Province } from '@hoverbook/core/geo/regions';
import type { PlaceFilters } from '@hoverbook/core/places/place-query';
import List from 'lucide-react-native/icons/list';
import MapIcon from 'lucide-react-native/icons/map';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState } from 'react';
import { useBrandOptions } from '../../components/catalog/useBrandOptions';
import { EmptyState } from '../../components/EmptyState';
import { SearchField } from '../../components/form/SearchField';
import { useSearchQuery } from '../../components/form/useSearchQuery';
import { IconButton } from '../../components/IconButton';
import { CityPicker } from '../../components/map/CityPicker';
import { Screen } from '../../components/Screen';
import { placeStrings } from '../../i18n/placeStrings';
import { useStrings } from '../../i18n/strings';
import type { ScreenProps } from '../../navigation/routes';
import { usePosition } from '../../store/places/usePosition';
import { LocationNotice } from './LocationNotice';
import { PlaceCard } from './PlaceCard';
import { PLACE_SYMBOLS } from './placeDisplay';
import { PlaceFilterBar } from './PlaceFilterBar';
import { PlaceList } from './PlaceList';
import { PlaceMap } from './PlaceMap';

export default function PlacesScreen({ route: { params }, navigation }: ScreenProps<'Places'>) {
  const { kind, brandId, licenceCategory } = params;
  const t = useStrings(placeStrings);
  const positionStatus = usePosition();
  const brandOptions = useBrandOptions();
  const [{ province, city }, setRegion] = useState<{ province?: Province; city?: City }>({});
  const [typedText, setTypedText] = useState('');
  const searchText = useSearchQuery(typedText);
  const [isMapShown, setIsMapShown] = useState(false);
  const [isChoosingCity, setIsChoosingCity] = useState(false);

  const { position } = positionStatus;
  const region = city ?? province;
  const chosenFilters: PlaceFilters = {
    ...(kind === 'school' ? { licenceCategory } : { brandId }),
    province: province?.code,
    city: city?.code,
    q: searchText || undefined,
  };
  // Only the center of the user's cell leaves the phone.
  const filters = { kind, ...chosenFilters, ...(position && getCellCenter(getCell(position))) };

  const openCityPicker = () => setIsChoosingCity(true);

  function clearFilters() {
    navigation.setParams({ brandId: undefined, licenceCategory: undefined });
    setRegion({});
    setTypedText('');
  }

  function showNearest() {
    setRegion({});
    void positionStatus.requestPosition();
  }

  const empty = Object.values(chosenFilters).some(Boolean) ? (
    <EmptyState
      icon={SearchX}
      title={t('noMatchTitle')}
      message={t('noMatchMessage')}
      action={{ label: t('clearFilters'), onPress: clearFilters }}
    />
  ) : (
    <EmptyState
      {...PLACE_SYMBOLS[kind]}
      title={t(`${kind}EmptyTitle`)}
      message={t(`${kind}EmptyMessage`)}
    />
  );
  const Results = isMapShown ? PlaceMap : PlaceList;

  return (
    <Screen
      title={
        <SearchField placeholder={t('search')} value={typedText} onChangeText={setTypedText} />
      }
      actions={
        <IconButton
          icon={isMapShown ? List : MapIcon}
          color="accent"
          label={t(isMapShown ? 'showList' : 'showMap')}
          onPress={() => setIsMapShown(!isMapShown)}
        />
      }
    >
      <PlaceFilterBar
        params={params}
        region={region}
        positionStatus={positionStatus}
        brandOptions={brandOptions}
        onChangeParams={changes => navigation.setParams(changes)}
        onShowNearest={showNearest}
        onChooseCity={openCityPicker}
      />
      <Results
        key={JSON.stringify(filters)}
        filters={filters}
        positionStatus={positionStatus}
        notice={!region && <LocationNotice status={positionStatus} onChooseCity={openCityPicker} />}
        empty={empty}
        renderCard={place => (
          <PlaceCard place={place} position={position} brandOptions={brandOptions} />
        )}
      />
      {isChoosingCity && (
        <CityPicker
          selectedCode={region?.code}
          onSelectCity={selectedCity => setRegion({ city: selectedCity })}
          onSelectProvince={selectedProvince => setRegion({ province: selectedProvince })}
          onClose={() => setIsChoosingCity(false)}
        />
      )}
    </Screen>
  );
}
