import {
  createNavigatorFactory,
  TabActions,
  TabRouter,
  useNavigationBuilder,
  type ParamListBase,
  type TabActionHelpers,
  type TabNavigationState,
  type TabRouterOptions,
} from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Screen, ScreenContainer } from 'react-native-screens';

import { TabBarHeightContext } from '../../components/screen/tabBarHeight';
import { TabBar } from './TabBar';

type TabEvents = { tabPress: { data: undefined; canPreventDefault: true } };

/** The `activityState` values of react-native-screens. */
const DETACHED = 0;
const ON_TOP = 2;

function TabNavigator({ children }: { children: ReactNode }) {
  const { state, descriptors, navigation, render } = useNavigationBuilder<
    TabNavigationState<ParamListBase>,
    TabRouterOptions,
    TabActionHelpers<ParamListBase>,
    object,
    TabEvents
  >(TabRouter, { children });
  const [tabBarHeight, setTabBarHeight] = useState(0);
  // A tab mounts on its first visit and then keeps its stack and its forms.
  const [visitedIndices, setVisitedIndices] = useState([state.index]);
  if (!visitedIndices.includes(state.index)) setVisitedIndices([...visitedIndices, state.index]);

  function selectTab(name: string): void {
    const target = state.routes.find((route) => route.name === name)?.key;
    // A native stack returns to its first screen when its active tab emits this event.
    navigation.emit({ type: 'tabPress', target, canPreventDefault: true });
    navigation.dispatch({ ...TabActions.jumpTo(name), target: state.key });
  }

  return render(
    <View style={styles.fill}>
      <TabBarHeightContext value={tabBarHeight}>
        <ScreenContainer enabled hasTwoStates style={styles.fill}>
          {state.routes.map(
            (route, index) =>
              visitedIndices.includes(index) && (
                <Screen
                  key={route.key}
                  enabled
                  activityState={index === state.index ? ON_TOP : DETACHED}
                  aria-hidden={index !== state.index}
                  style={StyleSheet.absoluteFill}
                >
                  {descriptors[route.key]?.render()}
                </Screen>
              ),
          )}
        </ScreenContainer>
      </TabBarHeightContext>
      <TabBar
        activeName={state.routeNames[state.index]}
        onSelect={selectTab}
        onHeightChange={setTabBarHeight}
      />
    </View>,
  );
}

export const createTabNavigator = createNavigatorFactory(TabNavigator);

const styles = StyleSheet.create({ fill: { flex: 1 } });
