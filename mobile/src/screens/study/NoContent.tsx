import BookOpen from 'lucide-react-native/icons/book-open';
import { EmptyState } from '../../components/EmptyState';
import { useStrings } from '../../i18n/strings';
import { studyStrings } from '../../i18n/studyStrings';
import { updateBank } from '../../store/exam/bankThunks';
import { useAppDispatch } from '../../store/hooks';

export function NoContent() {
  const t = useStrings(studyStrings);
  const dispatch = useAppDispatch();
  return (
    <EmptyState
      icon={BookOpen}
      title={t('noContentTitle')}
      message={t('noContentMessage')}
      action={{ label: t('checkForUpdates'), onPress: () => dispatch(updateBank()) }}
    />
  );
}
