export interface Size {
  width: number;
  height: number;
}

export interface RenderedPicture {
  name: string;
  dataUrl: string;
}

export type PictureKind = 'models' | 'covers' | 'scenes';

/** `pixelRatio` is 1 for a final picture and less for a draft. */
type RenderPictures = (id: string, pixelRatio: number) => RenderedPicture[];

declare global {
  interface Window {
    studio: Record<PictureKind, RenderPictures>;
  }
}

export function scaleSize({ width, height }: Size, factor: number): Size {
  return { width: Math.round(width * factor), height: Math.round(height * factor) };
}
