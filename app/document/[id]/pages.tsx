import { useLocalSearchParams } from 'expo-router';
import { PageTools } from '@/components/pageTools/PageTools';

export default function PageToolsRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <PageTools key={id} documentId={id} />;
}
