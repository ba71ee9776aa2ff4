/** A frame that the server sends on /ws. It carries ids only; the app refetches the resource. */
export type RealtimeEvent =
  | { event: 'invitation.created'; data: { id: string } }
  | { event: 'invitation.updated'; data: { id: string } }
  | { event: 'post.hidden'; data: { id: string } };
