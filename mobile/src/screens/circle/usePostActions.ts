import { useToast } from '../../components/useToast';
import { useDevice } from '../../device/DeviceContext';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { useRunAsMember } from '../../navigation/useRunAsMember';
import { setLike } from '../../store/circle/postThunks';
import { useAppDispatch } from '../../store/hooks';

/** Actions that take a visitor through sign-in. Call it outside list rows, which sign-in unmounts. */
export function usePostActions() {
  const device = useDevice();
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const runAsMember = useRunAsMember();
  const toast = useToast();
  return {
    composePost: () => runAsMember(() => navigation.navigate('Compose')),
    changeLike(postId: string, isLiked: boolean) {
      runAsMember(() => {
        device.triggerHaptic('selection');
        dispatch(setLike(postId, isLiked)).catch(toast.showError);
      });
    },
  };
}
