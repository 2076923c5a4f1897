import { useLocalSearchParams } from 'expo-router';
import { PageReview } from '@/components/review/PageReview';

/** `/review?document=ID` opens on its first page, on `&page=ID`, or on the one `&at=INDEX`. */
export default function ReviewScreen() {
  const { document, page, at } = useLocalSearchParams<{ document?: string; page?: string; at?: string }>();
  return <PageReview documentId={document ?? ''} pageId={page} index={Number(at) || 0} />;
}
