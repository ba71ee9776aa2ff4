import type { FeedPage, ChangeFeedQuery } from '@hoverbook/core/exam/change-feed';
import type { PaperRule } from '@hoverbook/core/exam/paper-rule';
import type { StudyChange } from '@hoverbook/core/exam/study-content';
import { type Page, type PageQuery, slicePage } from '@hoverbook/core/common/paging';
import { Injectable } from '@nestjs/common';
import { DataSource } from 'typeorm';
import { readFeed } from './read-feed';
import type { StudyRevisionEntity } from './study-revision.entity';
import { findCurrentRevisions } from './study-revisions';

const FEED_PAGE_SIZE = 400;

function createChange({ kind, itemId, content }: StudyRevisionEntity): StudyChange {
  const isUnpublished = content !== null && 'status' in content && content.status !== 'published';
  return { kind, id: itemId, content: isUnpublished ? null : content } as StudyChange;
}

@Injectable()
export class StudyContentService {
  constructor(private readonly dataSource: DataSource) {}

  async listChanges({ cursor }: ChangeFeedQuery): Promise<FeedPage<StudyChange>> {
    const page = await readFeed(cursor, FEED_PAGE_SIZE, (minSequence, limit) =>
      this.dataSource.query<StudyRevisionEntity[]>(
        `SELECT sequence, token, kind, item_id AS "itemId", revision, content,
           is_current AS "isCurrent"
         FROM study_revisions WHERE sequence >= $1 ORDER BY sequence LIMIT $2`,
        [minSequence, limit],
      ),
    );
    return { ...page, items: page.items.filter(row => row.isCurrent).map(createChange) };
  }

  async listPaperRules(query: PageQuery): Promise<Page<PaperRule>> {
    const revisions = await findCurrentRevisions(this.dataSource.manager, 'paper-rule');
    const rules = revisions.flatMap(({ content }) => content ?? []);
    return slicePage(query, rules);
  }
}
