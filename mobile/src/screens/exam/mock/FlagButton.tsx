import Flag from 'lucide-react-native/icons/flag';
import { memo } from 'react';
import { IconButton } from '../../../components/IconButton';
import { useDevice } from '../../../device/DeviceContext';
import { mockStrings } from '../../../i18n/mockStrings';
import { useStrings } from '../../../i18n/strings';
import { selectMockFlags, selectMockQuestionIndex } from '../../../store/exam/mockSelectors';
import { toggleMockFlag } from '../../../store/exam/mockThunks';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';

export const FlagButton = memo(function FlagButton() {
  const t = useStrings(mockStrings);
  const device = useDevice();
  const dispatch = useAppDispatch();
  const isFlagged = useAppSelector(state =>
    selectMockFlags(state).includes(selectMockQuestionIndex(state)),
  );

  function toggleFlag() {
    device.triggerHaptic('selection');
    void dispatch(toggleMockFlag());
  }

  return (
    <IconButton
      icon={Flag}
      label={t(isFlagged ? 'removeFlag' : 'addFlag')}
      color={isFlagged ? 'warning' : 'secondary'}
      filled={isFlagged}
      onPress={toggleFlag}
    />
  );
});
