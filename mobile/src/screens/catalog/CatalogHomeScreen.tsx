import { Screen } from '../../components/Screen';
import { commonStrings } from '../../i18n/commonStrings';
import { useStrings } from '../../i18n/strings';

export default function CatalogHomeScreen() {
  const t = useStrings(commonStrings);
  return <Screen title={t('tabCatalog')} isTab />;
}
