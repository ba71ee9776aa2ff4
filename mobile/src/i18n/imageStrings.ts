import { defineStrings } from './strings';

export const imageStrings = defineStrings({
  addPictures: { zh: '添加图片', en: 'Add pictures', enSingular: 'Add a picture' },
  picture: { zh: '第 {{number}} 张图片', en: 'Picture {{number}}' },
  removePicture: { zh: '移除第 {{number}} 张图片', en: 'Remove picture {{number}}' },
  retryPicture: { zh: '重试上传第 {{number}} 张图片', en: 'Retry picture {{number}}' },
  uploadingPicture: { zh: '正在上传第 {{number}} 张图片', en: 'Uploading picture {{number}}' },
  viewer: { zh: '查看图片', en: 'Picture viewer' },
  previousPicture: { zh: '上一张', en: 'Previous picture' },
  nextPicture: { zh: '下一张', en: 'Next picture' },
  zoomIn: { zh: '放大', en: 'Zoom in' },
  zoomOut: { zh: '缩小', en: 'Zoom out' },
  retry: { zh: '重试', en: 'Retry' },
  uploadFailed: { zh: '图片上传失败：{{reason}}', en: 'A picture did not upload. {{reason}}' },
  pickFailed: {
    zh: '无法打开相册，请检查权限',
    en: 'Your photos did not open. Check the permission',
  },
  unreadable: {
    zh: '有图片无法读取，请移除后重新添加',
    en: 'A picture could not be read. Remove it and add it again',
  },
});
