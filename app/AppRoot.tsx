import { useMemo, type ComponentType } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { RecoveryScreen } from '../src/components/common/RecoveryScreen';
import { CatalogContext } from '../src/contexts/CatalogContext';
import { DatePickerContext } from '../src/contexts/DatePickerContext';
import { FavoritesProvider } from '../src/contexts/FavoritesContext';
import { RecentsProvider } from '../src/contexts/RecentsContext';
import { ServicesContext } from '../src/contexts/ServicesContext';
import { SettingsProvider } from '../src/contexts/SettingsContext';
import { StorageProvider } from '../src/contexts/StorageContext';
import { createCatalog } from '../src/data/createCatalog';
import type { Services } from '../src/services/services';
import type { Content } from '../src/types/content';
import type { DatePickerProps } from '../src/types/datePicker';
import { RootNavigator } from './RootNavigator';
import { ThemeRoot } from './ThemeRoot';
import { ToastProvider } from './ToastProvider';

export interface AppRootProps {
  services: Services;
  content: Content;
  DatePicker: ComponentType<DatePickerProps>;
}

export function AppRoot({ services, content, DatePicker }: AppRootProps) {
  const catalog = useMemo(() => createCatalog(content), [content]);

  return (
    <GestureHandlerRootView style={{ flex: 1 }}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <ServicesContext value={services}>
          <CatalogContext value={catalog}>
            <DatePickerContext value={DatePicker}>
              <StorageProvider>
                <FavoritesProvider>
                  <RecentsProvider>
                    <SettingsProvider>
                      <ThemeRoot>
                        <ToastProvider>
                          <ErrorBoundary
                            fallbackRender={({ resetErrorBoundary }) => (
                              <RecoveryScreen onRecover={() => resetErrorBoundary()} />
                            )}
                          >
                            <RootNavigator />
                          </ErrorBoundary>
                        </ToastProvider>
                      </ThemeRoot>
                    </SettingsProvider>
                  </RecentsProvider>
                </FavoritesProvider>
              </StorageProvider>
            </DatePickerContext>
          </CatalogContext>
        </ServicesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
