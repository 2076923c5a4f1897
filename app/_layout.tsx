import { QueryClientProvider } from '@tanstack/react-query';
import { Stack } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { IncomingFiles } from '@/components/desktop/IncomingFiles';
import { PasswordPrompt } from '@/components/export/PasswordPrompt';
import { LockGate } from '@/components/lock/LockGate';
import { PaywallHost } from '@/components/pro/PaywallHost';
import { LaunchGate } from '@/components/shell/LaunchGate';
import { Notices } from '@/components/shell/Notices';
import { usePalette, useScheme } from '@/components/usePalette';
import { queryClient } from '@/lib/features/storage/liveQueries';
import { EngineView } from '@/lib/platform/engine/EngineView';

export const unstable_settings = { anchor: '(drawer)' };

export default function RootLayout() {
  const background = { backgroundColor: usePalette().page };
  return (
    <GestureHandlerRootView style={[{ flex: 1 }, background]}>
      <StatusBar style={useScheme() === 'dark' ? 'light' : 'dark'} />
      <EngineView />
      <KeyboardProvider>
        <QueryClientProvider client={queryClient}>
          <LaunchGate>
            <LockGate>
              <Notices>
                <PaywallHost>
                  <Stack screenOptions={{ headerShown: false, contentStyle: background }} />
                </PaywallHost>
                <IncomingFiles />
                <PasswordPrompt />
              </Notices>
            </LockGate>
          </LaunchGate>
        </QueryClientProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
