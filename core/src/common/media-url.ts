const STORED_IMAGE_PATTERN = /^(\/media\/.+)\.webp$/;

/** Every stored image `/media/NAME.webp` has a thumbnail `/media/NAME.thumb.webp`. */
export function getThumbnailUrl(imageUrl: string): string {
  return imageUrl.replace(STORED_IMAGE_PATTERN, '$1.thumb.webp');
}
