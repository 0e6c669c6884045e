import type {Pattern} from '../types';

const PADEL = {sport: 'padel', format: 'doubles', isDrill: true} as const;
const PICKLEBALL = {
  sport: 'pickleball',
  format: 'singles',
  isDrill: true,
} as const;

export const PADEL_AND_PICKLEBALL_DRILLS: Pattern[] = [
  {
    ...PADEL,
    id: 'padel-glass-defence',
    title: 'Off the glass',
    description: 'Back wall, side wall',
    situation: 'Two balls, then rotate',
    players: {A: [0, 7], C: [1, -3.6]},
    equipment: {
      basket: [[2, -4]],
      target: [
        [-3.4, -8.2],
        [3, -8.2],
      ],
    },
    steps: [
      {
        shot: {
          by: 'C',
          type: 'flat',
          to: [-2, 10],
          bounceDepth: 7.6,
          rebound: [-2.3, 8.2],
          durationMs: 1400,
        },
        moves: {A: [-1.5, 8.6]},
        cue: {text: 'Turn, wait, step in', at: 0.7},
      },
      {
        shot: {by: 'A', type: 'lob', to: [-3.4, -8.2], bendsLeft: true},
        moves: {A: [1.6, 7.6]},
      },
      {
        shot: {
          by: 'C',
          type: 'flat',
          to: [5, 7],
          bounceDepth: 5.4,
          rebound: [4.1, 8.6],
          isFeed: true,
          durationMs: 1400,
        },
        moves: {A: [3.3, 9]},
      },
      {
        shot: {by: 'A', type: 'lob', to: [3, -8.2]},
        moves: {A: [2.4, 5]},
        cue: {text: 'Lob deep, move up', at: 0.85},
      },
    ],
  },
  {
    ...PADEL,
    id: 'padel-volley-bandeja',
    title: 'Volley and bandeja',
    description: 'Forward, back, forward',
    situation: 'Two balls, repeat',
    players: {A: [-1.8, 4], C: [-2.8, -8.2]},
    equipment: {
      basket: [[-1.9, -8.8]],
      target: [
        [0, -8.2],
        [4, -8.2],
      ],
    },
    steps: [
      {shot: {by: 'C', type: 'flat', to: [-0.8, 2]}, moves: {A: [-1.6, 2.4]}},
      {
        shot: {by: 'A', type: 'slice', to: [0, -8.2]},
        cue: {text: 'Volley deep', at: 0.85},
      },
      {
        shot: {by: 'C', type: 'lob', to: [-2, 5.8], isFeed: true},
        moves: {A: {to: [-2.8, 6.2], via: [-3.8, 4]}},
        cue: {text: 'Side-on going back', at: 0.55, on: 'A'},
      },
      {shot: {by: 'A', type: 'slice', to: [4, -8.2]}, moves: {A: [0.6, 3.6]}},
    ],
  },
  {
    ...PICKLEBALL,
    id: 'pickleball-drop-ladder',
    title: 'Drop ladder',
    description: 'Closer with each drop',
    situation: 'Move up after a good drop',
    players: {A: [0, 7], C: [0, -2.8]},
    equipment: {
      basket: [[0.8, -3.1]],
      target: [
        [2, -1.2],
        [-2, -1.2],
      ],
    },
    steps: [
      {
        shot: {
          by: 'C',
          type: 'flat',
          to: [2, 6.2],
          bounceDepth: 5,
          durationMs: 1100,
        },
        moves: {A: [1.4, 6.5]},
      },
      {
        shot: {by: 'A', type: 'slice', to: [2, -1.2], durationMs: 1400},
        moves: {A: [0, 5.4]},
        cue: {text: 'Peak on your side', at: 0.4},
      },
      {
        shot: {
          by: 'C',
          type: 'flat',
          to: [-1.9, 4.6],
          bounceDepth: 3.6,
          isFeed: true,
          durationMs: 1000,
        },
        moves: {A: [-1.3, 4.9]},
      },
      {
        shot: {
          by: 'A',
          type: 'slice',
          to: [-2, -1.2],
          bendsLeft: true,
          durationMs: 1200,
        },
        moves: {A: [-0.8, 3.4]},
        cue: {text: 'Stop before they hit', at: 0.55, on: 'A'},
      },
      {
        shot: {
          by: 'C',
          type: 'flat',
          to: [1.2, 2.9],
          bounceDepth: 2,
          isFeed: true,
          durationMs: 900,
        },
        moves: {A: [0.6, 3.2]},
      },
      {
        shot: {
          by: 'A',
          type: 'slice',
          to: [2, -1.2],
          bendsLeft: true,
          durationMs: 1000,
        },
      },
    ],
  },
  {
    ...PICKLEBALL,
    id: 'pickleball-dink-figure-eight',
    title: 'Dink figure eight',
    description: 'One line, one across',
    situation: 'Live ball at the line',
    players: {A: [1.6, 2.5], B: [0, -2.5]},
    steps: [
      {
        shot: {
          by: 'A',
          type: 'slice',
          to: [-2.3, -2],
          bounceDepth: 1.3,
          durationMs: 1300,
        },
        moves: {A: [0, 2.5], B: [-1.7, -2.4]},
        cue: {text: 'A: always across', at: 0.1},
      },
      {
        shot: {
          by: 'B',
          type: 'slice',
          to: [-2.3, 2],
          bounceDepth: 1.3,
          durationMs: 1300,
        },
        moves: {A: [-1.7, 2.4], B: [0, -2.5]},
        cue: {text: 'B: always straight', at: 0.1},
      },
      {
        shot: {
          by: 'A',
          type: 'slice',
          to: [2.3, -2],
          bounceDepth: 1.3,
          via: [-0.6, -0.6],
          durationMs: 1300,
        },
        moves: {A: [0, 2.5], B: [1.7, -2.4]},
      },
      {
        shot: {
          by: 'B',
          type: 'slice',
          to: [2.4, 1.3],
          bendsLeft: true,
          durationMs: 1300,
        },
        moves: {A: [1.6, 2.5]},
      },
    ],
  },
];
