import { useState, type ReactElement } from 'react';
import { StatusBar, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { createTapGuard, TapGuardContext } from '../components/tapGuard';
import { ToastProvider } from '../components/ToastProvider';
import { DependenciesContext, type Dependencies } from '../queries/dependencies';
import { createTicker } from '../queries/ticker';
import { TickerContext } from '../queries/useCurrentTime';
import { colors } from '../theme/tokens';
import { DatabaseProvider } from './DatabaseProvider';
import { ErrorBoundary } from './ErrorBoundary';
import { Navigation } from './Navigation';
import { SettingsProvider } from './SettingsProvider';

export function App({ dependencies }: { dependencies: Dependencies }): ReactElement {
  const [tapGuard] = useState(createTapGuard);
  const [ticker] = useState(() => createTicker(dependencies.getCurrentTime));
  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <StatusBar barStyle="dark-content" />
          <DependenciesContext value={dependencies}>
            <TapGuardContext value={tapGuard}>
              <TickerContext value={ticker}>
                <ErrorBoundary>
                  <DatabaseProvider>
                    <SettingsProvider>
                      <ToastProvider>
                        <Navigation />
                      </ToastProvider>
                    </SettingsProvider>
                  </DatabaseProvider>
                </ErrorBoundary>
              </TickerContext>
            </TapGuardContext>
          </DependenciesContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ root: { flex: 1, backgroundColor: colors.background } });
