import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import { useDevice } from '../../device/DeviceContext';
import { commonStrings } from '../../i18n/commonStrings';
import { mapStrings } from '../../i18n/mapStrings';
import { useStrings } from '../../i18n/strings';
import type { PositionStatus } from '../../store/places/usePosition';
import { Chip } from '../Chip';
import { Row } from '../Layout';
import { Notice } from '../Notice';
import { useToast } from '../useToast';

interface PositionNoticeProps {
  /** The result of `usePosition`. */
  status: PositionStatus;
  onChooseCity(): void;
}

/** Says why the position was not found and what to do next. Renders nothing without a failure. */
export function PositionNotice({ status, onChooseCity }: PositionNoticeProps) {
  const t = useStrings(mapStrings);
  const tCommon = useStrings(commonStrings);
  const { positioning } = useDevice();
  const toast = useToast();
  const { failure, isLocating, requestPosition } = status;
  if (!failure || isLocating) return null;
  return (
    <Notice
      tone="orange"
      icon={MapPinOff}
      title={t(`${failure}Title`)}
      message={t(`${failure}Message`)}
    >
      <Row gap="xs" wrap>
        <Chip label={t('chooseCity')} onPress={onChooseCity} />
        {failure !== 'timeout' && (
          <Chip
            label={t('openSettings')}
            onPress={() => positioning.openSettings(failure).catch(toast.showError)}
          />
        )}
        <Chip label={tCommon('retry')} onPress={requestPosition} />
      </Row>
    </Notice>
  );
}
