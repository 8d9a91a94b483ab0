import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { AboutScreen } from '../about/AboutScreen';
import { CalculateScreen } from '../calculate/CalculateScreen';
import { CropTableScreen } from '../cropTable/CropTableScreen';
import { DefaultUnitsScreen } from '../defaultUnits/DefaultUnitsScreen';
import { FertigramScreen } from '../fertigram/FertigramScreen';
import { HistoryScreen } from '../history/HistoryScreen';
import { LicencesScreen } from '../licences/LicencesScreen';
import { SampleDetailScreen } from '../sampleDetail/SampleDetailScreen';
import { SampleListScreen } from '../sampleList/SampleListScreen';
import { SettingsScreen } from '../settings/SettingsScreen';
import { createTabNavigator } from './createTabNavigator';
import type {
  CalculateStackParams,
  SamplesStackParams,
  SettingsStackParams,
  TablesStackParams,
} from './routes';
import { useStackOptions } from './useStackOptions';

const SamplesStack = createNativeStackNavigator<SamplesStackParams>();

function SamplesTab() {
  return (
    <SamplesStack.Navigator screenOptions={useStackOptions()}>
      <SamplesStack.Screen name="SampleList" component={SampleListScreen} />
      <SamplesStack.Screen name="SampleDetail" component={SampleDetailScreen} />
      <SamplesStack.Screen name="Fertigram" component={FertigramScreen} />
      <SamplesStack.Screen name="History" component={HistoryScreen} />
    </SamplesStack.Navigator>
  );
}

const CalculateStack = createNativeStackNavigator<CalculateStackParams>();

function CalculateTab() {
  return (
    <CalculateStack.Navigator screenOptions={useStackOptions()}>
      <CalculateStack.Screen name="Calculate" component={CalculateScreen} />
    </CalculateStack.Navigator>
  );
}

const TablesStack = createNativeStackNavigator<TablesStackParams>();

function TablesTab() {
  return (
    <TablesStack.Navigator screenOptions={useStackOptions()}>
      <TablesStack.Screen name="CropTable" component={CropTableScreen} />
    </TablesStack.Navigator>
  );
}

const SettingsStack = createNativeStackNavigator<SettingsStackParams>();

function SettingsTab() {
  return (
    <SettingsStack.Navigator screenOptions={useStackOptions()}>
      <SettingsStack.Screen name="Settings" component={SettingsScreen} />
      <SettingsStack.Screen name="DefaultUnits" component={DefaultUnitsScreen} />
      <SettingsStack.Screen name="About" component={AboutScreen} />
      <SettingsStack.Screen name="Licences" component={LicencesScreen} />
    </SettingsStack.Navigator>
  );
}

const Tab = createTabNavigator();

export function Tabs() {
  return (
    <Tab.Navigator>
      <Tab.Screen name="samples" component={SamplesTab} />
      <Tab.Screen name="calculate" component={CalculateTab} />
      <Tab.Screen name="tables" component={TablesTab} />
      <Tab.Screen name="settings" component={SettingsTab} />
    </Tab.Navigator>
  );
}
