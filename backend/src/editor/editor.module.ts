import { RESOURCES } from '@hoverbook/core/editor/resources';
import { Module } from '@nestjs/common';
import { CatalogModule } from '../catalog/catalog.module';
import { ExamModule } from '../exam/exam.module';
import { MediaModule } from '../media/media.module';
import { PlacesModule } from '../places/places.module';
import { createRecordController } from './create-record-controller';
import { OverviewService } from './overview.service';
import { PriceReportService } from './price-report.service';
import { QuestionFeedbackService } from './question-feedback.service';
import { QueueController } from './queue.controller';
import { RecordService } from './record.service';
import { RECORD_STORES } from './stores/record-stores';

@Module({
  imports: [CatalogModule, ExamModule, MediaModule, PlacesModule],
  controllers: [QueueController, ...RESOURCES.map(createRecordController)],
  providers: [
    OverviewService,
    PriceReportService,
    QuestionFeedbackService,
    RecordService,
    ...Object.values(RECORD_STORES),
  ],
})
export class EditorModule {}
