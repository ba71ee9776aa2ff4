import Bookmark from 'lucide-react-native/icons/bookmark';
import { memo } from 'react';
import { IconButton } from '../../../components/IconButton';
import { useDevice } from '../../../device/DeviceContext';
import { questionStrings } from '../../../i18n/questionStrings';
import { useStrings } from '../../../i18n/strings';
import { selectGetProgress } from '../../../store/exam/studySlice';
import { recordEvent } from '../../../store/exam/studyThunks';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';

export const BookmarkButton = memo(function BookmarkButton({ questionId }: { questionId: string }) {
  const t = useStrings(questionStrings);
  const device = useDevice();
  const dispatch = useAppDispatch();
  const isBookmarked = useAppSelector(state => selectGetProgress(state)(questionId).isBookmarked);

  function toggleBookmark() {
    device.triggerHaptic('selection');
    void dispatch(recordEvent({ kind: 'bookmark', questionId, isBookmarked: !isBookmarked }));
  }

  return (
    <IconButton
      icon={Bookmark}
      label={t(isBookmarked ? 'removeBookmark' : 'addBookmark')}
      color={isBookmarked ? 'accent' : 'secondary'}
      filled={isBookmarked}
      onPress={toggleBookmark}
    />
  );
});
