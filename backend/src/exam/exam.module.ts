import { Module } from '@nestjs/common';
import { AttemptController } from './attempt.controller';
import { AttemptService } from './attempt.service';
import { QuestionController } from './question.controller';
import { QuestionService } from './question.service';
import { StudyContentController } from './study-content.controller';
import { StudyContentService } from './study-content.service';

@Module({
  controllers: [AttemptController, QuestionController, StudyContentController],
  providers: [AttemptService, QuestionService, StudyContentService],
  exports: [QuestionService],
})
export class ExamModule {}
