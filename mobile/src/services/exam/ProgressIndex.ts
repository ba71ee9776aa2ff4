import {
  EMPTY_PROGRESS,
  type GetProgress,
  type QuestionProgress,
} from '@hoverbook/core/exam/progress';

const MAX_OVERLAY_SIZE = 500;

export type ProgressEntry = [id: string, progress: QuestionProgress];

/** An immutable map in which an update copies only a small overlay, not every entry. */
export class ProgressIndex {
  constructor(
    private readonly base: ReadonlyMap<string, QuestionProgress> = new Map(),
    private readonly overlay: ReadonlyMap<string, QuestionProgress> = new Map(),
  ) {}

  readonly getProgress: GetProgress = id =>
    this.overlay.get(id) ?? this.base.get(id) ?? EMPTY_PROGRESS;

  mergeEntries(entries: ProgressEntry[]): ProgressIndex {
    if (entries.length === 0) return this;
    const overlay = new Map([...this.overlay, ...entries]);
    if (overlay.size <= MAX_OVERLAY_SIZE) return new ProgressIndex(this.base, overlay);
    return new ProgressIndex(new Map([...this.base, ...overlay]));
  }
}
