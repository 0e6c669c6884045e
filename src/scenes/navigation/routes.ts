import {
  useNavigation,
  type NavigatorScreenParams,
} from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';
import type {Sport} from 'domain/court';
import type {PlayFormat} from 'domain/play/types';

export type TabRoutes = {
  Playbook: undefined;
  Bag: undefined;
  Settings: undefined;
};

/** Every route name, with its parameters. Sheets and dialogs are overlays, not routes. */
export type StackRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  Board: {playId: string};
  Patterns: {sport: Sport; format: PlayFormat} | undefined;
  Narration: {playId: string};
  Frame: {frameId: string};
  /** Without parameters, the form adds a frame. */
  FrameForm: {frameId: string} | undefined;
  Restore: undefined;
};

export type SceneProps<Name extends keyof StackRoutes> = NativeStackScreenProps<
  StackRoutes,
  Name
>;

/** Works in scenes and in overlays. An overlay can use only `navigate`, `dispatch` and `goBack`. */
export function useAppNavigation(): NativeStackNavigationProp<StackRoutes> {
  return useNavigation<NativeStackNavigationProp<StackRoutes>>();
}
