import {useMemo, type ReactElement} from 'react';
import {PlayThumbnail} from 'components/PlayThumbnail';
import type {Sport} from 'domain/court';
import {createPlay} from 'domain/play/createPlay';

/** A sport's empty court. */
export function CourtThumbnail({
  sport,
  width,
}: {
  sport: Sport;
  width: number;
}): ReactElement {
  const play = useMemo(
    () => createPlay({sport, format: 'doubles', title: sport}),
    [sport],
  );
  return <PlayThumbnail play={play} width={width} />;
}
