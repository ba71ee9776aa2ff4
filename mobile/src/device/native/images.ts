import ImageResizer from '@bam.tech/react-native-image-resizer';
import { type Asset, launchImageLibrary } from 'react-native-image-picker';
import type { LocalFile } from '../Device';

const JPEG_QUALITY = 85;
// The resizer applies the EXIF orientation itself.
const EXTRA_ROTATION_DEGREES = 0;
// EXIF metadata can hold the position where the photo was taken.
const KEEP_METADATA = false;
// Null selects the cache directory.
const OUTPUT_DIRECTORY = null;

function convertAsset({ uri, fileName, type, fileSize }: Asset): LocalFile {
  if (!uri) throw new Error(`launchImageLibrary returned no uri for "${fileName}".`);
  return {
    uri,
    name: fileName ?? 'photo.jpg',
    mimeType: type ?? 'image/jpeg',
    sizeBytes: fileSize ?? null,
  };
}

export async function pickImages(maxCount: number): Promise<LocalFile[]> {
  // The picker never rejects: a failure has an errorCode, and a cancellation has no assets.
  const response = await launchImageLibrary({ mediaType: 'photo', selectionLimit: maxCount });
  if (response.errorCode) {
    throw new Error(`launchImageLibrary failed (${response.errorCode}): ${response.errorMessage}`);
  }
  // Android without the system photo picker opens the file picker, which ignores selectionLimit.
  return (response.assets ?? []).slice(0, maxCount).map(convertAsset);
}

export async function resizeImage(image: LocalFile, maxSidePx: number): Promise<LocalFile> {
  const { uri, name, size } = await ImageResizer.createResizedImage(
    image.uri,
    maxSidePx,
    maxSidePx,
    'JPEG',
    JPEG_QUALITY,
    EXTRA_ROTATION_DEGREES,
    OUTPUT_DIRECTORY,
    KEEP_METADATA,
    { mode: 'contain', onlyScaleDown: true },
  );
  return { uri, name, mimeType: 'image/jpeg', sizeBytes: size };
}
