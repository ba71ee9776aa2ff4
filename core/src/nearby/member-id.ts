import * as z from 'zod';

/** Lower-cased, so that comparing two ids as strings agrees with comparing them as UUIDs. */
export const memberIdSchema = z.uuid().toLowerCase();
