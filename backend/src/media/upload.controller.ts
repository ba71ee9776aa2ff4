import {
  MAX_UPLOAD_BYTES,
  type Upload,
  uploadRefusals,
  uploadSchema,
} from '@hoverbook/core/community/upload';
import { Controller, Post, Req } from '@nestjs/common';
import type { FastifyRequest } from 'fastify';
import { Access, Returns } from '../http/access';
import { CurrentMember, type Member } from '../http/request-values';
import { AcceptsFile, readUploadedFile } from '../http/uploaded-file';
import { UploadService } from './upload.service';

@Controller('uploads')
export class UploadController {
  constructor(private readonly uploads: UploadService) {}

  @Post()
  @Access('member')
  @AcceptsFile()
  @Returns(201, uploadSchema)
  async createUpload(
    @CurrentMember() member: Member,
    @Req() request: FastifyRequest,
  ): Promise<Upload> {
    const { bytes } = await readUploadedFile(request, MAX_UPLOAD_BYTES, uploadRefusals);
    return this.uploads.createUpload(member.id, bytes);
  }
}
