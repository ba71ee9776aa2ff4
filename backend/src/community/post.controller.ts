import {
  createCursorPageSchema,
  type CursorPage,
  type CursorQuery,
  cursorQuerySchema,
} from '@hoverbook/core/common/paging';
import { type FeedQuery, feedQuerySchema } from '@hoverbook/core/community/feed';
import {
  type LikeState,
  likeStateSchema,
  type Post as CirclePost,
  type PostContent,
  postInputSchema,
  postSchema,
  type PostUpdate,
  postUpdateSchema,
} from '@hoverbook/core/community/post';
import { Body, Controller, Delete, Get, Param, Patch, Post, Put, Query } from '@nestjs/common';
import { Access, Returns } from '../http/access';
import { CurrentMember, type Member, NewResourceId } from '../http/request-values';
import { FeedService } from './feed.service';
import { LikeService } from './like.service';
import { PostService } from './post.service';

export const PostId = () => Param('id', { schema: postSchema.shape.id });

@Controller()
export class PostController {
  constructor(
    private readonly feeds: FeedService,
    private readonly posts: PostService,
    private readonly likes: LikeService,
  ) {}

  @Get('posts')
  @Access('public')
  @Returns(200, createCursorPageSchema(postSchema))
  listPosts(
    @Query({ schema: feedQuerySchema }) query: FeedQuery,
    @CurrentMember() viewer?: Member,
  ): Promise<CursorPage<CirclePost>> {
    return query.sort === 'hot'
      ? this.feeds.listHotPosts(query, viewer?.id)
      : this.feeds.listLatestPosts(query, viewer?.id);
  }

  @Get('me/posts')
  @Access('member')
  @Returns(200, createCursorPageSchema(postSchema))
  listOwnPosts(
    @Query({ schema: cursorQuerySchema }) query: CursorQuery,
    @CurrentMember() member: Member,
  ): Promise<CursorPage<CirclePost>> {
    return this.feeds.listOwnPosts(query, member.id);
  }

  @Get('posts/:id')
  @Access('public')
  @Returns(200, postSchema)
  getPost(@PostId() id: string, @CurrentMember() viewer?: Member): Promise<CirclePost> {
    return this.posts.getPost(id, viewer);
  }

  @Post('posts')
  @Access('member')
  @Returns(201, postSchema)
  createPost(
    @NewResourceId() id: string,
    @CurrentMember() member: Member,
    @Body({ schema: postInputSchema }) content: PostContent,
  ): Promise<CirclePost> {
    return this.posts.createPost(id, member, content);
  }

  @Patch('posts/:id')
  @Access('member')
  @Returns(200, postSchema)
  updatePost(
    @PostId() id: string,
    @CurrentMember() member: Member,
    @Body({ schema: postUpdateSchema }) update: PostUpdate,
  ): Promise<CirclePost> {
    return this.posts.updatePost(id, member, update);
  }

  @Delete('posts/:id')
  @Access('member')
  @Returns(204)
  deletePost(@PostId() id: string, @CurrentMember() member: Member): Promise<void> {
    return this.posts.deletePost(id, member);
  }

  @Put('posts/:id/like')
  @Access('member')
  @Returns(200, likeStateSchema)
  likePost(@PostId() id: string, @CurrentMember() member: Member): Promise<LikeState> {
    return this.likes.setLike(id, member.id, true);
  }

  @Delete('posts/:id/like')
  @Access('member')
  @Returns(200, likeStateSchema)
  unlikePost(@PostId() id: string, @CurrentMember() member: Member): Promise<LikeState> {
    return this.likes.setLike(id, member.id, false);
  }
}
