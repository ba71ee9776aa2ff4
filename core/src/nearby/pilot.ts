import * as z from 'zod';
import { userSchema } from '../account/user';
import { createPageSchema, pageQuerySchema } from '../common/paging';
import { contentIdSchema } from '../common/schemas';
import { cellSchema } from '../geo/cells';
import { coordinateSchema } from '../geo/coordinate';
import { cityCodeSchema } from '../geo/regions';

export const RADIUS_OPTIONS_KM = [5, 20, 50] as const;
export type RadiusKm = (typeof RADIUS_OPTIONS_KM)[number];
export const DEFAULT_RADIUS_KM: RadiusKm = 20;

/** The `city` value that asks the server to use the city of the request's IP address. */
export const AUTO_CITY = 'auto';

/** A search has at most this many results, the nearest ones, which bounds its cost in a dense city. */
export const MAX_LISTED_PILOTS = 500;

export const pilotSchema = userSchema
  .pick({ nickname: true, avatarUrl: true, interests: true })
  .extend({
    userId: z.uuid(),
    models: z.array(
      z.object({ id: contentIdSchema, name: z.string(), en: z.object({ name: z.string() }) }),
    ),
  });
export type Pilot = z.infer<typeof pilotSchema>;

export const pilotProfileSchema = pilotSchema.extend(
  userSchema.pick({ city: true, createdAt: true }).shape,
);
export type PilotProfile = z.infer<typeof pilotProfileSchema>;

/** `distanceKm` and `pin` are null in a city's list. */
export const nearbyPilotSchema = pilotSchema.extend({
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

export const nearbyHeadersSchema = z.object({ 'x-cell': cellSchema.optional() });
