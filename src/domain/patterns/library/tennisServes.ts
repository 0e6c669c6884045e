import type {Pattern} from '../types';

const COURT = {sport: 'tennis', format: 'singles', isDrill: false} as const;

const DEUCE_SERVE: Pattern['players'] = {A: [0.7, 12.7], B: [-3.2, -13.2]};
const AD_SERVE: Pattern['players'] = {A: [-1.1, 12.7], B: [3, -13.3]};

export const TENNIS_SERVE_PATTERNS: Pattern[] = [
  {
    ...COURT,
    id: 'serve-plus-one-wide',
    title: 'Serve +1 wide',
    description: 'Pull wide, hit the space',
    situation: 'First serve, deuce side',
    players: DEUCE_SERVE,
    steps: [
      {
        shot: {by: 'A', type: 'slice', to: [-6.3, -11.2], bounceDepth: 4.9},
        cue: {text: 'Pull them wide', at: 0.82},
      },
      {
        shot: {by: 'B', type: 'topspin', to: [-0.4, 10.2], bounceDepth: 7.4},
        moves: {A: [-1.5, 10.7], B: [-2.2, -11.8]},
      },
      {
        shot: {by: 'A', type: 'topspin', to: [3.3, -10]},
        moves: {A: [2.4, 7], B: [0.4, -12.4]},
        cue: {text: 'Open court', at: 0.8},
      },
    ],
  },
  {
    ...COURT,
    id: 'kick-wide-ad-side',
    title: 'Kick wide, ad side',
    description: 'Open the forehand side',
    situation: 'Ad side, kick serve',
    players: AD_SERVE,
    steps: [
      {
        shot: {
          by: 'A',
          type: 'topspin',
          to: [5.8, -11.8],
          bounceDepth: 5,
          bendsLeft: true,
        },
        cue: {text: 'Above the shoulder', at: 0.85},
      },
      {
        shot: {by: 'B', type: 'slice', to: [-1.8, 10.4], bounceDepth: 7.6},
        moves: {A: [-2.9, 10.9], B: [1.6, -12.2]},
      },
      {
        shot: {by: 'A', type: 'topspin', to: [-3.3, -10], bendsLeft: true},
        moves: {A: [-3.6, 7.4], B: [-0.6, -12.6]},
        cue: {text: 'Forehand to the corner', at: 0.75},
      },
    ],
  },
  {
    ...COURT,
    id: 'serve-wide-play-behind',
    title: 'Play behind',
    description: 'Wrong-foot the runner',
    situation: 'First serve, ad side',
    players: AD_SERVE,
    steps: [
      {
        shot: {
          by: 'A',
          type: 'flat',
          to: [5.4, -11.8],
          bounceDepth: 5.2,
          via: [2.7, -0.9],
        },
      },
      {
        shot: {by: 'B', type: 'topspin', to: [-2, 10.4], bounceDepth: 7.6},
        moves: {A: [-3.1, 10.9], B: [0.4, -12.6]},
        cue: {text: 'They sprint to the middle', at: 0.7, on: 'B'},
      },
      {
        shot: {by: 'A', type: 'topspin', to: [3, -9.6], via: [1.7, 1.4]},
        moves: {A: [1.8, 8.6], B: [-1.4, -12.8]},
        cue: {text: 'Go back behind them', at: 0.78},
      },
    ],
  },
  {
    ...COURT,
    id: 't-serve-plus-one',
    title: 'T serve +1',
    description: 'Take away the angles',
    situation: 'First serve, deuce side',
    players: DEUCE_SERVE,
    steps: [
      {
        shot: {by: 'A', type: 'flat', to: [-1.3, -12.2], bounceDepth: 5.8},
        moves: {B: [-2.3, -12.1]},
        cue: {text: 'No angle from here', at: 0.86},
      },
      {
        shot: {by: 'B', type: 'slice', to: [-1, 9.2], bounceDepth: 6.4},
        moves: {A: [-2.1, 9.7]},
      },
      {
        shot: {by: 'A', type: 'topspin', to: [3.3, -10]},
        moves: {A: [2.6, 6.4], B: [1, -12.8]},
        cue: {text: 'Step in and attack', at: 0.5, on: 'A'},
      },
    ],
  },
  {
    ...COURT,
    id: 'body-serve',
    title: 'Body serve',
    description: 'Jam them, then step in',
    situation: 'First serve, deuce side',
    players: DEUCE_SERVE,
    steps: [
      {
        shot: {by: 'A', type: 'slice', to: [-4.2, -11.9], bounceDepth: 5.7},
        moves: {B: [-5.2, -12.7]},
        cue: {text: 'Aim at the hip', at: 0.86},
      },
      {
        shot: {by: 'B', type: 'slice', to: [-0.2, 8.2], bounceDepth: 5.3},
        moves: {A: [-1.3, 8.7], B: [-1.6, -12.4]},
      },
      {
        shot: {by: 'A', type: 'topspin', to: [3.3, -9.6]},
        moves: {A: [2.6, 5], B: [0.6, -12.6]},
        cue: {text: 'Short ball: go', at: 0.75},
      },
    ],
  },
  {
    ...COURT,
    id: 'serve-and-volley',
    title: 'Serve and volley',
    description: 'Kick wide and close in',
    situation: 'Ad side, kick serve',
    players: AD_SERVE,
    steps: [
      {
        shot: {
          by: 'A',
          type: 'topspin',
          to: [5.8, -11.8],
          bounceDepth: 5,
          bendsLeft: true,
          durationMs: 1200,
        },
        moves: {A: [-0.6, 7.6]},
        cue: {text: 'Split step', at: 0.7, on: 'A'},
      },
      {
        shot: {by: 'B', type: 'topspin', to: [-2.2, 4.8]},
        moves: {A: [-1.2, 5.3], B: [2, -12]},
      },
      {
        shot: {by: 'A', type: 'slice', to: [-3.2, -8.5], bendsLeft: true},
        moves: {A: [-1.2, 2.6], B: [0, -12]},
        cue: {text: 'Volley to the space', at: 0.9},
      },
    ],
  },
  {
    ...COURT,
    id: 'chip-and-charge',
    title: 'Chip and charge',
    description: 'Attack the second serve',
    situation: 'Their second serve, ad side',
    players: {A: [-2.6, 11.6], B: [1.3, -12.7]},
    steps: [
      {
        shot: {
          by: 'B',
          type: 'topspin',
          to: [-3.9, 9.4],
          bounceDepth: 4.8,
          bendsLeft: true,
        },
      },
      {
        shot: {
          by: 'A',
          type: 'slice',
          to: [-3.5, -12.2],
          bounceDepth: 10,
          bendsLeft: true,
          durationMs: 1300,
        },
        moves: {A: [-0.8, 5.4]},
        cue: {text: 'Chip deep, follow it', at: 0.55, on: 'A'},
      },
      {
        shot: {by: 'B', type: 'topspin', to: [-1.5, 2.8], bendsLeft: true},
        moves: {A: [-0.5, 3.3]},
      },
      {
        shot: {by: 'A', type: 'slice', to: [3.2, -5]},
        moves: {B: [0.2, -10.6]},
        cue: {text: 'Angle it away', at: 0.85},
      },
    ],
  },
  {
    ...COURT,
    id: 'deep-middle-return',
    title: 'Deep middle return',
    description: 'Rush the server’s feet',
    situation: 'Their first serve, deuce side',
    players: {A: [3, 12.9], B: [-0.7, -12.7]},
    steps: [
      {
        shot: {by: 'B', type: 'flat', to: [5.2, 11.8], bounceDepth: 5.3},
        moves: {A: [4.2, 12.2]},
      },
      {
        shot: {by: 'A', type: 'topspin', to: [0.4, -13.2], bounceDepth: 10.4},
        moves: {A: [0.8, 12.6], B: [1.4, -13.7]},
        cue: {text: 'Deep at their feet', at: 0.86},
      },
      {
        shot: {by: 'B', type: 'topspin', to: [-1, 9.2], bounceDepth: 6.4},
        moves: {A: [-2.1, 9.7]},
      },
      {
        shot: {by: 'A', type: 'topspin', to: [3.4, -9.8], via: [0.6, -2.4]},
        moves: {A: [1, 7], B: [2.8, -12.6]},
        cue: {text: 'Punish the short one', at: 0.33},
      },
    ],
  },
];
