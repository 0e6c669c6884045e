import {useOpenOverlay} from 'components/Overlay';
import {useAppDispatch, useAppSelector} from 'data/hooks';
import {
  selectIsDarkMode,
  selectIsPro,
  selectShareName,
  settingsChanged,
} from 'data/settings/settingsSlice';
import type {Sport} from 'domain/court';
import {ProUpgradeDialog} from 'scenes/proUpgrade';
import type {ProFeature} from 'scenes/proUpgrade/proFeatures';
import {DefaultSportSheet} from './DefaultSportSheet';
import {ShareNameSheet} from './ShareNameSheet';

export interface PreferencesViewModel {
  isPro: boolean;
  defaultSport: Sport;
  shareName: string | null;
  isDarkMode: boolean;
  isStatsEnabled: boolean;
  openUpgrade: (feature: ProFeature | null) => void;
  editDefaultSport: () => void;
  editShareName: () => void;
  setDarkMode: (darkMode: boolean) => void;
  setStatsEnabled: (statsEnabled: boolean) => void;
}

export function usePreferencesViewModel(): PreferencesViewModel {
  const dispatch = useAppDispatch();
  const openOverlay = useOpenOverlay();
  return {
    isPro: useAppSelector(selectIsPro),
    defaultSport: useAppSelector(state => state.settings.defaultSport),
    shareName: useAppSelector(selectShareName),
    isDarkMode: useAppSelector(selectIsDarkMode),
    isStatsEnabled: useAppSelector(state => state.settings.statsEnabled),
    openUpgrade: feature =>
      openOverlay(close => (
        <ProUpgradeDialog feature={feature} onClose={close} />
      )),
    editDefaultSport: () =>
      openOverlay(close => <DefaultSportSheet onClose={close} />),
    editShareName: () =>
      openOverlay(close => <ShareNameSheet onClose={close} />),
    setDarkMode: darkMode => dispatch(settingsChanged({darkMode})),
    setStatsEnabled: statsEnabled => dispatch(settingsChanged({statsEnabled})),
  };
}
