/** The `Author` of the current row's `user_id`, or NULL for a deleted account. */
export const AUTHOR_SQL = `(
  SELECT json_build_object('id', users.id, 'nickname', nickname, 'avatarUrl', avatar_url)
  FROM users WHERE users.id = user_id)`;
