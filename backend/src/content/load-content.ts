import type { DataSource, EntityManager } from 'typeorm';
import { loadCatalogContent } from '../catalog/content/load-catalog-content';
import { loadExamContent } from '../exam/content/load-exam-content';
import { CONTENT_DIRECTORY } from './content-files';

export interface ContentContext {
  manager: EntityManager;
  contentDirectory: string;
  mediaDirectory: string;
}

/** The number of rows written, by kind of content. */
export type LoadedCounts = Record<string, number>;

const CONTENT_LOADERS: ((context: ContentContext) => Promise<LoadedCounts>)[] = [
  // Each loader writes only what claimChangedContent returns.
  loadExamContent,
  loadCatalogContent,
];

export function loadContent(
  dataSource: DataSource,
  mediaDirectory: string,
  contentDirectory = CONTENT_DIRECTORY,
): Promise<LoadedCounts> {
  return dataSource.transaction(async manager => {
    const counts: LoadedCounts = {};
    for (const loadArea of CONTENT_LOADERS) {
      Object.assign(counts, await loadArea({ manager, contentDirectory, mediaDirectory }));
    }
    return counts;
  });
}
