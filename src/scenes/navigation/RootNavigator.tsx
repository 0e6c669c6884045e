import {
  createBottomTabNavigator,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import type {ReactElement} from 'react';
import {ErrorBoundary} from 'components/ErrorBoundary';
import {BagScene} from 'scenes/bag';
import {BoardScene} from 'scenes/board';
import {FrameScene} from 'scenes/frame';
import {FrameFormScene} from 'scenes/frameForm';
import {NarrationScene} from 'scenes/narration';
import {PatternsScene} from 'scenes/patterns';
import {PlaybookScene} from 'scenes/playbook';
import {RestoreScene} from 'scenes/restore';
import {SettingsScene} from 'scenes/settings';
import type {StackRoutes, TabRoutes} from './routes';
import {TabBar} from './TabBar';

const Stack = createNativeStackNavigator<StackRoutes>();
const Tabs = createBottomTabNavigator<TabRoutes>();

interface ScreenLayoutProps {
  navigation: {canGoBack: () => boolean; goBack: () => void};
  children: ReactElement;
}

function renderScreenLayout({
  navigation,
  children,
}: ScreenLayoutProps): ReactElement {
  return (
    <ErrorBoundary
      onBack={navigation.canGoBack() ? navigation.goBack : undefined}>
      {children}
    </ErrorBoundary>
  );
}

function renderTabBar({state, navigation}: BottomTabBarProps): ReactElement {
  return (
    <TabBar
      activeName={state.routes[state.index].name}
      onSelect={name => navigation.navigate(name)}
    />
  );
}

function TabNavigator(): ReactElement {
  return (
    <Tabs.Navigator
      tabBar={renderTabBar}
      screenLayout={renderScreenLayout}
      screenOptions={{headerShown: false}}>
      <Tabs.Screen name="Playbook" component={PlaybookScene} />
      <Tabs.Screen name="Bag" component={BagScene} />
      <Tabs.Screen name="Settings" component={SettingsScene} />
    </Tabs.Navigator>
  );
}

/** The swipe back gesture would take over a drag that starts on the court. */
const NO_SWIPE_BACK = {gestureEnabled: false};

export function RootNavigator(): ReactElement {
  return (
    <Stack.Navigator
      screenLayout={renderScreenLayout}
      screenOptions={{headerShown: false}}>
      <Stack.Screen name="Tabs" component={TabNavigator} />
      <Stack.Screen
        name="Board"
        component={BoardScene}
        options={NO_SWIPE_BACK}
      />
      <Stack.Screen name="Patterns" component={PatternsScene} />
      <Stack.Screen
        name="Narration"
        component={NarrationScene}
        options={NO_SWIPE_BACK}
      />
      <Stack.Screen name="Frame" component={FrameScene} />
      <Stack.Screen name="FrameForm" component={FrameFormScene} />
      <Stack.Screen name="Restore" component={RestoreScene} />
    </Stack.Navigator>
  );
}
