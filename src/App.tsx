import { StatusBar } from 'expo-status-bar';
import { useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { ColorSchemeContext } from './components/theme/useColors';
import { RootNavigator } from './screens/navigation/RootNavigator';
import { FailureScreen } from './screens/startup/FailureScreen';
import { RenderErrorBoundary } from './screens/startup/RenderErrorBoundary';
import { StartupScreen } from './screens/startup/StartupScreen';
import { usePhoneLocale } from './screens/startup/usePhoneLocale';
import { useStartup } from './screens/startup/useStartup';
import type { Services } from './services/platform/services';
import { ServicesContext } from './services/platform/useServices';
import { StoresContext, useSettings } from './store/hooks';
import { getLocale } from './utils/i18n/locale';
import { LocaleContext, useLocale } from './utils/i18n/useLocale';

/** The app once its stores are loaded, in the language that Settings asks for. */
function LoadedApp() {
  const phoneLocale = useLocale();
  const language = useSettings((settings) => settings.language);
  return (
    <LocaleContext value={language === 'system' ? phoneLocale : getLocale(language)}>
      <RenderErrorBoundary>
        <RootNavigator />
      </RenderErrorBoundary>
    </LocaleContext>
  );
}

export function App({ services }: { services: Services }) {
  const startup = useStartup(services);
  const colorScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const phoneLocale = usePhoneLocale(services);
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <ServicesContext value={services}>
            <ColorSchemeContext value={colorScheme}>
              <LocaleContext value={phoneLocale}>
                <StatusBar style="auto" />
                {startup.status === 'loading' && <StartupScreen />}
                {startup.status === 'failed' && (
                  <FailureScreen failure={startup.failure} onRetry={startup.retryStartup} />
                )}
                {startup.status === 'ready' && (
                  <StoresContext value={startup.stores}>
                    <LoadedApp />
                  </StoresContext>
                )}
              </LocaleContext>
            </ColorSchemeContext>
          </ServicesContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
