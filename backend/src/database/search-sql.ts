import { joinConditions } from './sql-fragments';

/** The condition that `search_text` contains all of `terms`. It is empty when there are none. */
export function createTermSearchSql(terms: string[]) {
  return {
    conditionSql: joinConditions(terms.map((_, index) => `strpos(search_text, :term${index}) > 0`)),
    parameters: Object.fromEntries(terms.map((term, index) => [`term${index}`, term])),
  };
}
