import * as z from 'zod';
import { authorSchema } from '../account/user';
import { pageQuerySchema } from '../common/paging';
import { createOptionalTextSchema, dateTimeSchema } from '../common/schemas';
import { coordinateSchema } from '../geo/coordinate';
import { memberIdSchema } from './member-id';

export const INVITATION_MESSAGE_MAX_LENGTH = 200;

export const INVITATION_THEMES = ['city', 'countryside', 'sky', 'river', 'other'] as const;
export type InvitationTheme = (typeof INVITATION_THEMES)[number];

export const invitationInputSchema = coordinateSchema.extend({
  toUserId: memberIdSchema,
  meetAt: dateTimeSchema,
  theme: z.enum(INVITATION_THEMES),
  message: createOptionalTextSchema(INVITATION_MESSAGE_MAX_LENGTH),
});
export type InvitationInput = z.infer<typeof invitationInputSchema>;

export const invitationSchema = invitationInputSchema.extend({
  id: z.uuid(),
  fromUserId: memberIdSchema,
  fromUser: authorSchema,
  toUser: authorSchema,
  status: z.enum(['pending', 'accepted', 'declined', 'cancelled', 'expired']),
  createdAt: dateTimeSchema,
});
export type Invitation = z.infer<typeof invitationSchema>;
export type InvitationStatus = Invitation['status'];

const invitationBoxSchema = z.enum(['received', 'sent']);
export type InvitationBox = z.infer<typeof invitationBoxSchema>;

export const invitationQuerySchema = pageQuerySchema.extend({
  /** Both boxes when omitted. */
  box: invitationBoxSchema.optional(),
  status: invitationSchema.shape.status.optional(),
});
export type InvitationQuery = z.infer<typeof invitationQuerySchema>;
