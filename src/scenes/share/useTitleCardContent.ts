import {useMemo} from 'react';
import {useAppSelector} from 'data/hooks';
import {selectShareName} from 'data/settings/settingsSlice';
import type {Play} from 'domain/play/types';
import type {TitleCardContent} from 'drawing/titleCard';
import {translate} from 'i18n';

export function useTitleCardContent(play: Play): TitleCardContent {
  const shareName = useAppSelector(selectShareName);
  return useMemo(() => {
    const caption = translate('share.titleCard.caption', {
      sport: translate(`common.sport.${play.sport}`),
      format: translate(`common.format.${play.format}`),
    });
    return {play, caption, shareName};
  }, [play, shareName]);
}
