import {clamp} from 'domain/geometry';
import {
  advanceTime,
  getNextSpeed,
  getResumeTimeMs,
  type PlaybackSpeed,
  type PlaybackStatus,
} from 'domain/playback/clock';
import {
  getNextShotMoment,
  getPreviousShotMoment,
} from 'domain/playback/navigation';
import {getTimeAtMoment, type Timeline} from 'domain/playback/timeline';

const TITLE_CARD_DURATION_MS = 1800;

export interface PlayerState {
  /** The page opens on `titleCard` and never returns to it. */
  status: PlaybackStatus | 'titleCard';
  timeMs: number;
  speed: PlaybackSpeed;
  isLooping: boolean;
}

type Listener = (state: PlayerState) => void;

/** The clock and commands of the live link. */
export class PlayerController {
  state: PlayerState = {
    status: 'titleCard',
    timeMs: 0,
    speed: 1,
    isLooping: false,
  };

  private readonly listeners: Listener[] = [];
  private frameRequestId = 0;

  constructor(readonly timeline: Timeline) {}

  /** Calls `listener` now and after every change. */
  subscribe(listener: Listener): void {
    this.listeners.push(listener);
    listener(this.state);
  }

  /** The delay starts at the first frame, which a tab opened in the background does not get. */
  startAfterTitleCard(): void {
    requestAnimationFrame(() =>
      setTimeout(() => {
        if (this.state.status === 'titleCard') {
          this.start();
        }
      }, TITLE_CARD_DURATION_MS),
    );
  }

  start(): void {
    if (this.timeline.steps.length === 0) {
      this.stop();
      return;
    }
    const timeMs = getResumeTimeMs(this.timeline, this.state.timeMs);
    this.update({status: 'playing', timeMs});
    this.requestFrame(null);
  }

  pause(): void {
    if (this.state.status === 'playing') {
      this.seek(this.state.timeMs);
    }
  }

  togglePlaying(): void {
    if (this.state.status === 'playing') {
      this.pause();
    } else {
      this.start();
    }
  }

  stop(): void {
    this.update({status: 'stopped', timeMs: 0});
  }

  /** Pauses at `timeMs`. */
  seek(timeMs: number): void {
    const {steps, durationMs} = this.timeline;
    const status = steps.length === 0 ? 'stopped' : 'paused';
    this.update({status, timeMs: clamp(timeMs, 0, durationMs)});
  }

  goToNextShot(): void {
    const moment = getNextShotMoment(this.timeline, this.state.timeMs);
    this.seek(getTimeAtMoment(this.timeline, moment));
  }

  goToPreviousShot(): void {
    const moment = getPreviousShotMoment(this.timeline, this.state.timeMs);
    this.seek(getTimeAtMoment(this.timeline, moment));
  }

  cycleSpeed(): void {
    this.update({speed: getNextSpeed(this.state.speed)});
  }

  toggleLoop(): void {
    this.update({isLooping: !this.state.isLooping});
  }

  private requestFrame(previousTimestamp: number | null): void {
    cancelAnimationFrame(this.frameRequestId);
    this.frameRequestId = requestAnimationFrame(timestamp => {
      const {status, timeMs, speed, isLooping} = this.state;
      if (status !== 'playing') {
        return;
      }
      const elapsedMs = (timestamp - (previousTimestamp ?? timestamp)) * speed;
      const nextMs = advanceTime(this.timeline, timeMs, elapsedMs, isLooping);
      if (!isLooping && nextMs === this.timeline.durationMs) {
        this.seek(nextMs);
      } else {
        this.update({timeMs: nextMs});
        this.requestFrame(timestamp);
      }
    });
  }

  private update(changes: Partial<PlayerState>): void {
    this.state = {...this.state, ...changes};
    this.listeners.forEach(listener => listener(this.state));
  }
}
