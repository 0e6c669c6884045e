import {useState} from 'react';
import {useAppDispatch, useAppSelector, useAppStore} from 'data/hooks';
import {playOpened, selectPlaySummaries} from 'data/plays';
import {selectSettings} from 'data/settings/settingsSlice';
import type {Sport} from 'domain/court';
import {createDrill, createPlay} from 'domain/play/createPlay';
import type {PlayFormat} from 'domain/play/types';
import {translate} from 'i18n';
import {useAppNavigation} from 'scenes/navigation/routes';
import {useShowBoard} from 'scenes/navigation/useShowBoard';

interface NewPlayViewModel {
  sport: Sport;
  setSport: (sport: Sport) => void;
  format: PlayFormat;
  setFormat: (format: PlayFormat) => void;
  isDoublesOnly: boolean;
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
  const [sport, setSport] = useState(
    useAppSelector(selectSettings).defaultSport,
  );
  const [chosenFormat, setFormat] = useState<PlayFormat>('singles');
  const isDoublesOnly = sport === 'padel';
  const format = isDoublesOnly ? 'doubles' : chosenFormat;

  const startDraft = (kind: 'play' | 'drill'): void => {
    const usedTitles = new Set(
      selectPlaySummaries(store.getState()).map(summary => summary.title),
    );
    const baseTitle = translate(`playbook.start.${kind}Title`, {
      sport: translate(`common.sport.${sport}`),
    });
    const options = {
      sport,
      format,
      title: getUniqueTitle(baseTitle, usedTitles),
    };
    const play = kind === 'drill' ? createDrill(options) : createPlay(options);
    // A draft joins the playbook with its first edit.
    dispatch(playOpened(play));
    onClose();
    showBoard(play.id);
  };

  const showPatterns = (): void => {
    onClose();
    navigation.navigate('Patterns', {sport, format});
  };

  return {
    sport,
    setSport,
    format,
    setFormat,
    isDoublesOnly,
    startDraft,
    showPatterns,
  };
}
