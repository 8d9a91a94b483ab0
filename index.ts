import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { createElement } from 'react';

import { App } from './src/App';
import { createSettingsStorage } from './src/db/createSettingsStorage';
import { openSqliteRepository } from './src/db/openSqliteRepository';
import { createNativeServices } from './src/services/native/createNativeServices';

// App hides the splash screen once the database and the settings are loaded.
void preventAutoHideAsync();

const nativeServices = createNativeServices({
  openRepository: openSqliteRepository,
  settingsStorage: createSettingsStorage(AsyncStorage),
});

registerRootComponent(() => createElement(App, { services: nativeServices }));
