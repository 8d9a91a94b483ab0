import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { LimingCalculation } from '../../services/records/recommendation';
import type { SoilField } from '../../services/soil/analysis';

export type SamplesStackParams = {
  SampleList: undefined;
  SampleDetail: { sampleId: string };
  Fertigram: { sampleId: string };
  History: { sampleId: string };
};

export type CalculateStackParams = {
  /** A new `resetKey` remounts the calculator, which returns it to the top. */
  Calculate: { resetKey: number } | undefined;
};

export type TablesStackParams = { CropTable: undefined };

export type SettingsStackParams = {
  Settings: undefined;
  DefaultUnits: undefined;
  About: undefined;
  Licences: undefined;
};

export type TabParams = {
  samples: NavigatorScreenParams<SamplesStackParams> | undefined;
  calculate: NavigatorScreenParams<CalculateStackParams> | undefined;
  tables: NavigatorScreenParams<TablesStackParams> | undefined;
  settings: NavigatorScreenParams<SettingsStackParams> | undefined;
};

/** Forms and the steps of a recommendation cover the tab bar. */
export type RootStackParams = {
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  SampleEditor: { sampleId?: string; focusField?: SoilField } | undefined;
  Liming: { sampleId: string };
  Gypsum: { sampleId: string };
  CropSelector: undefined;
  Quantity: { calculation: LimingCalculation };
  Recommendation: { recommendationId: string };
  Report: { recommendationId: string };
  ReportPreview: { reportId: string };
  Technician: undefined;
  UnitConverter: undefined;
};

type RouteParams = RootStackParams &
  SamplesStackParams &
  CalculateStackParams &
  TablesStackParams &
  SettingsStackParams;

/** A screen can navigate to a route of its own stack or of the root stack. */
export type ScreenProps<RouteName extends keyof RouteParams> = NativeStackScreenProps<
  RouteParams,
  RouteName
>;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- declaration merging
    interface RootParamList extends RouteParams {}
  }
}
