import type {
  Review,
  ReviewInput,
  ReviewQuery,
  ReviewWithModel,
} from '@hoverbook/core/catalog/review';
import type { Page, PageQuery } from '@hoverbook/core/common/paging';
import { Injectable } from '@nestjs/common';
import { DataSource } from 'typeorm';
import { AUTHOR_SQL } from '../account/author-sql';
import { runPageQuery } from '../database/page-query';
import { createIsoTimeSql } from '../database/sql-fragments';
import type { Member } from '../http/request-values';
import { createBlockedSql } from '../nearby/block-sql';
import { Clock } from '../platform/clock';
import { deleteOwnedRecord } from './delete-owned-record';
import { ReviewEntity } from './review.entity';

const REVIEW_COLUMNS = `id, model_id AS "modelId", user_id AS "userId", stars, text,
  ${createIsoTimeSql('created_at')} AS "createdAt", ${AUTHOR_SQL} AS author`;

const MODEL_COLUMN = `(
  SELECT json_build_object('name', name, 'images', images, 'en', json_build_object('name', en -> 'name'))
  FROM models WHERE id = model_id) AS model`;

const ORDER_SQL = 'ORDER BY created_at DESC, id';

/** A trigger on `reviews` keeps each model's star counts and average current. */
@Injectable()
export class ReviewService {
  constructor(
    private readonly dataSource: DataSource,
    private readonly clock: Clock,
  ) {}

  /** Omits reviews by members who have blocked, or are blocked by, `viewerId`. */
  listModelReviews(query: ReviewQuery, viewerId?: string): Promise<Page<Review>> {
    const visibleReviewsSql = `reviews
      WHERE model_id = :modelId AND NOT ${createBlockedSql(':viewerId', 'reviews.user_id')}`;
    return runPageQuery(this.dataSource, query, {
      rowsSql: `SELECT ${REVIEW_COLUMNS} FROM ${visibleReviewsSql} ${ORDER_SQL}`,
      totalSql: `SELECT count(*) FROM ${visibleReviewsSql}`,
      parameters: { modelId: query.modelId, viewerId },
    });
  }

  listOwnReviews(userId: string, query: PageQuery): Promise<Page<ReviewWithModel>> {
    return runPageQuery(this.dataSource, query, {
      rowsSql: `SELECT ${REVIEW_COLUMNS}, ${MODEL_COLUMN} FROM reviews
        WHERE user_id = :userId ${ORDER_SQL}`,
      totalSql: 'SELECT count(*) FROM reviews WHERE user_id = :userId',
      parameters: { userId },
    });
  }

  async findOwnReview(userId: string, modelId: string): Promise<Review | null> {
    const [review] = await this.dataSource.query<Review[]>(
      `SELECT ${REVIEW_COLUMNS} FROM reviews WHERE user_id = $1 AND model_id = $2`,
      [userId, modelId],
    );
    return review ?? null;
  }

  /** Creates the member's review of the model, or edits the existing one. */
  async saveReview(userId: string, { modelId, stars, text }: ReviewInput): Promise<Review> {
    const [review] = await this.dataSource.query<[Review]>(
      `INSERT INTO reviews (user_id, model_id, stars, text, created_at) VALUES ($1, $2, $3, $4, $5)
         ON CONFLICT (user_id, model_id) DO UPDATE SET stars = excluded.stars, text = excluded.text
         RETURNING ${REVIEW_COLUMNS}`,
      [userId, modelId, stars, text, this.clock.getDate()],
    );
    return review;
  }

  deleteReview(member: Member, id: string): Promise<void> {
    return deleteOwnedRecord(this.dataSource.manager, ReviewEntity, id, member);
  }
}
