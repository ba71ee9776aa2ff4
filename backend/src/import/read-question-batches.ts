import type { Question } from '@hoverbook/core/exam/question';
import { type EntityManager, type FindOptionsWhere, MoreThan } from 'typeorm';
import { QuestionEntity } from '../exam/question.entity';
import { BATCH_SIZE } from '../database/batches';

/** The current revisions in bank order, a batch at a time. */
export async function* readQuestionBatches(
  manager: EntityManager,
  where: FindOptionsWhere<QuestionEntity> = {},
): AsyncGenerator<Question[]> {
  let lastOrder: number | undefined = 0;
  while (lastOrder !== undefined) {
    const rows: QuestionEntity[] = await manager.find(QuestionEntity, {
      where: { ...where, sortOrder: MoreThan(lastOrder) },
      order: { sortOrder: 'ASC' },
      take: BATCH_SIZE,
    });
    yield rows.map(row => row.content);
    lastOrder = rows.at(-1)?.sortOrder;
  }
}
