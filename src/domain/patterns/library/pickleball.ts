import type {Pattern, PatternStep} from '../types';

const COURT = {sport: 'pickleball', format: 'doubles', isDrill: false} as const;

const EVEN_SERVE: Pattern['players'] = {
  A1: [1.4, 7.3],
  A2: [-1.5, 7.1],
  B1: [-1.6, -7.3],
  B2: [1.4, -2.5],
};
const KITCHEN_LINE: Pattern['players'] = {
  A1: [1.6, 2.5],
  A2: [-1.6, 2.5],
  B1: [-1.6, -2.5],
  B2: [1.6, -2.5],
};

const DEEP_SERVE: PatternStep = {
  shot: {by: 'A1', type: 'flat', to: [-2.3, -7], bounceDepth: 5.5},
};

export const PICKLEBALL_PATTERNS: Pattern[] = [
  {
    ...COURT,
    id: 'third-shot-drop',
    title: 'Third-shot drop',
    description: 'Drop it in, earn the line',
    situation: 'Serving from the right',
    players: EVEN_SERVE,
    steps: [
      DEEP_SERVE,
      {
        shot: {
          by: 'B1',
          type: 'slice',
          to: [0, 6.7],
          bounceDepth: 5.3,
          durationMs: 1400,
        },
        moves: {B1: [-1.4, -2.5], A1: [0.6, 7.1]},
        cue: {text: 'Let it bounce', at: 0.82},
      },
      {
        shot: {
          by: 'A1',
          type: 'slice',
          to: [-0.7, -2],
          bounceDepth: 1.3,
          via: [0.2, 3.4],
          durationMs: 1500,
        },
        moves: {A1: [2, 3.8], A2: [-2.4, 3.8]},
        cue: {text: 'Follow the drop in', at: 0.5, on: 'A1'},
      },
      {
        shot: {
          by: 'B1',
          type: 'slice',
          to: [2.2, 1.3],
          bendsLeft: true,
          durationMs: 1100,
        },
        moves: {A1: [1.7, 2.5], A2: [-2.5, 2.5]},
      },
    ],
  },
  {
    ...COURT,
    id: 'drive-then-drop',
    title: 'Drive, then drop',
    description: 'Set up an easier fifth',
    situation: 'Serving from the right',
    players: EVEN_SERVE,
    steps: [
      DEEP_SERVE,
      {
        shot: {
          by: 'B1',
          type: 'slice',
          to: [2.4, 5.9],
          bounceDepth: 4.5,
          durationMs: 1300,
        },
        moves: {B1: [-1.4, -3], A1: [1.8, 6.2]},
      },
      {
        shot: {by: 'A1', type: 'topspin', to: [-0.8, -2.6]},
        moves: {A2: [-1.5, 5.6]},
        cue: {text: 'Drive at 70%', at: 0.3},
      },
      {
        shot: {by: 'B1', type: 'flat', to: [-0.2, 4.6], bounceDepth: 3.4},
        moves: {A1: [0.4, 4.9]},
      },
      {
        shot: {
          by: 'A1',
          type: 'slice',
          to: [1, -1.3],
          bendsLeft: true,
          durationMs: 1300,
        },
        moves: {A1: [2, 2.5], A2: [-1.4, 2.5]},
        cue: {text: 'Now drop and move in', at: 0.85},
      },
    ],
  },
  {
    ...COURT,
    id: 'shake-and-bake',
    title: 'Shake and bake',
    description: 'One drives, one crashes',
    situation: 'Serving from the right',
    players: EVEN_SERVE,
    steps: [
      DEEP_SERVE,
      {
        shot: {
          by: 'B1',
          type: 'flat',
          to: [2.4, 5.6],
          bounceDepth: 4.2,
          via: [-0.8, -1.6],
          durationMs: 1100,
        },
        moves: {B1: [-1.8, -4.2], A1: [1.8, 5.9], A2: [-1.5, 6]},
      },
      {
        shot: {by: 'A1', type: 'topspin', to: [-1, -2.9]},
        moves: {B1: [-1.6, -3.2], A2: [-1.5, 3.4]},
        cue: {text: 'Crash in', at: 0.5, on: 'A2'},
      },
      {
        shot: {by: 'B1', type: 'flat', to: [-0.5, 2.2], durationMs: 900},
        moves: {A2: [-1.1, 2.5], A1: [2.4, 3.6]},
      },
      {
        shot: {by: 'A2', type: 'flat', to: [0.4, -4.8]},
        cue: {text: 'Put it away', at: 0.9},
      },
    ],
  },
  {
    ...COURT,
    id: 'dinks-then-speed-up',
    title: 'Dink, then speed up',
    description: 'Wait for the high one',
    situation: 'All four at the line',
    players: KITCHEN_LINE,
    steps: [
      {
        shot: {
          by: 'A2',
          type: 'slice',
          to: [3, -2],
          bounceDepth: 1.4,
          durationMs: 1100,
        },
        moves: {B2: [2.4, -2.4]},
        cue: {text: 'Stay patient', at: 0.7},
      },
      {
        shot: {
          by: 'B2',
          type: 'slice',
          to: [-3, 2],
          bounceDepth: 1.3,
          durationMs: 1100,
        },
        moves: {A2: [-2.4, 2.4], A1: [0.8, 2.5]},
      },
      {
        shot: {
          by: 'A2',
          type: 'topspin',
          to: [-2.2, -2.2],
          bendsLeft: true,
          durationMs: 500,
        },
        cue: {text: 'Attack the hip', at: 0.8},
      },
      {
        shot: {
          by: 'B1',
          type: 'flat',
          to: [-0.2, 2.2],
          bendsLeft: true,
          durationMs: 800,
        },
        moves: {A2: [-0.8, 2.5]},
      },
      {
        shot: {by: 'A2', type: 'flat', to: [0.4, -4.8], durationMs: 600},
        moves: {B2: [1.4, -3.4]},
      },
    ],
  },
  {
    ...COURT,
    id: 'erne',
    title: 'Erne',
    description: 'Volley from out wide',
    situation: 'All four at the line',
    players: KITCHEN_LINE,
    steps: [
      {
        shot: {
          by: 'A2',
          type: 'slice',
          to: [-2.9, -2.1],
          bounceDepth: 1.5,
          durationMs: 1100,
        },
        moves: {B1: [-2.4, -2.5], B2: [0.7, -2.5], A2: [-2.6, 2.6]},
        cue: {text: 'Pin them on the line', at: 0.75},
      },
      {
        shot: {by: 'B1', type: 'slice', to: [-2.9, 0.8], durationMs: 900},
        moves: {A2: {to: [-3.6, 1.1], via: [-3.4, 2.2]}, A1: [0.2, 2.5]},
        cue: {text: 'Feet outside the kitchen', at: 0.55, on: 'A2'},
      },
      {shot: {by: 'A2', type: 'flat', to: [0.2, -4.4], durationMs: 600}},
    ],
  },
  {
    ...COURT,
    id: 'around-the-post',
    title: 'Around the post',
    description: 'Wait, then go outside',
    situation: 'Pulled wide by a dink',
    players: {
      A1: [1.6, 2.5],
      A2: [-1.6, 2.5],
      B1: [-1.9, -2.5],
      B2: [1.4, -2.5],
    },
    steps: [
      {
        shot: {
          by: 'B1',
          type: 'topspin',
          to: [4.3, 2.1],
          bounceDepth: 1,
          bendsLeft: true,
          durationMs: 1400,
        },
        moves: {A1: [3.7, 2.5], A2: [0.2, 2.5], B1: [-0.8, -2.5]},
        cue: {text: 'Let it run wide', at: 0.85},
      },
      {
        shot: {by: 'A1', type: 'flat', to: [2.6, -5.8], via: [3.65, -1.8]},
        moves: {A1: [2.4, 3.4]},
        cue: {text: 'Low, outside the post', at: 0.7},
      },
    ],
  },
  {
    ...COURT,
    id: 'stacking-on-serve',
    title: 'Stacking on serve',
    description: 'Forehand in the middle',
    situation: 'Serving from the right',
    players: {
      A1: [0.9, 7.3],
      A2: [2.7, 7.5],
      B1: [-1.6, -7.3],
      B2: [1.4, -2.5],
    },
    steps: [
      {
        shot: {by: 'A1', type: 'flat', to: [-2.3, -7], bounceDepth: 5.5},
        moves: {A1: [-1.5, 7.5], A2: [1.9, 6.9]},
        cue: {text: 'Serve, then slide left', at: 0.5, on: 'A1'},
      },
      {
        shot: {
          by: 'B1',
          type: 'slice',
          to: [-0.1, 6.6],
          bounceDepth: 5.2,
          durationMs: 1400,
        },
        moves: {A1: [-0.7, 6.9], B1: [-1.4, -2.7]},
      },
      {
        shot: {by: 'A1', type: 'slice', to: [1.4, -1.4], durationMs: 1500},
        moves: {A1: [-2.2, 3.2], A2: [2.2, 3.2]},
        cue: {text: 'Forehand drop', at: 0.9},
      },
    ],
  },
];
