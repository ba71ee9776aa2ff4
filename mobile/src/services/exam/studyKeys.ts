import { getOwnerKey } from '../storageKeys';

export function getStudyKey(ownerId: string, ...path: (string | number)[]): string {
  return getOwnerKey(ownerId, `study/${path.join('/')}`);
}
