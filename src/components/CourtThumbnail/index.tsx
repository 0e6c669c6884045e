import {useMemo, type ReactElement} from 'react';
import {PlayThumbnail} from 'components/PlayThumbnail';
import type {Sport} from 'domain/court';
import {createPlay} from 'domain/play/createPlay';
import type {Play} from 'domain/play/types';

interface CourtThumbnailProps {
  sport: Sport;
  width: number;
  play?: Play;
}

/** A sport's court, which is empty until `play` is given. */
export function CourtThumbnail({
  sport,
  width,
  play,
}: CourtThumbnailProps): ReactElement {
  const emptyPlay = useMemo(
    () => createPlay({sport, format: 'doubles', title: sport}),
    [sport],
  );
  return <PlayThumbnail play={play ?? emptyPlay} width={width} />;
}
