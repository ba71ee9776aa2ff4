// Every argument here is SQL: columns or placeholders, never request text.

/** The conjunction of the conditions that apply, or an empty string when none does. */
export function joinConditions(conditions: (string | false | undefined)[]): string {
  return conditions.filter(Boolean).join(' AND ');
}

/** The rows of `selectSql`, in its order, as one JSON array of objects. */
export function createJsonRowsSql(selectSql: string): string {
  return `to_json(ARRAY(SELECT selected_row FROM (${selectSql}) AS selected_row))`;
}

/** A timestamp in the format of `Date.prototype.toISOString`. */
export function createIsoTimeSql(timestampSql: string): string {
  return `to_char(${timestampSql} AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;
}
