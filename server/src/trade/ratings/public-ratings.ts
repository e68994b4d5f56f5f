import { ALL_RATING_TAGS } from '@campus-market/core/rating-tags';
import type { Rating, StudentPage } from '@campus-market/core/students';
import type { Services } from '../../platform/services';
import { sql } from '../../platform/sql';

/** Each rater counts once, by their latest rating, however many trades or accounts they have had. */
export async function publicRatings(
  services: Services,
  ratedIds: string[],
): Promise<Pick<StudentPage, 'thumbsUp' | 'thumbsDown' | 'tags'>> {
  const latest = await services.rows<Rating>(sql`
    SELECT DISTINCT ON (coalesce(u.earlier_ids[1], u.id)) r.thumb::text, r.tags
    FROM ratings r JOIN users u ON u.id = r.rater_id
    WHERE r.rated_id = ANY (${ratedIds}::uuid[]) AND r.rater_id <> ALL (${ratedIds}::uuid[])
      AND r.public_at <= ${services.clock.now()}
    ORDER BY coalesce(u.earlier_ids[1], u.id), r.created_at DESC`);
  const thumbsUp = latest.filter(({ thumb }) => thumb === 'up').length;
  return {
    thumbsUp,
    thumbsDown: latest.length - thumbsUp,
    tags: ALL_RATING_TAGS.map((tag) => ({
      tag,
      count: latest.filter(({ tags }) => tags.includes(tag)).length,
    }))
      .filter(({ count }) => count > 0)
      .sort((one, other) => other.count - one.count),
  };
}
