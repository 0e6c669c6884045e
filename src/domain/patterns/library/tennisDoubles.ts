import type {Pattern} from '../types';

const COURT = {sport: 'tennis', format: 'doubles', isDrill: false} as const;

const DEUCE_SERVE: Pattern['players'] = {
  A1: [2.6, 12.7],
  A2: [-2.6, 3.2],
  B1: [-3.9, -12.7],
  B2: [2.2, -6.4],
};

export const TENNIS_DOUBLES_PATTERNS: Pattern[] = [
  {
    ...COURT,
    id: 'planned-poach',
    title: 'Planned poach',
    description: 'Cross on the signal',
    situation: 'First serve, deuce side',
    players: DEUCE_SERVE,
    steps: [
      {
        shot: {by: 'A1', type: 'flat', to: [-2, -11.8], bounceDepth: 5.7},
        moves: {A1: [0.6, 11.4], B2: [2.2, -4.6], B1: [-3, -11.8]},
      },
      {
        shot: {by: 'B1', type: 'topspin', to: [1, 2.2]},
        moves: {A2: [0, 2.7], A1: [-2.6, 10.2], B1: [-3.2, -9.6]},
        cue: {text: 'Go as they swing', at: 0.5, on: 'A2'},
      },
      {
        shot: {by: 'A2', type: 'flat', to: [3.3, -5.6]},
        moves: {A2: [2.4, 2.8]},
        cue: {text: 'At the feet', at: 0.8},
      },
    ],
  },
  {
    ...COURT,
    id: 'fake-poach',
    title: 'Fake poach',
    description: 'Invite the line, take it',
    situation: 'First serve, deuce side',
    players: DEUCE_SERVE,
    steps: [
      {
        shot: {by: 'A1', type: 'slice', to: [-4.8, -11.8], bounceDepth: 5.6},
        moves: {A2: [-0.4, 2.4], A1: [1.8, 11]},
        cue: {text: 'Show the move early', at: 0.55, on: 'A2'},
      },
      {
        shot: {by: 'B1', type: 'flat', to: [-4.6, 1.8]},
        moves: {
          A2: {to: [-3.6, 2], via: [-2, 1.4]},
          B1: [-3, -11],
          B2: [2.4, -4.6],
        },
      },
      {
        shot: {by: 'A2', type: 'slice', to: [0.2, -8.2]},
        moves: {A1: [2, 8]},
        cue: {text: 'Split them', at: 0.9},
      },
    ],
  },
  {
    ...COURT,
    id: 'i-formation',
    title: 'I-formation',
    description: 'Hide which way you go',
    situation: 'Deuce serve, signal: right',
    players: {
      A1: [0.5, 12.7],
      A2: [-0.2, 3],
      B1: [-3.9, -12.7],
      B2: [2.2, -6.4],
    },
    steps: [
      {
        shot: {by: 'A1', type: 'flat', to: [-1.4, -11.8], bounceDepth: 5.8},
        moves: {A1: [-2.6, 11.6], B2: [2.2, -4.6]},
        cue: {text: 'Server covers left', at: 0.6, on: 'A1'},
      },
      {
        shot: {by: 'B1', type: 'topspin', to: [3.2, 2.2]},
        moves: {A2: [2.2, 2.7], A1: [-2.8, 9], B1: [-3, -10]},
        cue: {text: 'Up and right', at: 0.55, on: 'A2'},
      },
      {shot: {by: 'A2', type: 'flat', to: [3.6, -5.4]}},
    ],
  },
  {
    ...COURT,
    id: 'australian-formation',
    title: 'Australian formation',
    description: 'Block the crosscourt',
    situation: 'Ad side, first serve',
    players: {
      A1: [-0.9, 12.7],
      A2: [-1.8, 3.2],
      B1: [4.4, -12.8],
      B2: [-2.2, -6.4],
    },
    steps: [
      {
        shot: {
          by: 'A1',
          type: 'topspin',
          to: [3.4, -11.9],
          bounceDepth: 5.6,
          bendsLeft: true,
        },
        moves: {A1: [1.2, 12.6]},
        cue: {text: 'Serve and cross', at: 0.6, on: 'A1'},
      },
      {
        shot: {by: 'B1', type: 'topspin', to: [3.8, 11.3], bounceDepth: 8.5},
        moves: {B2: [-1.8, -4.4]},
      },
      {
        shot: {by: 'A1', type: 'topspin', to: [4.9, -12.4], bounceDepth: 10},
        moves: {A1: [2.4, 9.4]},
      },
      {
        shot: {by: 'B1', type: 'topspin', to: [1.2, 2.2], bendsLeft: true},
        moves: {A2: [0.2, 2.7]},
        cue: {text: 'Squeeze the middle', at: 0.55, on: 'A2'},
      },
      {shot: {by: 'A2', type: 'flat', to: [-3.5, -5]}},
    ],
  },
  {
    ...COURT,
    id: 'serve-and-volley-both-up',
    title: 'Both up',
    description: 'Serve, volley, close in',
    situation: 'First serve, deuce side',
    players: DEUCE_SERVE,
    steps: [
      {
        shot: {
          by: 'A1',
          type: 'flat',
          to: [-2, -11.8],
          bounceDepth: 5.7,
          durationMs: 1100,
        },
        moves: {A1: [2.2, 8.2], B1: [-3, -11.8]},
      },
      {
        shot: {by: 'B1', type: 'topspin', to: [3.4, 5.4]},
        moves: {A1: [2.4, 5.9], B2: [2, -4.6]},
      },
      {
        shot: {
          by: 'A1',
          type: 'slice',
          to: [-5.8, -11],
          bounceDepth: 8.2,
          via: [-1.6, -2.4],
        },
        moves: {A1: [3, 3], B1: [-4.9, -11.4]},
        cue: {text: 'First volley deep', at: 0.8},
      },
      {
        shot: {by: 'B1', type: 'flat', to: [-0.2, 1.9]},
        moves: {A2: [-1.2, 2.4]},
        cue: {text: 'Forehand takes the middle', at: 0.9},
      },
      {shot: {by: 'A2', type: 'flat', to: [4, -4.4]}},
    ],
  },
  {
    ...COURT,
    id: 'lob-return-and-switch',
    title: 'Lob and switch',
    description: 'Cover the lob together',
    situation: 'Second serve, deuce side',
    players: DEUCE_SERVE,
    steps: [
      {
        shot: {by: 'A1', type: 'topspin', to: [-4, -10.8], bounceDepth: 5},
        moves: {B1: [-3, -11.3]},
      },
      {
        shot: {by: 'B1', type: 'lob', to: [-3.8, 12.6], bounceDepth: 10.2},
        moves: {A2: [3.2, 6.4], B1: [-2.6, -6.4], B2: [2, -4]},
        cue: {text: 'Call “switch”', at: 0.5, on: 'A2'},
      },
      {
        shot: {by: 'A1', type: 'lob', to: [-1.4, -5.6], via: [-1.8, 1.4]},
        moves: {A2: [3.6, 10]},
        cue: {text: 'Lob it high', at: 0.2},
      },
      {shot: {by: 'B1', type: 'flat', to: [0.8, 8.8]}, moves: {B1: [-3, -3.4]}},
    ],
  },
  {
    ...COURT,
    id: 'low-return-poach',
    title: 'Low return, poach',
    description: 'Dip it, partner crosses',
    situation: 'They serve and volley',
    players: {
      A1: [3.9, 12.7],
      A2: [-2.2, 6.4],
      B1: [-2.6, -12.7],
      B2: [2.6, -3.2],
    },
    steps: [
      {
        shot: {
          by: 'B1',
          type: 'flat',
          to: [3, 11.8],
          bounceDepth: 5.5,
          durationMs: 1100,
        },
        moves: {B1: [-2.2, -8.2]},
      },
      {
        shot: {by: 'A1', type: 'topspin', to: [-3.2, -5.6], via: [1, 3]},
        moves: {A2: [-3.2, 3.8], A1: [3.8, 9.4], B1: [-2.2, -6.1]},
        cue: {text: 'Make them volley up', at: 0.95},
      },
      {
        shot: {by: 'B1', type: 'slice', to: [-0.6, 2]},
        moves: {A2: [-1.6, 2.5], A1: [-0.4, 9.4]},
      },
      {
        shot: {by: 'A2', type: 'flat', to: [4.6, -4]},
        moves: {A2: [2.8, 2.8], A1: [-3.2, 8.6]},
        cue: {text: 'Cross and finish', at: 0.75, on: 'A2'},
      },
    ],
  },
  {
    ...COURT,
    id: 'both-back-on-return',
    title: 'Both back',
    description: 'Blunt a good poacher',
    situation: 'Their big first serve',
    players: {
      A1: [3.9, 12.7],
      A2: [-2.2, 12.9],
      B1: [-2.6, -12.7],
      B2: [2.6, -3.2],
    },
    steps: [
      {shot: {by: 'B1', type: 'flat', to: [1.6, 12.1], bounceDepth: 5.8}},
      {
        shot: {by: 'A1', type: 'slice', to: [0.2, -2.2]},
        moves: {B2: [1.2, -2.6], B1: [-2.4, -10.6]},
        cue: {text: 'Just block it back', at: 0.2},
      },
      {shot: {by: 'B2', type: 'flat', to: [-4.6, 11.8], bounceDepth: 8.4}},
      {
        shot: {by: 'A2', type: 'lob', to: [3.4, -10.3], via: [-2.2, -1.4]},
        moves: {A2: [-1.2, 7], A1: [3.4, 7], B1: [0.8, -11.8], B2: [-2, -5.6]},
        cue: {text: 'Lob the poacher', at: 0.85},
      },
    ],
  },
];
