import type {
  PracticeSession,
  SavedEntry,
  SavedSession,
} from '@hoverbook/core/exam/practice-session';
import type { JsonStorage } from '../JsonStorage';
import { listRange } from '../lists';
import { getStudyKey } from './studyKeys';

// An answer rewrites one page, however long the session is.
const ENTRIES_PER_PAGE = 25;
const PAGE_KEY_SEPARATOR = '/page/';

export interface SessionLocation {
  key: string;
  /** A session saved under the same key with another variant is replaced, not resumed. */
  variant: string;
}

interface SessionHead {
  variant: string;
  pageCount: number;
  index: number;
}

export const getSessionKey = (ownerId: string, name: string) =>
  getStudyKey(ownerId, 'practice', name);
const getPageKey = (key: string, pageIndex: number) => `${key}${PAGE_KEY_SEPARATOR}${pageIndex}`;
const countPages = ({ entries }: PracticeSession) => Math.ceil(entries.length / ENTRIES_PER_PAGE);

async function readPages(storage: JsonStorage, key: string, { pageCount }: SessionHead) {
  const pageKeys = listRange(0, pageCount).map(pageIndex => getPageKey(key, pageIndex));
  const pages = await storage.readValues<SavedEntry[]>(pageKeys);
  return pages.map(page => page ?? []);
}

export async function readSession(
  storage: JsonStorage,
  { key, variant }: SessionLocation,
): Promise<SavedSession | null> {
  const head = await storage.readValue<SessionHead | null>(key);
  if (head?.variant !== variant) return null;
  const pages = await readPages(storage, key, head);
  return { entries: pages.flat(), index: head.index };
}

export function getPositionValues(
  { key, variant }: SessionLocation,
  session: PracticeSession,
): Record<string, SessionHead> {
  return { [key]: { variant, pageCount: countPages(session), index: session.index } };
}

function getPageValues(
  { key }: SessionLocation,
  { entries }: PracticeSession,
  pageIndex: number,
): Record<string, SavedEntry[]> {
  const page = entries
    .slice(pageIndex * ENTRIES_PER_PAGE, (pageIndex + 1) * ENTRIES_PER_PAGE)
    .map(({ question: { id, revision }, seed, selection }) => ({ id, revision, seed, selection }));
  return { [getPageKey(key, pageIndex)]: page };
}

export function getCurrentEntryValues(location: SessionLocation, session: PracticeSession) {
  return getPageValues(location, session, Math.floor(session.index / ENTRIES_PER_PAGE));
}

export function writeSession(
  storage: JsonStorage,
  location: SessionLocation,
  session: PracticeSession,
): Promise<void> {
  const pages = listRange(0, countPages(session)).map(pageIndex =>
    getPageValues(location, session, pageIndex),
  );
  return storage.writeInBatches(Object.assign({}, ...pages, getPositionValues(location, session)));
}

/** Where both owners have the same session open, the one at the further position is kept. */
export async function copyPracticeSessions(
  storage: JsonStorage,
  sourceOwnerId: string,
  targetOwnerId: string,
): Promise<void> {
  const sourcePrefix = getSessionKey(sourceOwnerId, '');
  const keys = await storage.listKeys(sourcePrefix);
  for (const sourceKey of keys.filter(key => !key.includes(PAGE_KEY_SEPARATOR))) {
    const targetKey = getSessionKey(targetOwnerId, sourceKey.slice(sourcePrefix.length));
    const [source, target] = await storage.readValues<SessionHead | null>([sourceKey, targetKey]);
    if (!source || (target?.variant === source.variant && target.index > source.index)) continue;

    const pages = await readPages(storage, sourceKey, source);
    const pageCopies = pages.map((page, pageIndex) => [getPageKey(targetKey, pageIndex), page]);
    await storage.writeInBatches({ ...Object.fromEntries(pageCopies), [targetKey]: source });
  }
}
