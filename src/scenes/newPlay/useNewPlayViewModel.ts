import {useState} from 'react';
import type {CourtChoice} from 'components/CourtPicker';
import {useAppDispatch, useAppSelector, useAppStore} from 'data/hooks';
import {playOpened, selectPlaySummaries} from 'data/plays';
import {selectSettings} from 'data/settings/settingsSlice';
import {createDrill, createPlay} from 'domain/play/createPlay';
import {translate} from 'i18n';
import {useAppNavigation} from 'scenes/navigation/routes';
import {useShowBoard} from 'scenes/navigation/useShowBoard';

interface NewPlayViewModel {
  court: CourtChoice;
  setCourt: (court: CourtChoice) => void;
  startDraft: (kind: 'play' | 'drill') => void;
  showPatterns: () => void;
}

/** Appends the lowest number that makes `baseTitle` differ from every title in `usedTitles`. */
function getUniqueTitle(baseTitle: string, usedTitles: Set<string>): string {
  let title = baseTitle;
  for (let number = 2; usedTitles.has(title); number++) {
    title = `${baseTitle} ${number}`;
  }
  return title;
}

export function useNewPlayViewModel(onClose: () => void): NewPlayViewModel {
  const dispatch = useAppDispatch();
  const store = useAppStore();
  const navigation = useAppNavigation();
  const showBoard = useShowBoard();
  const {defaultSport} = useAppSelector(selectSettings);
  const [court, setCourt] = useState<CourtChoice>({
    sport: defaultSport,
    format: defaultSport === 'padel' ? 'doubles' : 'singles',
  });

  const startDraft = (kind: 'play' | 'drill'): void => {
    const usedTitles = new Set(
      selectPlaySummaries(store.getState()).map(summary => summary.title),
    );
    const baseTitle = translate(`playbook.start.${kind}Title`, {
      sport: translate(`common.sport.${court.sport}`),
    });
    const options = {...court, title: getUniqueTitle(baseTitle, usedTitles)};
    const play = kind === 'drill' ? createDrill(options) : createPlay(options);
    // A draft joins the playbook with its first edit.
    dispatch(playOpened(play));
    onClose();
    showBoard(play.id);
  };

  const showPatterns = (): void => {
    onClose();
    navigation.navigate('Patterns', court);
  };

  return {court, setCourt, startDraft, showPatterns};
}
