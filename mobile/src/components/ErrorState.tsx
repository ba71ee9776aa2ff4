import SearchX from 'lucide-react-native/icons/search-x';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { commonStrings } from '../i18n/commonStrings';
import { describeError } from '../i18n/describeError';
import { useLanguage, useStrings } from '../i18n/strings';
import { useAppNavigation } from '../navigation/useAppNavigation';
import { isApiError, isNotFoundError } from '../services/apiError';
import { EmptyState } from './EmptyState';

function NotFoundState() {
  const t = useStrings(commonStrings);
  const navigation = useAppNavigation();
  return (
    <EmptyState
      icon={SearchX}
      tone="grey"
      title={t('notFoundTitle')}
      message={t('notFoundMessage')}
      action={{ label: t('goBack'), onPress: navigation.goBack }}
    />
  );
}

export function ErrorState({ error, onRetry }: { error: unknown; onRetry(): void }) {
  const t = useStrings(commonStrings);
  const language = useLanguage();
  if (isNotFoundError(error)) return <NotFoundState />;
  const isOffline = isApiError(error) && error.status === null;
  return (
    <EmptyState
      icon={isOffline ? WifiOff : TriangleAlert}
      tone={isOffline ? 'orange' : 'red'}
      title={t(isOffline ? 'offlineTitle' : 'loadFailedTitle')}
      message={describeError(error, language)}
      action={{ label: t('retry'), onPress: onRetry }}
    />
  );
}
