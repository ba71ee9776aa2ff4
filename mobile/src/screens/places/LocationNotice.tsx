import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import { ListGroup, ListRow } from '../../components/ListRow';
import { PositionNotice } from '../../components/map/PositionNotice';
import { mapStrings } from '../../i18n/mapStrings';
import { placeStrings } from '../../i18n/placeStrings';
import { useStrings } from '../../i18n/strings';
import type { PositionStatus } from '../../store/places/usePosition';

interface LocationNoticeProps {
  status: PositionStatus;
  onChooseCity(): void;
}

/** Gives the reason for location before the system asks, and afterwards explains a failure. */
export function LocationNotice({ status, onChooseCity }: LocationNoticeProps) {
  const t = useStrings(placeStrings);
  const tMap = useStrings(mapStrings);
  if (status.position || status.isLocating) return null;
  if (status.failure) return <PositionNotice status={status} onChooseCity={onChooseCity} />;
  return (
    <ListGroup>
      <ListRow
        icon={LocateFixed}
        title={tMap('useMyPosition')}
        subtitle={t('locationReason')}
        onPress={status.requestPosition}
      />
    </ListGroup>
  );
}
