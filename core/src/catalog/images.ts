/** The URL prefix of the shipped studio pictures. Editors' uploads are stored elsewhere. */
export const ILLUSTRATION_URL_PREFIX = '/media/catalog/';

export function isIllustration(imageUrl: string): boolean {
  return imageUrl.startsWith(ILLUSTRATION_URL_PREFIX);
}
