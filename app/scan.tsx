import { Redirect, useLocalSearchParams } from 'expo-router';
import { CameraCapture } from '@/components/capture/CameraCapture';
import { useLiveQuery } from '@/hooks/useLiveQuery';
import { draftQuery } from '@/lib/features/capture/draft';
import { pagesQuery } from '@/lib/features/library/pages';

function NewScan() {
  const { data: draft } = useLiveQuery(draftQuery());
  return draft !== undefined && <CameraCapture destination={{}} pages={draft?.pages ?? []} />;
}

function MorePages({ documentId, replacing }: { documentId: string; replacing?: string }) {
  const { data: pages } = useLiveQuery(pagesQuery(documentId));
  if (pages?.length === 0) return <Redirect href="/" />;
  return pages && <CameraCapture destination={{ documentId, replacing }} pages={pages} />;
}

/** `/scan` adds to the draft, `?document=ID` to that document, and `&retake=ID` replaces one of its pages. */
export default function ScanScreen() {
  const { document, retake } = useLocalSearchParams<{ document?: string; retake?: string }>();
  return document ? <MorePages documentId={document} replacing={retake} /> : <NewScan />;
}
