import { applyEvent } from '@hoverbook/core/exam/apply-event';
import {
  EMPTY_PROGRESS,
  getProgressId,
  type QuestionProgress,
} from '@hoverbook/core/exam/progress';
import { compareEvents, type StudyEvent } from '@hoverbook/core/exam/study-event';
import type { JsonStorage } from '../JsonStorage';
import { groupItems, listRange } from '../lists';
import type { ProgressEntry } from './ProgressIndex';
import { getStudyKey } from './studyKeys';

// An answer rewrites one shard and one page, so these bound the size of its write.
const SHARD_COUNT = 900;
const EVENTS_PER_PAGE = 16;

/** A question's derived progress, and the length of the history from which it was derived. */
interface ShardEntry {
  id: string;
  eventCount: number;
  progress: QuestionProgress;
}

const getShardKey = (ownerId: string, shardIndex: number) =>
  getStudyKey(ownerId, 'progress', shardIndex);
const getPageKey = (ownerId: string, id: string, pageIndex: number) =>
  getStudyKey(ownerId, 'history', id, pageIndex);
const countPages = (eventCount: number) => Math.ceil(eventCount / EVENTS_PER_PAGE);

function getShardIndex(id: string): number {
  let hash = 0;
  for (let index = 0; index < id.length; index++) hash = (hash * 31 + id.charCodeAt(index)) >>> 0;
  return hash % SHARD_COUNT;
}

/** Puts the events of each shard together, so that a batch of them rewrites few shards. */
export function orderByShard(events: StudyEvent[]): StudyEvent[] {
  return [...groupItems(events, event => getShardIndex(getProgressId(event))).values()].flat();
}

async function readLists<Item>(storage: JsonStorage, keys: string[]): Promise<Item[]> {
  const lists = await storage.readValues<Item[]>(keys);
  return lists.flatMap(list => list ?? []);
}

function readShards(
  storage: JsonStorage,
  ownerId: string,
  shardIndexes = listRange(0, SHARD_COUNT),
) {
  return readLists<ShardEntry>(
    storage,
    shardIndexes.map(index => getShardKey(ownerId, index)),
  );
}

function readHistories(storage: JsonStorage, ownerId: string, entries: ShardEntry[]) {
  const keys = entries.flatMap(({ id, eventCount }) =>
    listRange(0, countPages(eventCount)).map(pageIndex => getPageKey(ownerId, id, pageIndex)),
  );
  return readLists<StudyEvent>(storage, keys);
}

export async function readProgress(
  storage: JsonStorage,
  ownerId: string,
): Promise<ProgressEntry[]> {
  const entries = await readShards(storage, ownerId);
  return entries.map(({ id, progress }) => [id, progress]);
}

export async function readAllEvents(storage: JsonStorage, ownerId: string): Promise<StudyEvent[]> {
  return readHistories(storage, ownerId, await readShards(storage, ownerId));
}

/** The server may correct a verdict; nothing else about a stored event ever changes. */
function isSameEvent(left: StudyEvent, right: StudyEvent | undefined): boolean {
  const getVerdict = (event: StudyEvent) => 'isCorrect' in event && event.isCorrect;
  return left.id === right?.id && getVerdict(left) === getVerdict(right);
}

/** The union by id, in order of arrival. Null if `incoming` adds nothing. */
function mergeHistory(history: StudyEvent[], progress: QuestionProgress, incoming: StudyEvent[]) {
  const events = [...new Map([...history, ...incoming].map(event => [event.id, event])).values()];
  const changedIndexes = events.flatMap((event, index) =>
    isSameEvent(event, history[index]) ? [] : [index],
  );
  if (changedIndexes.length === 0) return null;

  const added = events.slice(history.length).sort(compareEvents);
  const isAppend =
    added.length === changedIndexes.length &&
    history.every(event => compareEvents(event, added[0]!) < 0);
  return {
    events,
    changedPageIndexes: new Set(changedIndexes.map(index => Math.floor(index / EVENTS_PER_PAGE))),
    // Only a late arrival or a corrected verdict replays the question's history.
    progress: isAppend
      ? added.reduce(applyEvent, progress)
      : [...events].sort(compareEvents).reduce(applyEvent, EMPTY_PROGRESS),
  };
}

/** The values to write in order to add `events`, and the progress that changes as a result. */
export async function prepareEventWrites(
  storage: JsonStorage,
  ownerId: string,
  events: StudyEvent[],
) {
  const incomingById = groupItems(events, getProgressId);
  const shardIndexes = [...new Set([...incomingById.keys()].map(getShardIndex))];
  const storedEntries = await readShards(storage, ownerId, shardIndexes);
  const entriesById = new Map(storedEntries.map(entry => [entry.id, entry]));
  const affectedEntries = storedEntries.filter(entry => incomingById.has(entry.id));
  const historiesById = groupItems(
    await readHistories(storage, ownerId, affectedEntries),
    getProgressId,
  );

  const values: Record<string, unknown> = {};
  const changedProgress: ProgressEntry[] = [];
  for (const [id, incoming] of incomingById) {
    const merged = mergeHistory(
      historiesById.get(id) ?? [],
      entriesById.get(id)?.progress ?? EMPTY_PROGRESS,
      incoming,
    );
    if (!merged) continue;
    for (const pageIndex of merged.changedPageIndexes) {
      const offset = pageIndex * EVENTS_PER_PAGE;
      values[getPageKey(ownerId, id, pageIndex)] = merged.events.slice(
        offset,
        offset + EVENTS_PER_PAGE,
      );
    }
    entriesById.set(id, { id, eventCount: merged.events.length, progress: merged.progress });
    changedProgress.push([id, merged.progress]);
  }

  const shards = groupItems([...entriesById.values()], entry => getShardIndex(entry.id));
  for (const shardIndex of changedProgress.map(([id]) => getShardIndex(id))) {
    values[getShardKey(ownerId, shardIndex)] = shards.get(shardIndex);
  }
  return { values, changedProgress };
}
