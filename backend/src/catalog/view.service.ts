import type { ViewCounts } from '@hoverbook/core/catalog/model';
import { catalogRefusals } from '@hoverbook/core/catalog/refusals';
import { getViewWindowStart } from '@hoverbook/core/catalog/views';
import { Injectable } from '@nestjs/common';
import { DataSource } from 'typeorm';
import { acquireAdvisoryLock } from '../database/advisory-locks';
import { Clock } from '../platform/clock';

interface Viewer {
  userId?: string;
  deviceId?: string;
}

const COUNT_VIEW_SQL = `
  WITH counted AS (
    INSERT INTO model_views (model_id, viewed_on, user_id, device_id) VALUES ($1, $2, $3, $4)
    ON CONFLICT DO NOTHING RETURNING model_id
  )
  UPDATE models SET views_total = views_total + 1, views_30d = views_30d + 1
  WHERE id = (SELECT model_id FROM counted)`;

const RECORD_IDENTITIES_SQL = `
  INSERT INTO model_views (model_id, viewed_on, user_id, device_id, is_counted)
  VALUES ($1, $2, $3, NULL, false), ($1, $2, NULL, $4, false)
  ON CONFLICT DO NOTHING`;

const EXPIRE_VIEWS_SQL = `
  WITH expired AS (DELETE FROM model_views WHERE viewed_on < $1 RETURNING model_id, is_counted)
  UPDATE models SET views_30d = views_30d - view_count
  FROM (SELECT model_id, count(*) AS view_count FROM expired WHERE is_counted GROUP BY model_id) AS counts
  WHERE id = model_id`;

@Injectable()
export class ViewService {
  /** Only avoids repeating the query: running it again, here or in another process, is harmless. */
  private lastExpiry?: { date: string; completion: Promise<void> };

  constructor(
    private readonly dataSource: DataSource,
    private readonly clock: Clock,
  ) {}

  /** Counts a view unless this user or this device has already viewed the model today. */
  async recordView(modelId: string, { userId, deviceId }: Viewer): Promise<ViewCounts> {
    if (!userId && !deviceId) throw catalogRefusals.unknownViewer();
    const today = this.clock.getToday();
    await this.expireViews(today);

    const parameters = [modelId, today, userId, deviceId];
    await this.dataSource.query(COUNT_VIEW_SQL, parameters);
    if (userId && deviceId) {
      // When only one of the two identities was known, the other must not count later.
      await this.dataSource.query(RECORD_IDENTITIES_SQL, parameters);
    }
    const [counts] = await this.dataSource.query<[ViewCounts]>(
      'SELECT views_total AS "viewsTotal", views_30d AS "views30d" FROM models WHERE id = $1',
      [modelId],
    );
    return counts;
  }

  /** Subtracts the views that have left the window. Await this before reading `views_30d`. */
  expireViews(today: string): Promise<void> {
    if (this.lastExpiry?.date !== today) {
      const completion = this.deleteViewsBefore(getViewWindowStart(today)).catch(error => {
        this.lastExpiry = undefined;
        throw error;
      });
      this.lastExpiry = { date: today, completion };
    }
    return this.lastExpiry.completion;
  }

  private deleteViewsBefore(windowStart: string): Promise<void> {
    return this.dataSource.transaction(async manager => {
      // Two processes that updated the same models in different orders would deadlock.
      await acquireAdvisoryLock(manager, 'expire-views');
      await manager.query(EXPIRE_VIEWS_SQL, [windowStart]);
    });
  }
}
