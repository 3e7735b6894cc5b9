import type { ReactNode } from 'react';
import { useColorScheme, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider, useSafeAreaInsets } from 'react-native-safe-area-context';

import { ErrorBoundary } from '@/components/ui/ErrorBoundary';
import { TapShield } from '@/components/ui/TapShield';
import { HostProvider, useHostState } from '@/contexts/HostContext';
import { ThemeContext, themeFor } from '@/design';
import type { HostBridge } from '@/services/host.bridge';
import { useStyles } from '@/styles/frame.styles';

function ClearOfBarsAndKeyboard({ children }: { children: ReactNode }) {
  const styles = useStyles();
  const { top, right, bottom, left } = useSafeAreaInsets();
  const paddingBottom = Math.max(bottom, useHostState('keyboardOverlap'));
  return (
    <View
      style={[
        styles.ground,
        { paddingTop: top, paddingRight: right, paddingBottom, paddingLeft: left },
      ]}
    >
      <View style={styles.clear}>{children}</View>
    </View>
  );
}

/** What every root needs: the theme, the host's state, gestures, and room clear of the system. */
export function Frame({ host, children }: { host: HostBridge; children: ReactNode }) {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <ThemeContext value={themeFor(useColorScheme())}>
          <HostProvider host={host}>
            <TapShield>
              <ClearOfBarsAndKeyboard>
                <ErrorBoundary>{children}</ErrorBoundary>
              </ClearOfBarsAndKeyboard>
            </TapShield>
          </HostProvider>
        </ThemeContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
