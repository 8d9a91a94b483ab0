import { DefaultTheme, NavigationContainer, type InitialState } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo, useState } from 'react';

import { useColors } from '../../components/theme/useColors';
import type { EditorDraft } from '../../services/records/editorDraft';
import { useStores } from '../../store/hooks';
import { CropSelectorScreen } from '../cropSelector/CropSelectorScreen';
import { GypsumScreen } from '../gypsum/GypsumScreen';
import { LimingScreen } from '../liming/LimingScreen';
import { QuantityScreen } from '../quantity/QuantityScreen';
import { RecommendationScreen } from '../recommendation/RecommendationScreen';
import { ReportScreen } from '../report/ReportScreen';
import { ReportPreviewScreen } from '../reportPreview/ReportPreviewScreen';
import { SampleEditorScreen } from '../sampleEditor/SampleEditorScreen';
import { TechnicianScreen } from '../technician/TechnicianScreen';
import { UnitConverterScreen } from '../unitConverter/UnitConverterScreen';
import type { RootStackParams } from './routes';
import { Tabs } from './Tabs';
import { useStackOptions } from './useStackOptions';

const Stack = createNativeStackNavigator<RootStackParams>();

/** Reopens the editor when the app was closed with unsaved changes in it. */
function getInitialState(draft: EditorDraft | undefined): InitialState | undefined {
  if (!draft) return undefined;
  return {
    index: 1,
    routes: [{ name: 'Tabs' }, { name: 'SampleEditor', params: { sampleId: draft.sampleId } }],
  };
}

export function RootNavigator() {
  const { draft } = useStores();
  const { background } = useColors();
  const stackOptions = useStackOptions();
  const [initialState] = useState(() => getInitialState(draft.getDraft()));
  const theme = useMemo(
    () => ({ ...DefaultTheme, colors: { ...DefaultTheme.colors, background } }),
    [background],
  );
  return (
    <NavigationContainer
      initialState={initialState}
      theme={theme}
      documentTitle={{ enabled: false }}
    >
      <Stack.Navigator screenOptions={stackOptions}>
        <Stack.Screen name="Tabs" component={Tabs} />
        <Stack.Screen name="SampleEditor" component={SampleEditorScreen} />
        <Stack.Screen name="Liming" component={LimingScreen} />
        <Stack.Screen name="Gypsum" component={GypsumScreen} />
        <Stack.Screen name="CropSelector" component={CropSelectorScreen} />
        <Stack.Screen name="Quantity" component={QuantityScreen} />
        <Stack.Screen name="Recommendation" component={RecommendationScreen} />
        <Stack.Screen name="Report" component={ReportScreen} />
        <Stack.Screen name="ReportPreview" component={ReportPreviewScreen} />
        <Stack.Screen name="Technician" component={TechnicianScreen} />
        <Stack.Screen name="UnitConverter" component={UnitConverterScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
