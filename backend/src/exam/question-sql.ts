import { splitSearchTerms } from '@hoverbook/core/common/text-search';
import type { QuestionQuery } from '@hoverbook/core/exam/question';
import { createTermSearchSql } from '../database/search-sql';
import { joinConditions } from '../database/sql-fragments';

/** The counterpart of `collectPredictedIds`, which would need every paper sent to the API. */
const IS_PREDICTED_SQL = `(id IN (
  SELECT jsonb_array_elements_text(jsonb_path_query_array(content, '$.sections[*].questionIds[*]'))
  FROM study_revisions WHERE is_current AND kind = 'predicted-paper'))`;

/** Each row has a question's `content` and `isPredicted`. */
export function createQuestionListSql(query: QuestionQuery) {
  const termSearch = createTermSearchSql(splitSearchTerms(query.q ?? ''));
  const conditionSql = joinConditions([
    'status = :status',
    query.chapter && 'chapter = :chapter',
    query.type && 'type = :type',
    query.yearTag !== undefined && 'year_tag = :yearTag',
    query.keyPointId && 'key_point_id = :keyPointId',
    query.category && 'categories ? :category',
    query.isPredicted !== undefined && `${IS_PREDICTED_SQL} = :isPredicted`,
    termSearch.conditionSql,
  ]);
  return {
    rowsSql: `SELECT content, ${IS_PREDICTED_SQL} AS "isPredicted" FROM questions
      WHERE ${conditionSql} ORDER BY sort_order`,
    totalSql: `SELECT count(*) FROM questions WHERE ${conditionSql}`,
    parameters: {
      ...query,
      ...termSearch.parameters,
    },
  };
}
