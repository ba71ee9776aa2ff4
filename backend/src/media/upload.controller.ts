import {
  MAX_UPLOAD_BYTES,
  type Upload,
  uploadRefusals,
  uploadSchema,
} from '@hoverbook/core/community/upload';
import { Controller, Post, Req } from '@nestjs/common';
import { ApiBody, ApiConsumes } from '@nestjs/swagger';
import type { FastifyRequest } from 'fastify';
import { Access, Returns } from '../http/access';
import { CurrentMember, type Member } from '../http/request-values';
import { getErrorCode } from '../operator-error';
import { UploadService } from './upload.service';

async function readUploadedFile(request: FastifyRequest): Promise<Buffer | undefined> {
  try {
    const file = await request.file({ limits: { fileSize: MAX_UPLOAD_BYTES } });
    return await file?.toBuffer();
  } catch (error) {
    // Every other error of the parser means that the body is not valid multipart/form-data.
    const isTooLarge = getErrorCode(error) === 'FST_REQ_FILE_TOO_LARGE';
    throw isTooLarge ? uploadRefusals.tooManyBytes() : uploadRefusals.missingFile();
  }
}

@Controller('uploads')
export class UploadController {
  constructor(private readonly uploads: UploadService) {}

  @Post()
  @Access('member')
  @ApiConsumes('multipart/form-data')
  @ApiBody({
    schema: { type: 'object', properties: { file: { type: 'string', format: 'binary' } } },
  })
  @Returns(201, uploadSchema)
  async createUpload(
    @CurrentMember() member: Member,
    @Req() request: FastifyRequest,
  ): Promise<Upload> {
    const bytes = await readUploadedFile(request);
    if (!bytes) throw uploadRefusals.missingFile();
    return this.uploads.createUpload(member.id, bytes);
  }
}
