import { useLocalSearchParams } from 'expo-router';
import { Details } from '@/components/filing/Details';

export default function DetailsRoute() {
  return <Details documentId={useLocalSearchParams<{ id: string }>().id} />;
}
