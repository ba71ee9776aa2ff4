import { getOwnerKey } from '../storageKeys';

export function getStudyKey(ownerId: string, ...path: (string | number)[]): string {
  return getOwnerKey(ownerId, `study/${path.join('/')}`);
}

/** The integers from `start` up to, but not including, `end`. */
export function listRange(start: number, end: number): number[] {
  return Array.from({ length: end - start }, (_, index) => start + index);
}
