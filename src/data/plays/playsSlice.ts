import {createSlice, original, type PayloadAction} from '@reduxjs/toolkit';
import {getNextUpdatedAt} from 'domain/getNextUpdatedAt';
import type {Play} from 'domain/play/types';
import {summarizePlay, type PlaySummary} from './playSummary';

export const MAX_UNDO_STEP_COUNT = 50;

export interface PlaysState {
  /** Every saved play, by id. */
  summaries: Record<string, PlaySummary>;
  /** The plays opened or changed since launch. One without a summary is an unsaved draft. */
  documents: Record<string, Play>;
  /** The undo history of the open play. */
  history: {playId: string; past: Play[]; future: Play[]} | null;
}

const initialState: PlaysState = {summaries: {}, documents: {}, history: null};

type TimedAction<Payload> = PayloadAction<Payload, string, {nowMs: number}>;

function addCurrentTime<Payload>(payload: Payload): {
  payload: Payload;
  meta: {nowMs: number};
} {
  return {payload, meta: {nowMs: Date.now()}};
}

function putPlay(state: PlaysState, play: Play): void {
  state.documents[play.id] = play;
  state.summaries[play.id] = summarizePlay(play);
}

/** Stores `play` as its newest revision and returns the revision that it replaces. */
function putRevision(state: PlaysState, play: Play, nowMs: number): Play {
  const previous = original(state).documents[play.id];
  const updatedAt = getNextUpdatedAt(previous.updatedAt, nowMs);
  putPlay(state, {...play, updatedAt});
  return previous;
}

function moveInHistory(
  state: PlaysState,
  source: 'past' | 'future',
  nowMs: number,
): void {
  const play = original(state).history?.[source].at(-1);
  if (state.history && play) {
    state.history[source].pop();
    state.history[source === 'past' ? 'future' : 'past'].push(
      putRevision(state, play, nowMs),
    );
  }
}

function removePlay(
  state: PlaysState,
  {payload: playId}: PayloadAction<string>,
): void {
  delete state.summaries[playId];
  delete state.documents[playId];
}

export const playsSlice = createSlice({
  name: 'plays',
  initialState,
  reducers: {
    /** Adds or replaces whole plays, keeping their `updatedAt`. */
    playsSaved(state, {payload: plays}: PayloadAction<Play[]>) {
      plays.forEach(play => putPlay(state, play));
    },
    /** Frees the memory of plays that are stored and not open. One that changed since is kept. */
    playsReleased(state, {payload: plays}: PayloadAction<Play[]>) {
      const {documents} = original(state);
      plays
        .filter(play => documents[play.id] === play)
        .forEach(play => delete state.documents[play.id]);
    },
    /** Makes a play editable without saving it: one read from storage, or a new draft. */
    playOpened(state, {payload: play}: PayloadAction<Play>) {
      state.documents[play.id] ??= play;
    },
    playClosed(state, {payload: playId}: PayloadAction<string>) {
      if (state.history?.playId === playId) {
        state.history = null;
      }
    },
    /** Saves an edit of an open play as one undo step. */
    playEdited: {
      prepare: addCurrentTime<Play>,
      reducer(state, {payload: play, meta}: TimedAction<Play>) {
        const {documents, history} = original(state);
        if (documents[play.id] === undefined || documents[play.id] === play) {
          return;
        }
        const past = history?.playId === play.id ? history.past : [];
        const previous = putRevision(state, play, meta.nowMs);
        state.history = {
          playId: play.id,
          past: [...past, previous].slice(-MAX_UNDO_STEP_COUNT),
          future: [],
        };
      },
    },
    editUndone: {
      prepare: () => addCurrentTime(undefined),
      reducer: (state, {meta}: TimedAction<undefined>) =>
        moveInHistory(state, 'past', meta.nowMs),
    },
    editRedone: {
      prepare: () => addCurrentTime(undefined),
      reducer: (state, {meta}: TimedAction<undefined>) =>
        moveInHistory(state, 'future', meta.nowMs),
    },
    playDeletionChanged(
      state,
      {payload}: PayloadAction<{playId: string; deleted: boolean}>,
    ) {
      const summary = state.summaries[payload.playId];
      if (summary) {
        summary.deleted = payload.deleted;
      }
    },
    /** Ends a deleted play's undo window. */
    playPurged: removePlay,
    playFoundUnreadable: removePlay,
  },
});

export const {
  playsSaved,
  playsReleased,
  playOpened,
  playClosed,
  playEdited,
  editUndone,
  editRedone,
  playDeletionChanged,
  playPurged,
  playFoundUnreadable,
} = playsSlice.actions;
