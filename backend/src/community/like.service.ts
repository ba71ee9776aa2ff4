import { applyLike, type LikeState } from '@hoverbook/core/community/post';
import { Injectable } from '@nestjs/common';
import { DataSource } from 'typeorm';
import { Clock } from '../platform/clock';
import { savePostCounts } from './hot-scores';
import { LikeEntity } from './like.entity';
import { lockPostForReaction } from './lock-post';

@Injectable()
export class LikeService {
  constructor(
    private readonly dataSource: DataSource,
    private readonly clock: Clock,
  ) {}

  setLike(postId: string, userId: string, isLiked: boolean): Promise<LikeState> {
    return this.dataSource.transaction(async manager => {
      const post = await lockPostForReaction(manager, postId, userId);
      const wasLiked = await manager.existsBy(LikeEntity, { postId, userId });
      const state = applyLike({ isLiked: wasLiked, likeCount: post.likeCount }, isLiked);
      if (isLiked === wasLiked) return state;

      if (isLiked) await manager.insert(LikeEntity, { postId, userId });
      else await manager.delete(LikeEntity, { postId, userId });
      await savePostCounts(manager, { ...post, likeCount: state.likeCount }, this.clock.getDate());
      return state;
    });
  }
}
