import { getThumbnailUrl } from '@hoverbook/core/common/media-url';
import { Image, type ImageProps } from 'react-native';
import { useDevice } from '../device/DeviceContext';
import { createStyles } from '../theme/ThemeContext';
import { useImageRetry } from './useImageRetry';

interface PictureProps extends Pick<ImageProps, 'style' | 'resizeMode'> {
  /** A `/media/…` path on the API, or the URI of a local file. */
  url: string;
  /** Omit for a picture that only repeats the text beside it. */
  label?: string;
  thumbnail?: boolean;
}

export function Picture({ url, label, thumbnail, style, resizeMode = 'cover' }: PictureProps) {
  const { apiUrl } = useDevice();
  const { imageKey, handleError } = useImageRetry();
  const path = thumbnail ? getThumbnailUrl(url) : url;
  return (
    <Image
      key={imageKey}
      onError={handleError}
      source={{ uri: path.startsWith('/') ? apiUrl + path : path }}
      accessible={label !== undefined}
      aria-label={label}
      resizeMode={resizeMode}
      style={[useStyles().placeholder, style]}
    />
  );
}

const useStyles = createStyles(({ colors }) => ({ placeholder: { backgroundColor: colors.well } }));
