import { useLocalSearchParams } from 'expo-router';
import { ReceiptsExport } from '@/components/filing/ReceiptsExport';

export default function ReceiptsExportRoute() {
  return <ReceiptsExport only={useLocalSearchParams<{ document?: string }>().document} />;
}
