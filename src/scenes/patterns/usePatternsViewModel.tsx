import {useCallback, useMemo, useState} from 'react';
import {useOpenOverlay} from 'components/Overlay';
import {useAppDispatch, useAppSelector} from 'data/hooks';
import {playsSaved} from 'data/plays';
import {selectSettings} from 'data/settings/settingsSlice';
import {trackEvent} from 'data/stats';
import {buildPatternPlay, type Pattern} from 'domain/patterns';
import {useShowBoard} from 'scenes/navigation/useShowBoard';
import {PatternPreviewSheet} from './PatternPreviewSheet';
import {
  getPatternSections,
  type CourtChoice,
  type PatternCategory,
} from './patternSections';

/** A section's title or one of its patterns. */
export type PatternListItem = string | Pattern;

interface PatternsViewModel {
  category: PatternCategory;
  setCategory: (category: PatternCategory) => void;
  items: PatternListItem[];
  showPreview: (pattern: Pattern) => void;
}

export function usePatternsViewModel(choice?: CourtChoice): PatternsViewModel {
  const dispatch = useAppDispatch();
  const openOverlay = useOpenOverlay();
  const showBoard = useShowBoard();
  const {defaultSport} = useAppSelector(selectSettings);
  const {sport = defaultSport, format = 'singles'} = choice ?? {};
  const [category, setCategory] = useState<PatternCategory>(sport);

  const items = useMemo(
    () =>
      getPatternSections(category, {sport, format}).flatMap(
        ({title, patterns}) => [title, ...patterns],
      ),
    [category, sport, format],
  );

  const showPreview = useCallback(
    (pattern: Pattern) => {
      // The previewed play is the one that is saved, so a double tap cannot make two copies.
      const play = buildPatternPlay(pattern);
      openOverlay(close => (
        <PatternPreviewSheet
          pattern={pattern}
          play={play}
          onClose={close}
          onUse={() => {
            dispatch(playsSaved([play]));
            dispatch(trackEvent('pattern_used'));
            close();
            showBoard(play.id);
          }}
        />
      ));
    },
    [dispatch, openOverlay, showBoard],
  );

  return {category, setCategory, items, showPreview};
}
