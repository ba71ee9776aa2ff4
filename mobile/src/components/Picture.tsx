import { getThumbnailUrl } from '@hoverbook/core/common/media-url';
import { useCallback, useState } from 'react';
import { Image, type ImageProps } from 'react-native';
import { useDevice } from '../device/DeviceContext';
import { useIsOnline } from '../store/hooks';
import { createStyles } from '../theme/ThemeContext';

interface PictureProps extends Pick<ImageProps, 'style' | 'resizeMode'> {
  /** A `/media/…` path on the API, or the URI of a local file. */
  url: string;
  /** Omit for a picture that only repeats the text beside it. */
  label?: string;
  thumbnail?: boolean;
}

export function Picture({ url, label, thumbnail, style, resizeMode = 'cover' }: PictureProps) {
  const { apiUrl } = useDevice();
  const isOnline = useIsOnline();
  const [hasFailed, setHasFailed] = useState(false);
  const handleError = useCallback(() => setHasFailed(true), []);
  const path = thumbnail ? getThumbnailUrl(url) : url;
  return (
    <Image
      // An image never retries, so one that has failed is remounted when connectivity changes.
      key={hasFailed ? String(isOnline) : undefined}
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
