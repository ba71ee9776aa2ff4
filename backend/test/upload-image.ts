import sharp from 'sharp';

export const createImage = (width = 40, height = 30) =>
  sharp({ create: { width, height, channels: 3, background: 'skyblue' } });

export function uploadFile(member, bytes: Buffer | string, fileName = 'photo.jpg') {
  const form = new FormData();
  form.append('file', new Blob([bytes], { type: 'image/jpeg' }), fileName);
  return member.post('/uploads', form);
}

/** Uploads a small picture and returns its URL. */
export async function uploadImage(member): Promise<string> {
  const { body } = await uploadFile(member, await createImage().jpeg().toBuffer());
  return body.url;
}
