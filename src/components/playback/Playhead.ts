import type {DerivedValue} from 'react-native-reanimated';
import type {PlaybackStatus} from 'domain/playback/clock';
import type {Moment, Timeline} from 'domain/playback/timeline';

/** What a view needs to follow a play in time, whichever clock drives it. */
export interface Playhead {
  timeline: Timeline;
  /** Changes on the UI thread, without a render. Past the duration during a loop's hold. */
  timeMs: DerivedValue<number>;
  status: PlaybackStatus;
  /** Null unless paused; also null while the scrubber is dragged. */
  pausedMoment: Moment | null;
}
