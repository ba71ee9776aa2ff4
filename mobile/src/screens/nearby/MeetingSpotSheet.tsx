import { formatCoordinate } from '@hoverbook/core/geo/coordinate';
import type { Invitation } from '@hoverbook/core/nearby/invitation';
import MapPin from 'lucide-react-native/icons/map-pin';
import { ListGroup, ListRow } from '../../components/ListRow';
import { MapView } from '../../components/map/MapView';
import { describeCoordinate } from '../../components/map/placeLabels';
import { Sheet } from '../../components/Sheet';
import { invitationStrings } from '../../i18n/invitationStrings';
import { useLanguage, useStrings } from '../../i18n/strings';
import { usePosition } from '../../store/places/usePosition';
import { THEME_ICONS } from './themeIcons';

const AREA_RADIUS_KM = 10;

export function MeetingSpotSheet({
  invitation,
  onClose,
}: {
  invitation: Invitation;
  onClose(): void;
}) {
  const { id, lat, lng, theme } = invitation;
  const t = useStrings(invitationStrings);
  const language = useLanguage();
  const { position } = usePosition();
  const coordinate = { lat, lng };
  return (
    <Sheet title={t('pin')} onClose={onClose} fullHeight>
      <MapView
        area={{ center: coordinate, radiusKm: AREA_RADIUS_KM }}
        rings={{ center: coordinate }}
        position={position}
        pins={[{ id, coordinate, label: t('pin'), icon: THEME_ICONS[theme], tone: 'red' }]}
        selectedPinId={id}
      >
        <ListGroup>
          <ListRow
            icon={MapPin}
            title={describeCoordinate(coordinate, language)}
            subtitle={formatCoordinate(coordinate)}
          />
        </ListGroup>
      </MapView>
    </Sheet>
  );
}
