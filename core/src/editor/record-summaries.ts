import * as z from 'zod';
import type { ListedArticle } from '../catalog/article';
import type { BrandInput } from '../catalog/brand';
import type { Model } from '../catalog/model';
import { formatYuan } from '../catalog/prices';
import { type Language, type LocalizedText, pickText } from '../common/language';
import { localizedTextSchema } from '../common/schemas';
import { containsAllTerms, normalizeText, splitSearchTerms } from '../common/text-search';
import { getChinaDate } from '../common/time';
import { getCategoryName } from '../exam/categories';
import { CHAPTER_NAMES } from '../exam/chapters';
import type { Guide } from '../exam/guide';
import { PAPER_FORMAT_NAMES, type PaperRule } from '../exam/paper-rule';
import { type Question, QUESTION_TYPE_NAMES } from '../exam/question';
import type { KeyPoint } from '../exam/study-notes';
import { findCity } from '../geo/regions';
import type { Place } from '../places/place';
import { describeScope } from './describe-categories';

/** A record as a row of an editor's list. */
export const recordSummarySchema = z.object({
  id: z.string(),
  title: localizedTextSchema,
  subtitle: localizedTextSchema,
  imageUrl: z.string().nullish(),
});
export type RecordSummary = z.infer<typeof recordSummarySchema>;

function joinTexts(...parts: (LocalizedText | string)[]): LocalizedText {
  const joinParts = (language: Language) =>
    parts.map(part => (typeof part === 'string' ? part : pickText(part, language))).join(' · ');
  return { zh: joinParts('zh'), en: joinParts('en') };
}

export function summarizeQuestion(question: Question): RecordSummary {
  const { id, stem, en, type, chapter, revision } = question;
  const revisionText = { zh: `第 ${revision} 版`, en: `Revision ${revision}` };
  return {
    id,
    title: { zh: stem, en: en?.stem ?? '' },
    subtitle: joinTexts(QUESTION_TYPE_NAMES[type], CHAPTER_NAMES[chapter], revisionText),
  };
}

export function summarizeKeyPoint({ id, title, chapter, summary }: KeyPoint): RecordSummary {
  return { id, title, subtitle: joinTexts(CHAPTER_NAMES[chapter], summary) };
}

export function summarizeGuide(guide: Guide): RecordSummary {
  const subtitle = { zh: describeScope(guide, 'zh'), en: describeScope(guide, 'en') };
  return { id: guide.id, title: guide.title, subtitle };
}

export function summarizePaperRule(rule: PaperRule): RecordSummary {
  const { id, category, format, questionCount, durationMin, passScore } = rule;
  return {
    id,
    title: joinTexts(getCategoryName(category), PAPER_FORMAT_NAMES[format]),
    subtitle: {
      zh: `${questionCount} 题 · ${durationMin} 分钟 · ${passScore} 分及格`,
      en: `${questionCount} questions · ${durationMin} min · pass at ${passScore}%`,
    },
  };
}

export function summarizeModel(model: Model): RecordSummary {
  const { id, name, en, images, retailPriceCny, figuresAsOf } = model;
  const asOfText = { zh: `截至 ${figuresAsOf}`, en: `as of ${figuresAsOf}` };
  return {
    id,
    title: { zh: name, en: en.name },
    subtitle:
      retailPriceCny === null
        ? { zh: '暂无报价', en: 'No price' }
        : joinTexts(formatYuan(retailPriceCny), asOfText),
    imageUrl: images[0],
  };
}

export function summarizeBrand(brand: BrandInput & { id: string }): RecordSummary {
  const { id, name, en, aliases, logoUrl } = brand;
  return {
    id,
    title: { zh: name, en: en.name },
    subtitle: joinTexts(...aliases),
    imageUrl: logoUrl,
  };
}

export function summarizeArticle(article: ListedArticle): RecordSummary {
  return {
    id: article.id,
    title: { zh: article.title, en: article.en.title },
    subtitle: joinTexts(getChinaDate(Date.parse(article.publishedAt))),
    imageUrl: article.coverUrl,
  };
}

/** The title includes the city, because the branches of a chain share one name. */
export function summarizePlace(place: Place): RecordSummary {
  const { id, name, address, phone, city, cityCode, en } = place;
  return {
    id,
    title: joinTexts({ zh: name, en: en?.name ?? '' }, findCity(cityCode)?.name ?? city),
    subtitle: joinTexts({ zh: address, en: en?.address ?? '' }, phone),
  };
}

/** The summaries that contain every term of `query`, in either language. */
export function searchSummaries(summaries: RecordSummary[], query: string): RecordSummary[] {
  const terms = splitSearchTerms(query);
  return summaries.filter(({ title, subtitle }) => {
    const searchText = normalizeText([title.zh, title.en, subtitle.zh, subtitle.en].join('\n'));
    return containsAllTerms(searchText, terms);
  });
}
