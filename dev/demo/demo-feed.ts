import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { HOUR_MS } from '@hoverbook/core/common/time';
import * as z from 'zod';
import { UserEntity } from '../../backend/src/account/user.entity';
import { CommentEntity } from '../../backend/src/community/comment.entity';
import { saveHotScores } from '../../backend/src/community/hot-scores';
import { LikeEntity } from '../../backend/src/community/like.entity';
import { PostEntity } from '../../backend/src/community/post.entity';
import { ReportEntity } from '../../backend/src/community/report.entity';
import { readYamlFile } from '../../backend/src/content/content-files';
import { type EncodedImage, encodeImage } from '../../backend/src/media/encode-image';
import { createUploadUrl, writeImageFiles } from '../../backend/src/media/image-files';
import { UploadEntity } from '../../backend/src/media/upload.entity';
import type { DemoContext } from './seed-demo-data';

const stringListSchema = z.array(z.string()).default([]);
const demoPostSchema = z.strictObject({
  author: z.string(),
  hoursAgo: z.number(),
  text: z.string(),
  pictures: stringListSchema,
  modelIds: stringListSchema,
  likeCount: z.int().default(0),
  comments: z.array(z.tuple([z.string(), z.string()])).default([]),
  reportReasons: stringListSchema,
});
const demoFeedSchema = z.object({
  avatars: z.record(z.string(), z.string()),
  posts: z.array(demoPostSchema),
});

const encodedPictures = new Map<string, EncodedImage>();

function getUserId({ users }: DemoContext, nickname: string): string {
  const user = users.find(candidate => candidate.nickname === nickname);
  if (!user) throw new Error(`No demo user has the nickname "${nickname}".`);
  return user.id;
}

async function storePicture(
  context: DemoContext,
  uploaderId: string,
  name: string,
): Promise<string> {
  const image =
    encodedPictures.get(name) ??
    (await encodeImage(await readFile(new URL(`pictures/${name}.webp`, import.meta.url))));
  encodedPictures.set(name, image);
  const url = createUploadUrl();
  const createdAt = new Date(context.nowMs);
  await context.manager.insert(UploadEntity, { url, uploaderId, status: 'attached', createdAt });
  await writeImageFiles(context.mediaDirectory, url, image);
  return url;
}

async function insertPost(context: DemoContext, demoPost: z.infer<typeof demoPostSchema>) {
  const { manager, nowMs, users } = context;
  const { text, modelIds, comments, reportReasons } = demoPost;
  const userId = getUserId(context, demoPost.author);
  const otherUsers = users.filter(user => user.id !== userId).reverse();
  const likers = otherUsers.slice(0, demoPost.likeCount);
  const ageMs = demoPost.hoursAgo * HOUR_MS;
  const getReactionDate = (index: number) => new Date(nowMs - ageMs / (index + 2));
  const images: string[] = [];
  for (const name of demoPost.pictures) images.push(await storePicture(context, userId, name));

  const postId = randomUUID();
  const post = manager.create(PostEntity, {
    id: postId,
    userId,
    text,
    images,
    modelIds,
    likeCount: likers.length,
    commentCount: comments.length,
    status: reportReasons.length > 0 ? 'reported' : 'visible',
    createdAt: new Date(nowMs - ageMs),
  });
  await manager.insert(PostEntity, post);
  await saveHotScores(manager, [post], new Date(nowMs));
  await manager.insert(
    LikeEntity,
    likers.map(liker => ({ postId, userId: liker.id })),
  );
  await manager.insert(
    CommentEntity,
    comments.map(([nickname, commentText], index) => ({
      id: randomUUID(),
      postId,
      userId: getUserId(context, nickname),
      text: commentText,
      createdAt: getReactionDate(index),
    })),
  );
  await manager.insert(
    ReportEntity,
    reportReasons.map((reason, index) => ({
      id: randomUUID(),
      postId,
      reporterId: otherUsers[index]?.id,
      reason,
      reportedText: text,
      createdAt: getReactionDate(index),
    })),
  );
}

export async function seedDemoFeed(context: DemoContext): Promise<void> {
  const filePath = path.join(import.meta.dirname, 'demo-feed.yaml');
  const { avatars, posts } = await readYamlFile(filePath, demoFeedSchema);
  for (const [nickname, pictureName] of Object.entries(avatars)) {
    const id = getUserId(context, nickname);
    const avatarUrl = await storePicture(context, id, pictureName);
    await context.manager.update(UserEntity, { id }, { avatarUrl });
  }
  for (const post of posts) await insertPost(context, post);
}
