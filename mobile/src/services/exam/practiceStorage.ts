import type {
  PracticeSession,
  SavedEntry,
  SavedSession,
} from '@hoverbook/core/exam/practice-session';
import type { JsonStorage } from '../JsonStorage';
import { getStudyKey, listRange } from './studyKeys';

// An answer rewrites one page, however long the session is.
const ENTRIES_PER_PAGE = 25;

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
const getPageKey = (key: string, pageIndex: number) => `${key}/page/${pageIndex}`;
const countPages = ({ entries }: PracticeSession) => Math.ceil(entries.length / ENTRIES_PER_PAGE);

export async function readSession(
  storage: JsonStorage,
  { key, variant }: SessionLocation,
): Promise<SavedSession | null> {
  const head = await storage.readValue<SessionHead | null>(key);
  if (head?.variant !== variant) return null;
  const pageKeys = listRange(0, head.pageCount).map(pageIndex => getPageKey(key, pageIndex));
  const pages = await storage.readValues<SavedEntry[]>(pageKeys);
  return { entries: pages.flatMap(page => page ?? []), index: head.index };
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

export async function copyPracticeSessions(
  storage: JsonStorage,
  sourceOwnerId: string,
  targetOwnerId: string,
): Promise<void> {
  const sourcePrefix = getSessionKey(sourceOwnerId, '');
  const keys = await storage.listKeys(sourcePrefix);
  const values = await storage.readValues(keys);
  const copies = keys.map((key, index) => [
    getSessionKey(targetOwnerId, key.slice(sourcePrefix.length)),
    values[index],
  ]);
  await storage.writeInBatches(Object.fromEntries(copies));
}
