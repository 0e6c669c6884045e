import {backup} from './backup';
import {bag} from './bag';
import {board} from './board';
import {common} from './common';
import {narration} from './narration';
import {patterns} from './patterns';
import {playback} from './playback';
import {playbook} from './playbook';
import {pro} from './pro';
import {settings} from './settings';
import {share} from './share';
import {storage} from './storage';
import {webBoard} from './webBoard';

export const en = {
  backup,
  bag,
  board,
  common,
  narration,
  patterns,
  playback,
  playbook,
  pro,
  settings,
  share,
  storage,
  webBoard,
};
