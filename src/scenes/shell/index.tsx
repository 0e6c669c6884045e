import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
} from '@react-navigation/native';
import {useMemo, useState, type ReactElement} from 'react';
import {StatusBar, View} from 'react-native';
import {
  SafeAreaInsetsContext,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';
import {useStyles as useScreenStyles} from 'components/Screen/styles';
import {UiProviders} from 'components/UiProviders';
import {useAppSelector} from 'data/hooks';
import {selectIsDarkMode} from 'data/settings/settingsSlice';
import {RootNavigator} from 'scenes/navigation/RootNavigator';
import {useSettingsTasks} from 'scenes/settings/useSettingsTasks';
import {useMediaCleanup} from 'scenes/share/useMediaCleanup';
import {darkTheme, lightTheme} from 'theme';
import {StorageNotices} from './StorageNotices';
import {useFlushOnBackground} from './useFlushOnBackground';

/** Runs the work that belongs to no screen. Mounted once navigation is ready. */
function BackgroundTasks(): null {
  useFlushOnBackground();
  useSettingsTasks();
  useMediaCleanup();
  return null;
}

/** Takes the top inset, so that storage notices and screens share the area below the status bar. */
function Content(): ReactElement {
  const styles = useScreenStyles();
  const insets = useSafeAreaInsets();
  const remainingInsets = useMemo(() => ({...insets, top: 0}), [insets]);
  return (
    <View style={[styles.screen, {paddingTop: insets.top}]}>
      <StorageNotices />
      <SafeAreaInsetsContext value={remainingInsets}>
        <RootNavigator />
      </SafeAreaInsetsContext>
    </View>
  );
}

export function AppShell(): ReactElement {
  const isDarkMode = useAppSelector(selectIsDarkMode);
  const [isNavigationReady, setIsNavigationReady] = useState(false);
  return (
    <NavigationContainer
      theme={isDarkMode ? DarkTheme : DefaultTheme}
      documentTitle={{enabled: false}}
      onReady={() => setIsNavigationReady(true)}>
      <StatusBar barStyle={isDarkMode ? 'light-content' : 'dark-content'} />
      <UiProviders theme={isDarkMode ? darkTheme : lightTheme}>
        <Content />
        {isNavigationReady && <BackgroundTasks />}
      </UiProviders>
    </NavigationContainer>
  );
}
