import type {ExportRequest} from 'data/export/exportMedia';
import type {Narration} from 'data/narration/narrationSchema';
import {addShot, setPathDuration} from 'domain/play/edits';
import type {Play} from 'domain/play/types';
import {buildTimeline} from 'domain/playback/timeline';
import {createSchedule} from 'drawing/export/schedule';
import type {MediaFormat} from 'services/MediaExporter';
import {addPlayers, createEmptyPlay} from './plays';

/** A rally of shots at `shotDurationMs` each, between players who stand at the shots' ends. */
export function createTimedPlay(
  shotCount: number,
  shotDurationMs: number,
): Play {
  let play = addPlayers(createEmptyPlay({title: 'Crosscourt rally'}), {
    'player-a': [3, 12],
    'player-b': [-3, -12],
  });
  for (let index = 0; index < shotCount; index++) {
    const id = `shot-${index + 1}`;
    const player = play.pieces[(index + 1) % 2];
    play = addShot(play, {id, end: {x: player.x, y: player.y}});
    play = setPathDuration(play, id, shotDurationMs);
  }
  return play;
}

export function createExportRequest(
  play: Play,
  format: MediaFormat = 'gif',
): ExportRequest {
  return {
    format,
    content: {play, caption: 'Tennis · Singles', shareName: null},
    schedule: createSchedule(buildTimeline(play).durationMs, {speed: 1}),
    audioPath: null,
  };
}

export function buildNarration(play: Play, id = 'take-1'): Narration {
  return {
    id,
    playId: play.id,
    fileName: `${play.id}.${id}.m4a`,
    durationMs: 8000,
    createdAt: play.updatedAt,
    playUpdatedAt: play.updatedAt,
    speed: 1,
    pauses: [],
  };
}
