import { createCursorPageSchema, type CursorPage } from '@hoverbook/core/common/paging';
import {
  type Comment,
  type CommentInput,
  commentInputSchema,
  type CommentQuery,
  commentQuerySchema,
  commentSchema,
} from '@hoverbook/core/community/comment';
import { Body, Controller, Delete, Get, Param, Post, Query } from '@nestjs/common';
import { Access, Returns } from '../http/access';
import { CurrentMember, type Member, NewResourceId } from '../http/request-values';
import { CommentService } from './comment.service';

@Controller('comments')
export class CommentController {
  constructor(private readonly comments: CommentService) {}

  @Get()
  @Access('public')
  @Returns(200, createCursorPageSchema(commentSchema))
  listComments(
    @Query({ schema: commentQuerySchema }) query: CommentQuery,
    @CurrentMember() viewer?: Member,
  ): Promise<CursorPage<Comment>> {
    return this.comments.listComments(query, viewer);
  }

  @Post()
  @Access('member')
  @Returns(201, commentSchema)
  createComment(
    @NewResourceId() id: string,
    @CurrentMember() member: Member,
    @Body({ schema: commentInputSchema }) input: CommentInput,
  ): Promise<Comment> {
    return this.comments.createComment(id, member.id, input);
  }

  @Delete(':id')
  @Access('member')
  @Returns(204)
  deleteComment(
    @Param('id', { schema: commentSchema.shape.id }) id: string,
    @CurrentMember() member: Member,
  ): Promise<void> {
    return this.comments.deleteComment(id, member);
  }
}
