import {configureStore} from '@reduxjs/toolkit';
import {
  editRedone,
  editUndone,
  MAX_UNDO_STEP_COUNT,
  playClosed,
  playEdited,
  playOpened,
  playsSlice,
  selectCanRedo,
  selectCanUndo,
  selectPlaySummaries,
} from 'data/plays';
import {createEmptyPlay} from '../../factories/plays';

function openDraft(overrides = {}) {
  const store = configureStore({reducer: {plays: playsSlice.reducer}});
  store.dispatch(
    playOpened({
      ...createEmptyPlay({title: 'Original'}),
      id: 'play',
      ...overrides,
    }),
  );
  const getPlay = () => store.getState().plays.documents.play;
  const rename = (title: string) =>
    store.dispatch(playEdited({...getPlay(), title}));
  return {store, getPlay, rename};
}

test('a draft joins the playbook with its first edit', () => {
  const {store, rename} = openDraft();
  expect(selectPlaySummaries(store.getState())).toEqual([]);
  rename('Edited');
  expect(selectPlaySummaries(store.getState())).toMatchObject([
    {title: 'Edited'},
  ]);
});

test('an edit that changes nothing is not an undo step', () => {
  const {store, getPlay} = openDraft();
  store.dispatch(playEdited(getPlay()));
  expect(selectCanUndo(store.getState(), 'play')).toBe(false);
});

test('redo reverses undo', () => {
  const {store, getPlay, rename} = openDraft();
  rename('Edited');
  store.dispatch(editUndone());
  expect(getPlay().title).toBe('Original');
  store.dispatch(editRedone());
  expect(getPlay().title).toBe('Edited');
});

test('an edit clears redo', () => {
  const {store, rename} = openDraft();
  rename('First');
  store.dispatch(editUndone());
  rename('Second');
  expect(selectCanRedo(store.getState(), 'play')).toBe(false);
});

test('undo reaches back 50 steps', () => {
  const {store, getPlay, rename} = openDraft();
  for (let editNumber = 1; editNumber <= 60; editNumber++) {
    rename(`Edit ${editNumber}`);
  }
  for (let undoCount = 0; undoCount < MAX_UNDO_STEP_COUNT + 5; undoCount++) {
    store.dispatch(editUndone());
  }
  expect(getPlay().title).toBe('Edit 10');
});

test('closing a play clears its history', () => {
  const {store, rename} = openDraft();
  rename('Edited');
  store.dispatch(playClosed('play'));
  expect(selectCanUndo(store.getState(), 'play')).toBe(false);
});

test('an edit and an undo advance updatedAt when the clock is behind it', () => {
  const {store, getPlay, rename} = openDraft({
    updatedAt: '2999-01-01T00:00:00.000Z',
  });
  rename('Edited');
  store.dispatch(editUndone());
  expect(getPlay().updatedAt).toBe('2999-01-01T00:00:00.002Z');
});
