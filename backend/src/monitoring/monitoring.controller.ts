import { type DiagnosticReport, diagnosticReportSchema } from '@hoverbook/core/account/diagnostics';
import { Body, Controller, Get, Logger, Post } from '@nestjs/common';
import { DataSource } from 'typeorm';
import * as z from 'zod';
import { Access, Returns } from '../http/access';

@Controller()
export class MonitoringController {
  private readonly logger = new Logger();

  constructor(private readonly dataSource: DataSource) {}

  @Get('health')
  @Access('public')
  @Returns(200, z.object({ status: z.literal('ok') }))
  async checkHealth(): Promise<{ status: 'ok' }> {
    await this.dataSource.query('SELECT 1');
    return { status: 'ok' };
  }

  @Post('diagnostics')
  @Access('public')
  @Returns(204)
  logDiagnostics(@Body({ schema: diagnosticReportSchema }) report: DiagnosticReport): void {
    this.logger.warn({ event: 'app_error', ...report });
  }
}
