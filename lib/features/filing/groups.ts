import { fold } from '@/lib/model/fold';
import type { DocumentSummary } from '../library/libraryList';

export const SEGMENTS = ['vendor', 'year', 'review'] as const;
export type Segment = (typeof SEGMENTS)[number];

const yearOf = ({ docDate, createdAt }: DocumentSummary) =>
  docDate?.slice(0, 4) ?? String(new Date(createdAt).getFullYear());

/** Vendors from A to Z with the unknown last, years from the newest. A group without a name has an empty title. */
export function groupsOf(summaries: DocumentSummary[], segment: Segment) {
  const groups = new Map<string, { title: string; data: DocumentSummary[] }>();
  for (const summary of summaries) {
    if (segment === 'review' && !summary.needsReview) continue;
    const title = { vendor: summary.vendor ?? '', year: yearOf(summary), review: '' }[segment];
    const key = fold(title).replace(/[\s.,]/g, '');
    if (!groups.has(key)) groups.set(key, { title, data: [] });
    groups.get(key)?.data.push(summary);
  }
  const keys = [...groups.keys()].sort(
    (a, b) => Number(!a) - Number(!b) || (a < b === (segment === 'vendor') ? -1 : 1),
  );
  return keys.map((key) => ({ key, ...groups.get(key)! }));
}
