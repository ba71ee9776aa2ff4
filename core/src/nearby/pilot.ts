import * as z from 'zod';
import { type User, userSchema } from '../account/user';
import { createPageSchema, pageQuerySchema } from '../common/paging';
import { commonRefusals } from '../common/refusal';
import { type ModelTag, modelTagSchema, selectModelTags } from '../community/model-tag';
import { cellSchema } from '../geo/cells';
import { coordinateSchema } from '../geo/coordinate';
import { cityCodeSchema } from '../geo/regions';

export const RADIUS_OPTIONS_KM = [5, 20, 50] as const;
export type RadiusKm = (typeof RADIUS_OPTIONS_KM)[number];
export const DEFAULT_RADIUS_KM: RadiusKm = 20;

/** The `city` value that asks the server to use the city of the request's IP address. */
export const AUTO_CITY = 'auto';

/** A search has at most this many results, the nearest ones, which bounds its cost in a dense city. */
export const MAX_LISTED_PILOTS = 200;

const pilotSchema = userSchema.pick({ nickname: true, avatarUrl: true, interests: true }).extend({
  userId: z.uuid(),
  models: z.array(modelTagSchema),
});
export type Pilot = z.infer<typeof pilotSchema>;
export type PilotUser = Pick<User, 'id' | 'nickname' | 'avatarUrl' | 'interests' | 'ownedModelIds'>;

/** The fields of `user` that other members may see. */
export function createPilot(user: PilotUser, knownModels: ModelTag[]): Pilot {
  const { id, nickname, avatarUrl, interests, ownedModelIds } = user;
  const models = selectModelTags(ownedModelIds, knownModels);
  return { userId: id, nickname, avatarUrl, interests, models };
}

export const pilotProfileSchema = pilotSchema.extend(
  userSchema.pick({ city: true, createdAt: true }).shape,
);
export type PilotProfile = z.infer<typeof pilotProfileSchema>;

/** `distanceKm` and `pin` are null in a city's list. */
const nearbyPilotSchema = pilotSchema.extend({
  distanceKm: z.number().nullable(),
  /** The centre of the pilot's cell. */
  pin: coordinateSchema.nullable(),
});
export type NearbyPilot = z.infer<typeof nearbyPilotSchema>;

export const nearbyPageSchema = createPageSchema(nearbyPilotSchema).extend({
  /** Null in a search by radius, and when the request's IP address has no city. */
  cityCode: z.string().nullable(),
});
export type NearbyPage = z.infer<typeof nearbyPageSchema>;

export const nearbyQuerySchema = pageQuerySchema.extend({
  radius: z.coerce.number().pipe(z.literal(RADIUS_OPTIONS_KM)).default(DEFAULT_RADIUS_KM),
  city: z.union([z.literal(AUTO_CITY), cityCodeSchema]).optional(),
});
export type NearbyQuery = z.infer<typeof nearbyQuerySchema>;

/** The search's origin travels in a header, because proxies log URLs. */
export const CELL_HEADER = 'x-cell';

export function parseCellHeader(value: string | undefined): string | undefined {
  if (cellSchema.optional().safeParse(value).success) return value;
  throw commonRefusals.invalidInput({
    zh: 'X-Cell 必须是 6 位小写 geohash',
    en: 'X-Cell must be a lower-case geohash of 6 characters',
  });
}
