/** The owner of local data made while nobody is signed in. Other owners are user ids. */
export const VISITOR_ID = 'visitor';

export const CACHE_KEY_PREFIX = 'cache/';

/** For data that belongs to the installation, such as preferences. */
export function getDeviceKey(name: string): string {
  return `device/${name}`;
}

/** For data that belongs to one account or to the visitor. It is never evicted. */
export function getOwnerKey(ownerId: string, name: string): string {
  return `owner/${ownerId}/${name}`;
}

/** For copies of server data, which are evicted when space runs out. */
export function getCacheKey(ownerId: string, name: string): string {
  return `${CACHE_KEY_PREFIX}${ownerId}/${name}`;
}
