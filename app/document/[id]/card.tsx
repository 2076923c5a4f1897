import { useLocalSearchParams } from 'expo-router';
import { CardResult } from '@/components/cards/CardResult';

export default function CardResultRoute() {
  return <CardResult documentId={useLocalSearchParams<{ id: string }>().id} />;
}
