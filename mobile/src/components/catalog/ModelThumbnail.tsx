import { StyleSheet } from 'react-native';
import { MODEL_PICTURE_RATIO, thumbnailWidth } from '../../theme/catalogTokens';
import { radius } from '../../theme/tokens';
import { Picture } from '../Picture';

interface ModelThumbnailProps {
  model: { images: string[] };
  /** Omit to fill the parent's width. */
  size?: keyof typeof thumbnailWidth;
}

export function ModelThumbnail({ model, size }: ModelThumbnailProps) {
  const [url = ''] = model.images;
  const width = size ? thumbnailWidth[size] : '100%';
  return <Picture url={url} thumbnail style={[styles.thumbnail, { width }]} />;
}

const styles = StyleSheet.create({
  thumbnail: { aspectRatio: MODEL_PICTURE_RATIO, borderRadius: radius.md },
});
