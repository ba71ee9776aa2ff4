import { applyLike, type Post } from '@hoverbook/core/community/post';
import type { LucideIcon } from 'lucide-react-native';
import Heart from 'lucide-react-native/icons/heart';
import { StyleSheet } from 'react-native';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { circleStrings } from '../../i18n/circleStrings';
import { useStrings } from '../../i18n/strings';
import { selectPendingLike } from '../../store/circle/circleSlice';
import { useAppSelector, useIsOnline } from '../../store/hooks';
import { opacity, size, space } from '../../theme/tokens';

interface ReactionButtonProps {
  icon: LucideIcon;
  text: string | number;
  label: string;
  isActive?: boolean;
  disabled?: boolean;
  onPress(): void;
}

export function ReactionButton({
  icon,
  text,
  label,
  isActive,
  disabled,
  onPress,
}: ReactionButtonProps) {
  const color = isActive ? 'danger' : 'secondary';
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      onPress={onPress}
      style={[styles.button, disabled && styles.disabled]}
    >
      <Icon icon={icon} color={color} filled={isActive} />
      <Text variant="footnote" color={color}>
        {text}
      </Text>
    </Touchable>
  );
}

export interface LikeButtonProps {
  post: Post;
  onChangeLike(postId: string, isLiked: boolean): void;
}

export function LikeButton({ post, onChangeLike }: LikeButtonProps) {
  const t = useStrings(circleStrings);
  const isOnline = useIsOnline();
  const pendingLike = useAppSelector(state => selectPendingLike(state, post.id));
  const { isLiked, likeCount } = applyLike(post, pendingLike ?? post.isLiked);
  return (
    <ReactionButton
      icon={Heart}
      text={likeCount || t('like')}
      label={t(isLiked ? 'unlikeWithCount' : 'likeWithCount', { count: likeCount })}
      isActive={isLiked}
      disabled={!isOnline || post.status !== 'visible'}
      onPress={() => onChangeLike(post.id, !isLiked)}
    />
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: space.xs,
    minWidth: size.touchTarget,
    minHeight: size.touchTarget,
    paddingLeft: space.md,
  },
  disabled: { opacity: opacity.disabled },
});
