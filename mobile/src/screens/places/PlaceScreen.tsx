import { localizeResource } from '@hoverbook/core/common/language';
import { getCategoryName } from '@hoverbook/core/exam/categories';
import { getDistanceKm } from '@hoverbook/core/geo/distance';
import { type Place, PLACE_KIND_NAMES } from '@hoverbook/core/places/place';
import Copy from 'lucide-react-native/icons/copy';
import MapPin from 'lucide-react-native/icons/map-pin';
import Phone from 'lucide-react-native/icons/phone';
import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { listBrandNames, useBrandOptions } from '../../components/catalog/useBrandOptions';
import { IconButton } from '../../components/IconButton';
import { Column, Row } from '../../components/Layout';
import { ListGroup, ListRow } from '../../components/ListRow';
import { MapAppRow } from '../../components/map/MapAppRow';
import { MapView } from '../../components/map/MapView';
import { QueryView } from '../../components/QueryView';
import { Screen, ScrollContent } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useToast } from '../../components/useToast';
import { useDevice } from '../../device/DeviceContext';
import { formatDistance } from '../../i18n/formatDistance';
import { placeStrings } from '../../i18n/placeStrings';
import { useLanguage, useStrings } from '../../i18n/strings';
import type { ScreenProps } from '../../navigation/routes';
import { isNotFoundError } from '../../services/apiError';
import { useGetPlaceQuery } from '../../store/places/placesApi';
import { usePosition } from '../../store/places/usePosition';
import { useOfflineCopy } from '../../store/useOfflineCopy';
import { PlaceActions } from './PlaceActions';
import { createPlacePin, formatRegion, getPostalAddress, PLACE_SYMBOLS } from './placeDisplay';

const MAP_RADIUS_KM = 11;
const RING_RADII_KM = [5, 10];

function CopyButton({ label, text }: { label: string; text: string }) {
  const t = useStrings(placeStrings);
  const device = useDevice();
  const toast = useToast();
  function copyText() {
    device.copyText(text);
    toast.showSuccess(t('copied'));
  }
  return <IconButton icon={Copy} color="hint" label={label} onPress={copyText} />;
}

function TagCard({ title, tags }: { title: string; tags: string[] }) {
  if (tags.length === 0) return null;
  return (
    <Card gap="sm">
      <Text variant="subheading" role="heading">
        {title}
      </Text>
      <Row gap="sm" wrap>
        {tags.map(tag => (
          <Badge key={tag} label={tag} tone="grey" />
        ))}
      </Row>
    </Card>
  );
}

function PlaceDetails({ place }: { place: Place }) {
  const t = useStrings(placeStrings);
  const language = useLanguage();
  const brandOptions = useBrandOptions();
  const { position } = usePosition();
  const { kind, name, address, phone } = localizeResource(place, language);
  const pin = createPlacePin(place, language);
  const distance = position && formatDistance(getDistanceKm(position, place), language);
  return (
    <>
      <Card flush>
        <MapView
          isStatic
          area={{ center: pin.coordinate, radiusKm: MAP_RADIUS_KM }}
          pins={[pin]}
          selectedPinId={pin.id}
          position={position}
          rings={{ center: pin.coordinate, radiiKm: RING_RADII_KM }}
        />
        <Column gap="sm" padding="lg">
          <Text variant="title" role="heading">
            {name}
          </Text>
          <Row gap="sm" wrap>
            <Badge {...PLACE_SYMBOLS[kind]} label={PLACE_KIND_NAMES[kind][language]} />
            {distance && <Badge tone="grey" label={t('distanceAway', { distance })} />}
          </Row>
        </Column>
      </Card>
      <ListGroup>
        <ListRow
          icon={MapPin}
          title={address}
          subtitle={formatRegion(place, language)}
          trailing={<CopyButton label={t('copyAddress')} text={getPostalAddress(place)} />}
        />
        <ListRow
          icon={Phone}
          tone="green"
          title={phone}
          subtitle={t('phoneHint')}
          trailing={<CopyButton label={t('copyPhone')} text={phone} />}
        />
        <MapAppRow />
      </ListGroup>
      <TagCard
        title={t('licencesTaught')}
        tags={place.licenceCategories.map(category => getCategoryName(category)[language])}
      />
      <TagCard title={t(`${kind}Brands`)} tags={listBrandNames(brandOptions, place.brandIds)} />
    </>
  );
}

export default function PlaceScreen({ route }: ScreenProps<'Place'>) {
  const language = useLanguage();
  const query = useOfflineCopy(useGetPlaceQuery(route.params.id));
  const place = isNotFoundError(query.error) ? undefined : query.currentData;
  return (
    <Screen
      title={place && PLACE_KIND_NAMES[place.kind][language]}
      footer={place && <PlaceActions place={place} />}
    >
      <ScrollContent onRefresh={query.refetch}>
        <QueryView query={query}>{loadedPlace => <PlaceDetails place={loadedPlace} />}</QueryView>
      </ScrollContent>
    </Screen>
  );
}
