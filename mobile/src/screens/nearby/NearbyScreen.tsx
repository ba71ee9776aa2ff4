import { Screen } from '../../components/Screen';
import { commonStrings } from '../../i18n/commonStrings';
import { useStrings } from '../../i18n/strings';

export default function NearbyScreen() {
  const t = useStrings(commonStrings);
  return <Screen title={t('tabNearby')} isTab />;
}
