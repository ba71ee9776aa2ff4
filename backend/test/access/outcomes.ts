/** Any 2xx status. */
export const ALLOWED = 'allowed';

// `member` owns whatever a request refers to. `otherMember` has no part in it.
export const PUBLIC = { visitor: ALLOWED, member: ALLOWED, otherMember: ALLOWED, editor: ALLOWED };
export const MEMBERS = { ...PUBLIC, visitor: 401 };
export const EDITORS = { ...MEMBERS, member: 403, otherMember: 403 };
export const OWNER_OR_EDITOR = { ...MEMBERS, otherMember: 403 };
export const OWNER = { ...MEMBERS, otherMember: 403, editor: 403 };
/** Others cannot even learn that it exists. */
export const PRIVATE = { ...MEMBERS, otherMember: 404, editor: 404 };
