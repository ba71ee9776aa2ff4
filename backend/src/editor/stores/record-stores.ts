import type { RecordInputs } from '@hoverbook/core/editor/records';
import type { Resource } from '@hoverbook/core/editor/resources';
import type { Type } from '@nestjs/common';
import type { RecordStore } from '../record-store';
import { ArticleStore } from './article.store';
import { BrandStore } from './brand.store';
import { GuideStore } from './guide.store';
import { KeyPointStore } from './key-point.store';
import { ModelStore } from './model.store';
import { PaperRuleStore } from './paper-rule.store';
import { PlaceStore } from './place.store';
import { PredictedPaperStore } from './predicted-paper.store';
import { QuestionStore } from './question.store';

export const RECORD_STORES: { [Name in Resource]: Type<RecordStore<RecordInputs[Name]>> } = {
  questions: QuestionStore,
  'key-points': KeyPointStore,
  guides: GuideStore,
  'predicted-papers': PredictedPaperStore,
  'paper-rules': PaperRuleStore,
  models: ModelStore,
  brands: BrandStore,
  articles: ArticleStore,
  places: PlaceStore,
};
