import { useLocalSearchParams } from 'expo-router';
import { goBack } from '@/components/Header';
import { Viewer } from '@/components/viewer/Viewer';

export default function DocumentRoute() {
  return <Viewer target={useLocalSearchParams<{ id: string; page?: string; find?: string }>()} onDeleted={goBack} />;
}
