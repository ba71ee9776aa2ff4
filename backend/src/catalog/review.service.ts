import type {
  Review,
  ReviewInput,
  ReviewQuery,
  ReviewWithModel,
} from '@hoverbook/core/catalog/review';
import {
  createPage,
  getPageOffset,
  type Page,
  type PageQuery,
} from '@hoverbook/core/common/paging';
import { Injectable } from '@nestjs/common';
import { DataSource } from 'typeorm';
import type { Member } from '../http/request-values';
import { createBlockedSql } from '../nearby/block-sql';
import { Clock } from '../platform/clock';
import { deleteOwnedRecord } from './delete-owned-record';
import { refuseMissingModel } from './missing-model';
import { ReviewEntity } from './review.entity';

type Row<Resource> = Omit<Resource, 'createdAt'> & { createdAt: Date };

const REVIEW_COLUMNS = `id, model_id AS "modelId", user_id AS "userId", stars, text,
  created_at AS "createdAt",
  (SELECT json_build_object('id', id, 'nickname', nickname, 'avatarUrl', avatar_url)
   FROM users WHERE id = user_id) AS author`;

const MODEL_COLUMN = `(
  SELECT json_build_object('name', name, 'images', images, 'en', json_build_object('name', en -> 'name'))
  FROM models WHERE id = model_id) AS model`;

const ORDER_SQL = 'ORDER BY created_at DESC, id';

function serializeRow<Fields>(row: Fields & { createdAt: Date }) {
  const { createdAt, ...fields } = row;
  return { ...fields, createdAt: createdAt.toISOString() };
}

/** A trigger on `reviews` keeps each model's star counts and average current. */
@Injectable()
export class ReviewService {
  constructor(
    private readonly dataSource: DataSource,
    private readonly clock: Clock,
  ) {}

  /** Omits reviews by members who have blocked, or are blocked by, `viewerId`. */
  async listModelReviews(query: ReviewQuery, viewerId?: string): Promise<Page<Review>> {
    const visibleReviewsSql = `reviews
      WHERE model_id = $1 AND NOT ${createBlockedSql('reviews.user_id', '$2')}`;
    const [rows, [{ total }]] = await Promise.all([
      this.dataSource.query<Row<Review>[]>(
        `SELECT ${REVIEW_COLUMNS} FROM ${visibleReviewsSql} ${ORDER_SQL} LIMIT $3 OFFSET $4`,
        [query.modelId, viewerId, query.pageSize, getPageOffset(query)],
      ),
      this.dataSource.query<[{ total: number }]>(
        `SELECT count(*) AS total FROM ${visibleReviewsSql}`,
        [query.modelId, viewerId],
      ),
    ]);
    return createPage(query, rows.map(serializeRow), total);
  }

  async listOwnReviews(userId: string, query: PageQuery): Promise<Page<ReviewWithModel>> {
    const [rows, total] = await Promise.all([
      this.dataSource.query<Row<ReviewWithModel>[]>(
        `SELECT ${REVIEW_COLUMNS}, ${MODEL_COLUMN} FROM reviews
         WHERE user_id = $1 ${ORDER_SQL} LIMIT $2 OFFSET $3`,
        [userId, query.pageSize, getPageOffset(query)],
      ),
      this.dataSource.manager.countBy(ReviewEntity, { userId }),
    ]);
    return createPage(query, rows.map(serializeRow), total);
  }

  async findOwnReview(userId: string, modelId: string): Promise<Review | null> {
    const [row] = await this.dataSource.query<Row<Review>[]>(
      `SELECT ${REVIEW_COLUMNS} FROM reviews WHERE user_id = $1 AND model_id = $2`,
      [userId, modelId],
    );
    return row ? serializeRow(row) : null;
  }

  /** Creates the member's review of the model, or edits the existing one. */
  async saveReview(userId: string, { modelId, stars, text }: ReviewInput): Promise<Review> {
    const [row] = await this.dataSource
      .query<[Row<Review>]>(
        `INSERT INTO reviews (user_id, model_id, stars, text, created_at) VALUES ($1, $2, $3, $4, $5)
         ON CONFLICT (user_id, model_id) DO UPDATE SET stars = excluded.stars, text = excluded.text
         RETURNING ${REVIEW_COLUMNS}`,
        [userId, modelId, stars, text, this.clock.getDate()],
      )
      .catch(refuseMissingModel);
    return serializeRow(row);
  }

  deleteReview(member: Member, id: string): Promise<void> {
    return deleteOwnedRecord(this.dataSource.manager, ReviewEntity, id, member);
  }
}
