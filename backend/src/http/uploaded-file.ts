import type { Refusal } from '@hoverbook/core/common/refusal';
import { applyDecorators } from '@nestjs/common';
import { ApiBody, ApiConsumes } from '@nestjs/swagger';
import type { FastifyRequest } from 'fastify';

/** Documents a route that calls `readUploadedFile`. */
export function AcceptsFile(): MethodDecorator {
  return applyDecorators(
    ApiConsumes('multipart/form-data'),
    ApiBody({
      schema: { type: 'object', properties: { file: { type: 'string', format: 'binary' } } },
    }),
  );
}

/** `toBuffer` can miss a truncation that falls between two chunks, so the flag is read instead. */
async function readFilePart(request: FastifyRequest, maxBytes: number) {
  const part = await request.file({ limits: { fileSize: maxBytes }, throwFileSizeLimit: false });
  if (!part) return undefined;
  const bytes = await part.toBuffer();
  return { fileName: part.filename ?? '', bytes, isTruncated: part.file.truncated };
}

export async function readUploadedFile(
  request: FastifyRequest,
  maxBytes: number,
  refusals: { tooManyBytes(): Refusal; missingFile(): Refusal },
): Promise<{ fileName: string; bytes: Buffer }> {
  // An error of the parser means that the body is not valid multipart/form-data.
  const file = await readFilePart(request, maxBytes).catch(() => undefined);
  if (!file) throw refusals.missingFile();
  if (file.isTruncated) throw refusals.tooManyBytes();
  return file;
}
