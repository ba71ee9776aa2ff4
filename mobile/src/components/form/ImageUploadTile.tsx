import RotateCw from 'lucide-react-native/icons/rotate-cw';
import X from 'lucide-react-native/icons/x';
import { View } from 'react-native';
import { imageStrings } from '../../i18n/imageStrings';
import { useStrings } from '../../i18n/strings';
import type { FormImage } from '../../store/imageUploads';
import { createStyles } from '../../theme/ThemeContext';
import { radius, size, space } from '../../theme/tokens';
import { Icon } from '../Icon';
import { Picture } from '../Picture';
import { ProgressBar } from '../ProgressBar';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

interface ImageUploadTileProps {
  image: FormImage;
  number: number;
  progress: number;
  hasFailed: boolean;
  onRetry(): void;
  onRemove(): void;
}

export function ImageUploadTile(props: ImageUploadTileProps) {
  const { image, number, progress, hasFailed, onRetry, onRemove } = props;
  const t = useStrings(imageStrings);
  const styles = useStyles();
  return (
    <View style={styles.tile}>
      <Picture url={image.url} label={t('picture', { number })} thumbnail style={styles.picture} />
      {hasFailed && (
        <Touchable
          aria-label={t('retryPicture', { number })}
          onPress={onRetry}
          style={[styles.overlay, styles.retry]}
        >
          <Icon icon={RotateCw} color="onHero" />
          <Text variant="caption" color="onHero" bold>
            {t('retry')}
          </Text>
        </Touchable>
      )}
      {image.pendingFile && !hasFailed && (
        <View
          accessible
          role="progressbar"
          aria-label={t('uploadingPicture', { number })}
          aria-valuenow={Math.round(progress * 100)}
          style={styles.overlay}
        >
          <ProgressBar fraction={progress} />
        </View>
      )}
      <Touchable
        aria-label={t('removePicture', { number })}
        onPress={onRemove}
        style={styles.removeTarget}
      >
        <View style={styles.removeMark}>
          <Icon icon={X} size="sm" color="onHero" />
        </View>
      </Touchable>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  tile: { aspectRatio: 1, borderRadius: radius.md, overflow: 'hidden' },
  picture: { flex: 1 },
  overlay: {
    position: 'absolute',
    inset: 0,
    justifyContent: 'flex-end',
    padding: space.md,
    backgroundColor: colors.scrim,
  },
  retry: { alignItems: 'center', gap: space.xxs },
  removeTarget: {
    position: 'absolute',
    top: 0,
    right: 0,
    width: size.touchTarget,
    height: size.touchTarget,
    alignItems: 'flex-end',
    padding: space.xs,
  },
  removeMark: { padding: space.xs, borderRadius: radius.pill, backgroundColor: colors.scrim },
}));
