import * as z from 'zod';
import { Refusal } from '../common/refusal';
import { DAY_MS } from '../common/time';

const MAX_UPLOAD_MEGABYTES = 10;
const MAX_UPLOAD_MEGAPIXELS = 50;

export const MAX_UPLOAD_BYTES = MAX_UPLOAD_MEGABYTES * 1024 * 1024;
export const MAX_UPLOAD_PIXELS = MAX_UPLOAD_MEGAPIXELS * 1_000_000;
export const MAX_IMAGE_SIDE_PX = 1600;
export const MAX_UPLOADS_PER_DAY = 300;

/** How long an upload can wait, such as in a draft, before it is attached. */
export const PENDING_UPLOAD_LIFETIME_MS = 7 * DAY_MS;

export const imageUrlSchema = z.string().min(1).max(200);

export const uploadSchema = z.object({ url: imageUrlSchema, width: z.int(), height: z.int() });
export type Upload = z.infer<typeof uploadSchema>;

export const uploadRefusals = {
  missingFile: () =>
    new Refusal(400, 'missing_file', {
      zh: '请以 multipart/form-data 格式上传一个文件',
      en: 'Send one file as multipart/form-data',
    }),
  unreadableImage: () =>
    new Refusal(400, 'unreadable_image', {
      zh: '无法读取这张图片，请使用 JPEG、PNG 或 WebP 格式',
      en: 'This picture cannot be read. Use a JPEG, PNG or WebP file',
    }),
  tooManyBytes: () =>
    new Refusal(413, 'image_too_large', {
      zh: `图片不能超过 ${MAX_UPLOAD_MEGABYTES} MB`,
      en: `A picture can be at most ${MAX_UPLOAD_MEGABYTES} MB`,
    }),
  tooManyPixels: () =>
    new Refusal(413, 'image_too_large', {
      zh: `图片不能超过 ${MAX_UPLOAD_MEGAPIXELS * 100} 万像素`,
      en: `A picture can be at most ${MAX_UPLOAD_MEGAPIXELS} megapixels`,
    }),
  dailyLimit: () =>
    new Refusal(429, 'upload_daily_limit', {
      zh: `每天最多上传 ${MAX_UPLOADS_PER_DAY} 张图片，请明天再试`,
      en: `You can upload ${MAX_UPLOADS_PER_DAY} pictures a day. Try again tomorrow`,
    }),
  unavailable: (imageIndex: number) =>
    new Refusal(400, 'upload_unavailable', {
      zh: `第 ${imageIndex + 1} 张图片已失效，请移除后重新添加`,
      en: `Picture ${imageIndex + 1} is no longer available. Remove it and add it again`,
    }),
};
