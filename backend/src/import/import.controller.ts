import { createPageSchema, type Page } from '@hoverbook/core/common/paging';
import {
  type EntryQuery,
  entryQuerySchema,
  type ImportDefaults,
  importDefaultsSchema,
  type ImportJob,
  importJobSchema,
  type ImportOptions,
  importOptionsSchema,
  type ListedEntry,
  listedEntrySchema,
  type PastedImport,
  pastedImportSchema,
} from '@hoverbook/core/import/import-job';
import { MAX_FILE_BYTES } from '@hoverbook/core/import/limits';
import { importRefusals } from '@hoverbook/core/import/refusals';
import { Body, Controller, Get, Param, Post, Query, Req } from '@nestjs/common';
import type { FastifyRequest } from 'fastify';
import { Access, Returns } from '../http/access';
import { CurrentMember, type Member } from '../http/request-values';
import { AcceptsFile, readUploadedFile } from '../http/uploaded-file';
import { ImportService } from './import.service';

const idSchema = importJobSchema.shape.id;

@Controller('imports')
export class ImportController {
  constructor(private readonly imports: ImportService) {}

  @Post()
  @Access('editor')
  @AcceptsFile()
  @Returns(201, importJobSchema)
  async previewFile(
    @CurrentMember() editor: Member,
    @Query({ schema: importOptionsSchema }) options: ImportOptions,
    @Req() request: FastifyRequest,
  ): Promise<ImportJob> {
    const source = await readUploadedFile(request, MAX_FILE_BYTES, importRefusals);
    return this.imports.createJob(editor.id, { ...options, source });
  }

  @Post('text')
  @Access('editor')
  @Returns(201, importJobSchema)
  previewText(
    @CurrentMember() editor: Member,
    @Body({ schema: pastedImportSchema }) { text, ...options }: PastedImport,
  ): Promise<ImportJob> {
    return this.imports.createJob(editor.id, { ...options, source: { text } });
  }

  @Get(':id')
  @Access('editor')
  @Returns(200, importJobSchema)
  getJob(
    @CurrentMember() editor: Member,
    @Param('id', { schema: idSchema }) id: string,
  ): Promise<ImportJob> {
    return this.imports.getJob(editor.id, id);
  }

  @Get(':id/entries')
  @Access('editor')
  @Returns(200, createPageSchema(listedEntrySchema))
  listEntries(
    @CurrentMember() editor: Member,
    @Param('id', { schema: idSchema }) id: string,
    @Query({ schema: entryQuerySchema }) query: EntryQuery,
  ): Promise<Page<ListedEntry>> {
    return this.imports.listEntries(editor.id, id, query);
  }

  @Post(':id/commit')
  @Access('editor')
  @Returns(200, importJobSchema)
  commitJob(
    @CurrentMember() editor: Member,
    @Param('id', { schema: idSchema }) id: string,
    @Body({ schema: importDefaultsSchema }) defaults: ImportDefaults,
  ): Promise<ImportJob> {
    return this.imports.commitJob(editor.id, id, defaults);
  }
}
