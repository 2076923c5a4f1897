import { useLocalSearchParams } from 'expo-router';
import { Paywall } from '@/components/pro/Paywall';

export default function PaywallRoute() {
  const { reason } = useLocalSearchParams<{ reason?: string }>();
  return <Paywall reason={reason} />;
}
