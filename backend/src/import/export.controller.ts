import type { Language } from '@hoverbook/core/common/language';
import {
  type ExportQuery,
  exportQuerySchema,
  TABLE_MIME_TYPES,
  type TableFormat,
  type TemplateQuery,
  templateQuerySchema,
} from '@hoverbook/core/import/export';
import { createTemplateHeader } from '@hoverbook/core/import/templates';
import { Controller, Get, Query, StreamableFile } from '@nestjs/common';
import { ApiProduces } from '@nestjs/swagger';
import { DataSource } from 'typeorm';
import { Access, Returns } from '../http/access';
import { RequestLanguage } from '../http/request-values';
import { exportQuestions } from './export-questions';
import { writeTable } from './write-table';

function createDownload(bytes: Buffer, baseName: string, format: TableFormat): StreamableFile {
  return new StreamableFile(bytes, {
    type: TABLE_MIME_TYPES[format],
    disposition: `attachment; filename="${baseName}.${format}"`,
  });
}

@Controller('exports')
@ApiProduces(...Object.values(TABLE_MIME_TYPES))
export class ExportController {
  constructor(private readonly dataSource: DataSource) {}

  @Get('questions')
  @Access('editor')
  @Returns(200)
  async exportQuestions(
    @Query({ schema: exportQuerySchema }) query: ExportQuery,
  ): Promise<StreamableFile> {
    return createDownload(await exportQuestions(this.dataSource, query), 'questions', query.format);
  }

  @Get('template')
  @Access('editor')
  @Returns(200)
  async getTemplate(
    @Query({ schema: templateQuerySchema }) { kind, format }: TemplateQuery,
    @RequestLanguage() language: Language,
  ): Promise<StreamableFile> {
    const bytes = await writeTable(format, createTemplateHeader(kind, language));
    return createDownload(bytes, `${kind}-template`, format);
  }
}
