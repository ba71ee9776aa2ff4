import {
  hasSameContent,
  type Post,
  type PostContent,
  type PostUpdate,
} from '@hoverbook/core/community/post';
import { assertCanDeletePost, assertCanEditPost } from '@hoverbook/core/community/post-access';
import { Injectable } from '@nestjs/common';
import { DataSource } from 'typeorm';
import { lockUser } from '../account/lock-user';
import type { Member } from '../http/request-values';
import { releaseUploads, replaceUploads } from '../media/replace-uploads';
import { UploadService } from '../media/upload.service';
import { assertNotBlocked } from '../nearby/block-sql';
import { Clock } from '../platform/clock';
import { saveHotScores } from './hot-scores';
import { lockPost } from './lock-post';
import { assertModelsExist } from '../catalog/model-tags';
import { PostEntity } from './post.entity';
import { readPost } from './read-posts';

@Injectable()
export class PostService {
  constructor(
    private readonly dataSource: DataSource,
    private readonly clock: Clock,
    private readonly uploads: UploadService,
  ) {}

  async getPost(id: string, viewer?: Member): Promise<Post> {
    const { manager } = this.dataSource;
    const post = await readPost(this.dataSource, id, viewer);
    if (viewer && post.userId) await assertNotBlocked(manager, viewer.id, post.userId);
    return post;
  }

  async createPost(id: string, author: Member, content: PostContent): Promise<Post> {
    await this.dataSource.transaction(async manager => {
      // The lock makes a concurrent retry wait, and then find the first request's post.
      await lockUser(manager, author.id, 'for_no_key_update');
      if (await manager.existsBy(PostEntity, { id })) return;

      const createdAt = this.clock.getDate();
      await assertModelsExist(manager, content.modelIds);
      await replaceUploads(manager, {
        uploaderId: author.id,
        previousUrls: [],
        urls: content.images,
        nowMs: createdAt.getTime(),
      });
      const post = { ...content, id, userId: author.id, likeCount: 0, commentCount: 0, createdAt };
      await manager.insert(PostEntity, post);
      await saveHotScores(manager, [post], createdAt);
    });
    return readPost(this.dataSource, id, author);
  }

  async updatePost(id: string, member: Member, update: PostUpdate): Promise<Post> {
    await this.dataSource.transaction(async manager => {
      const post = await lockPost(manager, id, member.id);
      assertCanEditPost(post, member.id);
      if (hasSameContent(post, { ...post, ...update })) return;

      const editedAt = this.clock.getDate();
      await assertModelsExist(manager, update.modelIds ?? []);
      await replaceUploads(manager, {
        uploaderId: member.id,
        previousUrls: post.images,
        urls: update.images ?? post.images,
        nowMs: editedAt.getTime(),
      });
      await manager.update(
        PostEntity,
        { id },
        { ...update, editedAt, revision: post.revision + 1 },
      );
    });
    await this.uploads.removeReleasedFiles();
    return readPost(this.dataSource, id, member);
  }

  /** Keeps an empty row, so that a late retry of the create cannot publish the post again. */
  async deletePost(id: string, member: Member): Promise<void> {
    await this.dataSource.transaction(async manager => {
      const post = await lockPost(manager, id, member.id);
      assertCanDeletePost(post, member.id);
      await releaseUploads(manager, post.images);
      // The delete cascades to the post's likes, comments, reports and scores.
      await manager.delete(PostEntity, { id });
      const { userId, createdAt } = post;
      await manager.insert(PostEntity, { id, userId, createdAt, text: '', status: 'deleted' });
    });
    await this.uploads.removeReleasedFiles();
  }
}
