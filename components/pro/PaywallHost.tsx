import { router, usePathname } from 'expo-router';
import { useContext, useEffect, type ReactNode } from 'react';
import { paywallRequests } from '@/lib/features/pro/limits';
import { OverlaysShown } from '../Overlay';

/** Opens the Paywall when a feature asks for it, and meanwhile puts away the sheet that would lie above it. */
export function PaywallHost({ children }: { children: ReactNode }) {
  const open = usePathname() === '/paywall';
  const shown = useContext(OverlaysShown);
  useEffect(
    () => paywallRequests.subscribe(({ reason }) => router.navigate({ pathname: '/paywall', params: { reason } })),
    [],
  );
  return <OverlaysShown value={shown && !open}>{children}</OverlaysShown>;
}
