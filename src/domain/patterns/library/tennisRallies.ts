import type {Pattern} from '../types';

const COURT = {sport: 'tennis', format: 'singles', isDrill: false} as const;

export const TENNIS_RALLY_PATTERNS: Pattern[] = [
  {
    ...COURT,
    id: 'approach-down-the-line',
    title: 'Approach down the line',
    description: 'Slice it and follow in',
    situation: 'Backhand rally',
    players: {A: [-1, 12.6], B: [2.8, -12.8]},
    steps: [
      {
        shot: {
          by: 'B',
          type: 'topspin',
          to: [-3.2, 8.3],
          bounceDepth: 5.4,
          bendsLeft: true,
        },
        moves: {B: [0.8, -12.6]},
      },
      {
        shot: {
          by: 'A',
          type: 'slice',
          to: [-3.4, -12.2],
          bounceDepth: 10.2,
          bendsLeft: true,
          durationMs: 1200,
        },
        moves: {A: [-0.4, 5.4]},
        cue: {text: 'Low and deep', at: 0.8},
      },
      {
        shot: {by: 'B', type: 'topspin', to: [-2.6, 2.8], bendsLeft: true},
        moves: {A: [-1.6, 3.2]},
        cue: {text: 'Cover the line', at: 0.9},
      },
      {
        shot: {by: 'A', type: 'slice', to: [3.2, -4.5]},
        moves: {B: [0.2, -10.2]},
      },
    ],
  },
  {
    ...COURT,
    id: 'crosscourt-until-short',
    title: 'Crosscourt first',
    description: 'Change line when short',
    situation: 'Forehand rally',
    players: {A: [1.8, 13.4], B: [-0.6, -13.4]},
    steps: [
      {
        shot: {
          by: 'A',
          type: 'topspin',
          to: [-3.4, -12.4],
          bounceDepth: 9.8,
          via: [1.4, -1.6],
        },
      },
      {
        shot: {
          by: 'B',
          type: 'topspin',
          to: [3.9, 12.2],
          bounceDepth: 9.3,
          via: [-0.6, -1.2],
        },
        cue: {text: 'Deep ball: stay crosscourt', at: 0.9},
      },
      {
        shot: {
          by: 'A',
          type: 'topspin',
          to: [-5, -11.6],
          bounceDepth: 8.4,
          via: [1, 2],
        },
        moves: {A: [0.6, 11.2]},
      },
      {
        shot: {by: 'B', type: 'topspin', to: [2.4, 8.4], bounceDepth: 6},
        moves: {B: [-1.6, -11]},
      },
      {
        shot: {by: 'A', type: 'flat', to: [3.3, -10]},
        moves: {A: [0.4, 5.4], B: [1, -11.6]},
        cue: {text: 'Short ball: change line', at: 0.8},
      },
    ],
  },
  {
    ...COURT,
    id: 'two-one',
    title: 'The 2-1',
    description: 'Deep, wide, then away',
    situation: 'Backhand rally',
    players: {A: [-2.6, 12.8], B: [0.6, -12.6]},
    steps: [
      {
        shot: {
          by: 'A',
          type: 'topspin',
          to: [3.1, -13],
          bounceDepth: 10.3,
          via: [-0.5, -1],
        },
        cue: {text: 'First, push them back', at: 0.88},
      },
      {
        shot: {
          by: 'B',
          type: 'topspin',
          to: [-3.2, 11.2],
          bounceDepth: 8.5,
          via: [-0.4, 1],
        },
      },
      {
        shot: {
          by: 'A',
          type: 'topspin',
          to: [5.6, -10.2],
          bounceDepth: 6,
          via: [1.2, 0.2],
        },
        moves: {A: [0, 11.2]},
        cue: {text: 'Then pull them wide', at: 0.85},
      },
      {
        shot: {
          by: 'B',
          type: 'slice',
          to: [-1.6, 8.8],
          bounceDepth: 6.3,
          bendsLeft: true,
        },
        moves: {A: [-2.7, 9.3], B: [1.8, -10.8]},
      },
      {
        shot: {by: 'A', type: 'flat', to: [-3.3, -9.4]},
        moves: {A: [-3.4, 5.8], B: [-0.6, -11.2]},
        cue: {text: 'Finish', at: 0.85},
      },
    ],
  },
  {
    ...COURT,
    id: 'inside-out-inside-in',
    title: 'Inside-out, inside-in',
    description: 'Run round it twice',
    situation: 'Forehand from the ad side',
    players: {A: [-2, 12.7], B: [0.6, -12.7]},
    steps: [
      {
        shot: {by: 'A', type: 'topspin', to: [4, -12.4], bounceDepth: 9.4},
        moves: {A: [0, 12.4]},
        cue: {text: 'Pin the backhand', at: 0.85},
      },
      {
        shot: {
          by: 'B',
          type: 'slice',
          to: [-2.6, 10],
          bounceDepth: 7.4,
          via: [-0.2, -1.4],
        },
        moves: {A: {to: [-3.7, 10.4], via: [-2.5, 11.9]}, B: [1.6, -11.4]},
      },
      {
        shot: {by: 'A', type: 'flat', to: [-3.3, -10]},
        moves: {A: [-4, 6.4], B: [-1, -11.6]},
        cue: {text: 'Commit to the line', at: 0.75},
      },
    ],
  },
  {
    ...COURT,
    id: 'drop-shot-and-lob',
    title: 'Drop shot and lob',
    description: 'Bring them in, go over',
    situation: 'Opponent deep behind the line',
    players: {A: [-2.2, 10.8], B: [1.8, -13.6]},
    steps: [
      {
        shot: {
          by: 'A',
          type: 'slice',
          to: [-3.2, -3.4],
          bounceDepth: 2,
          bendsLeft: true,
          durationMs: 1800,
        },
        cue: {text: 'Disguise it', at: 0.2},
      },
      {
        shot: {
          by: 'B',
          type: 'slice',
          to: [-1, 7.2],
          bounceDepth: 5.2,
          bendsLeft: true,
        },
        moves: {A: [0, 7.7], B: [-0.6, -2.4]},
      },
      {
        shot: {by: 'A', type: 'lob', to: [2.8, -10.2]},
        moves: {A: [2, 5], B: [-0.2, -6.4]},
        cue: {text: 'Over the backhand', at: 0.8},
      },
    ],
  },
  {
    ...COURT,
    id: 'two-shot-pass',
    title: 'Two-shot pass',
    description: 'Dip it low, then pass',
    situation: 'Opponent approaches',
    players: {A: [0, 12.7], B: [-2, -8.6]},
    steps: [
      {
        shot: {
          by: 'B',
          type: 'topspin',
          to: [-3.2, 12.2],
          bounceDepth: 10.1,
          bendsLeft: true,
        },
        moves: {B: [-1.2, -5.6]},
      },
      {
        shot: {by: 'A', type: 'topspin', to: [1.6, -4.2]},
        moves: {A: [0.4, 10.4], B: [0.6, -4.7]},
        cue: {text: 'Dip it at their feet', at: 0.92},
      },
      {
        shot: {
          by: 'B',
          type: 'slice',
          to: [-2.2, 8.2],
          bounceDepth: 6.2,
          via: [-1, 2.2],
        },
        moves: {B: [2.4, -2.8]},
      },
      {
        shot: {by: 'A', type: 'topspin', to: [-3.5, -9], bendsLeft: true},
        moves: {B: [-1, -2.4]},
        cue: {text: 'Now pass', at: 0.85},
      },
    ],
  },
];
