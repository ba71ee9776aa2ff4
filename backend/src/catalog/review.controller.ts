import {
  type Review,
  type ReviewInput,
  reviewInputSchema,
  type ReviewQuery,
  reviewQuerySchema,
  reviewSchema,
  type ReviewWithModel,
  reviewWithModelSchema,
} from '@hoverbook/core/catalog/review';
import {
  createPageSchema,
  type Page,
  type PageQuery,
  pageQuerySchema,
} from '@hoverbook/core/common/paging';
import { Body, Controller, Delete, Get, Param, Post, Query } from '@nestjs/common';
import { Access, Returns } from '../http/access';
import { CurrentMember, type Member } from '../http/request-values';
import { ReviewService } from './review.service';

@Controller()
export class ReviewController {
  constructor(private readonly reviews: ReviewService) {}

  @Get('reviews')
  @Access('public')
  @Returns(200, createPageSchema(reviewSchema))
  listReviews(
    @Query({ schema: reviewQuerySchema }) query: ReviewQuery,
    @CurrentMember() member: Member | undefined,
  ): Promise<Page<Review>> {
    return this.reviews.listModelReviews(query, member?.id);
  }

  @Get('me/reviews')
  @Access('member')
  @Returns(200, createPageSchema(reviewWithModelSchema))
  listOwnReviews(
    @Query({ schema: pageQuerySchema }) query: PageQuery,
    @CurrentMember() member: Member,
  ): Promise<Page<ReviewWithModel>> {
    return this.reviews.listOwnReviews(member.id, query);
  }

  @Post('reviews')
  @Access('member')
  @Returns(200, reviewSchema)
  saveReview(
    @Body({ schema: reviewInputSchema }) input: ReviewInput,
    @CurrentMember() member: Member,
  ): Promise<Review> {
    return this.reviews.saveReview(member.id, input);
  }

  @Delete('reviews/:id')
  @Access('member')
  @Returns(204)
  deleteReview(
    @Param('id', { schema: reviewSchema.shape.id }) id: string,
    @CurrentMember() member: Member,
  ): Promise<void> {
    return this.reviews.deleteReview(member, id);
  }
}
