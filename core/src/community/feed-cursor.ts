import * as z from 'zod';
import { Refusal } from '../common/refusal';
import { DAY_MS } from '../common/time';

export const INVALID_CURSOR_CODE = 'invalid_cursor';

/** How long the hot feed can be paged in the order that its first page saw. */
export const HOT_SNAPSHOT_LIFETIME_MS = DAY_MS;

const FIELD_SEPARATOR = '_';

// 14 digits keep a time within the range of both Date and PostgreSQL.
const integerSchema = z
  .string()
  .regex(/^\d{1,14}$/)
  .transform(Number);
const timeCursorSchema = z.tuple([integerSchema, z.uuid()]);
const hotCursorSchema = z.tuple([integerSchema, z.uuid(), integerSchema, integerSchema]);

/** The last row of a page that is sorted by time. */
export interface TimeCursor {
  createdAt: string;
  id: string;
}

/** The scores as of one version. Every page after the first reads the first page's snapshot. */
interface HotSnapshot {
  version: number;
  takenAtMs: number;
}

export interface HotCursor {
  score: number;
  id: string;
  snapshot: HotSnapshot;
}

const createCursorRefusal = () =>
  new Refusal(400, INVALID_CURSOR_CODE, {
    zh: '列表已过期，请刷新',
    en: 'This list is out of date. Refresh it',
  });

function parseFields<Fields>(schema: z.ZodType<Fields>, cursor: string): Fields {
  const result = schema.safeParse(cursor.split(FIELD_SEPARATOR));
  if (!result.success) throw createCursorRefusal();
  return result.data;
}

export function formatTimeCursor({ createdAt, id }: TimeCursor): string {
  return [Date.parse(createdAt), id].join(FIELD_SEPARATOR);
}

export function parseTimeCursor(cursor: string): TimeCursor {
  const [createdAtMs, id] = parseFields(timeCursorSchema, cursor);
  return { createdAt: new Date(createdAtMs).toISOString(), id };
}

export function formatHotCursor({ score, id, snapshot }: HotCursor): string {
  return [score, id, snapshot.version, snapshot.takenAtMs].join(FIELD_SEPARATOR);
}

export function parseHotCursor(cursor: string, nowMs: number): HotCursor {
  const [score, id, version, takenAtMs] = parseFields(hotCursorSchema, cursor);
  if (nowMs - takenAtMs > HOT_SNAPSHOT_LIFETIME_MS) throw createCursorRefusal();
  return { score, id, snapshot: { version, takenAtMs } };
}
