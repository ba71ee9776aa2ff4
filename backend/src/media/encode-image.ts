import {
  MAX_IMAGE_SIDE_PX,
  MAX_UPLOAD_PIXELS,
  uploadRefusals,
} from '@hoverbook/core/community/upload';
import sharp from 'sharp';

const ACCEPTED_FORMATS = ['jpeg', 'png', 'webp'];
const THUMBNAIL_SHORT_SIDE_PX = 480;

export interface EncodedImage {
  imageBytes: Buffer;
  thumbnailBytes: Buffer;
  width: number;
  height: number;
}

function refuseUnreadableImage(): never {
  throw uploadRefusals.unreadableImage();
}

/** Returns `input` as upright WebP with a thumbnail. sharp copies no metadata unless asked to. */
export async function encodeImage(input: Buffer): Promise<EncodedImage> {
  if (input.length === 0) refuseUnreadableImage();
  // metadata() reads only the header, so an oversized image is refused without being decoded.
  const header = await sharp(input, { limitInputPixels: false })
    .metadata()
    .catch(refuseUnreadableImage);
  if (!ACCEPTED_FORMATS.includes(header.format)) refuseUnreadableImage();
  if (header.width * header.height > MAX_UPLOAD_PIXELS) throw uploadRefusals.tooManyPixels();

  const { data: imageBytes, info } = await sharp(input)
    .autoOrient()
    .resize(MAX_IMAGE_SIDE_PX, MAX_IMAGE_SIDE_PX, { fit: 'inside', withoutEnlargement: true })
    .webp()
    .toBuffer({ resolveWithObject: true })
    .catch(refuseUnreadableImage);
  // Grids crop thumbnails to squares, so the short side sets their sharpness.
  const thumbnailBytes = await sharp(imageBytes)
    .resize(THUMBNAIL_SHORT_SIDE_PX, THUMBNAIL_SHORT_SIDE_PX, {
      fit: 'outside',
      withoutEnlargement: true,
    })
    .webp()
    .toBuffer();
  return { imageBytes, thumbnailBytes, width: info.width, height: info.height };
}
