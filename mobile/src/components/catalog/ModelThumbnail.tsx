import { View } from 'react-native';
import { MODEL_PICTURE_RATIO, thumbnailWidth } from '../../theme/catalogTokens';
import { createStyles } from '../../theme/ThemeContext';
import { radius } from '../../theme/tokens';
import { Picture } from '../Picture';

interface ModelThumbnailProps {
  model: { images: string[] };
  /** Omit to fill the parent's width. */
  size?: keyof typeof thumbnailWidth;
}

export function ModelThumbnail({ model, size }: ModelThumbnailProps) {
  const styles = useStyles();
  const [url] = model.images;
  const width = size ? thumbnailWidth[size] : '100%';
  // React Native's Image warns about an empty URI.
  if (!url) return <View style={[styles.thumbnail, { width }]} />;
  return <Picture url={url} thumbnail style={[styles.thumbnail, { width }]} />;
}

const useStyles = createStyles(({ colors }) => ({
  thumbnail: {
    aspectRatio: MODEL_PICTURE_RATIO,
    borderRadius: radius.md,
    backgroundColor: colors.well,
  },
}));
