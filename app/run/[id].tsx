import { useLocalSearchParams } from 'expo-router';
import { useEffect } from 'react';
import { goBack } from '@/components/Header';
import { attempt } from '@/lib/features/notices/notices';
import { runFromLink } from '@/lib/features/workflows/runWorkflow';

/** It leaves at once, so that a reload or the back button cannot run the workflow again. */
export default function RunRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  useEffect(() => {
    const timer = setTimeout(() => {
      goBack();
      void attempt(() => runFromLink(id));
    });
    return () => clearTimeout(timer);
  }, [id]);
  return null;
}
