import type {Pattern} from '../types';

const COURT = {sport: 'tennis', format: 'singles', isDrill: true} as const;

export const TENNIS_BALL_DRILLS: Pattern[] = [
  {
    ...COURT,
    id: 'spanish-cross',
    title: 'Spanish cross',
    description: 'Defend, then attack',
    situation: 'Four balls, then rest',
    players: {A: [0, 13.2], C: [0, -5.6]},
    equipment: {
      basket: [[1.3, -6]],
      target: [
        [2.8, -10],
        [-2.8, -10],
      ],
      cone: [
        [-4.4, 13.4],
        [4.4, 13.4],
        [-4.2, 7.8],
        [4.2, 7.8],
      ],
    },
    steps: [
      {
        shot: {
          by: 'C',
          type: 'flat',
          to: [-3.2, 13],
          bounceDepth: 10.4,
          durationMs: 1200,
        },
      },
      {
        shot: {by: 'A', type: 'topspin', to: [2.8, -10], bendsLeft: true},
        moves: {A: [0, 11.2]},
        cue: {text: 'Deep ball: crosscourt', at: 0.93},
      },
      {
        shot: {
          by: 'C',
          type: 'flat',
          to: [3, 7.8],
          bounceDepth: 5.4,
          isFeed: true,
          durationMs: 1200,
        },
      },
      {
        shot: {by: 'A', type: 'flat', to: [2.8, -10]},
        moves: {A: [1.4, 10.4]},
        cue: {text: 'Short ball: down the line', at: 0.6},
      },
      {
        shot: {
          by: 'C',
          type: 'flat',
          to: [3.2, 13],
          bounceDepth: 10.4,
          isFeed: true,
          durationMs: 1200,
        },
      },
      {
        shot: {by: 'A', type: 'topspin', to: [-2.8, -10]},
        moves: {A: [0, 11.2]},
      },
      {
        shot: {
          by: 'C',
          type: 'flat',
          to: [-3, 7.8],
          bounceDepth: 5.4,
          isFeed: true,
          durationMs: 1200,
        },
      },
      {shot: {by: 'A', type: 'flat', to: [-2.8, -10]}},
    ],
  },
  {
    ...COURT,
    id: 'first-and-second-volley',
    title: 'Two volleys',
    description: 'Deep, then the angle',
    situation: 'Two balls, then rotate',
    players: {A: [1, 9.6], C: [-0.6, -10]},
    equipment: {
      basket: [[0.7, -10.4]],
      target: [
        [3, -10],
        [-3.2, -4],
      ],
    },
    steps: [
      {
        shot: {by: 'C', type: 'flat', to: [2.6, 5.8], durationMs: 1100},
        cue: {text: 'Split step', at: 0.6, on: 'A'},
      },
      {
        shot: {by: 'A', type: 'slice', to: [3, -10]},
        moves: {A: [1, 4]},
        cue: {text: 'Deep, then close', at: 0.8},
      },
      {shot: {by: 'C', type: 'flat', to: [-0.4, 2.2], isFeed: true}},
      {
        shot: {by: 'A', type: 'slice', to: [-3.2, -4], bendsLeft: true},
        cue: {text: 'Short angle', at: 0.85},
      },
    ],
  },
  {
    ...COURT,
    id: 'crosscourt-three-depths',
    title: 'Three depths',
    description: 'Crosscourt forehands',
    situation: 'Recover after each ball',
    players: {A: [0, 12.6], C: [2.6, -8.4]},
    equipment: {
      basket: [[3.9, -8.8]],
      target: [
        [-3, -10.2],
        [-3.2, -6],
        [-3.3, -2.6],
      ],
    },
    steps: [
      {
        shot: {
          by: 'C',
          type: 'flat',
          to: [3.4, 12],
          bounceDepth: 9.4,
          bendsLeft: true,
        },
      },
      {
        shot: {by: 'A', type: 'topspin', to: [-3, -10.2], via: [0.6, -0.4]},
        moves: {A: [0, 11]},
        cue: {text: 'Height for depth', at: 0.9},
      },
      {
        shot: {
          by: 'C',
          type: 'flat',
          to: [2.6, 7],
          bounceDepth: 5,
          isFeed: true,
          durationMs: 1100,
        },
      },
      {
        shot: {by: 'A', type: 'topspin', to: [-3.2, -6], via: [0.2, 1.4]},
        moves: {A: [0, 7.4]},
      },
      {
        shot: {
          by: 'C',
          type: 'flat',
          to: [1.8, 3.2],
          bounceDepth: 2,
          isFeed: true,
          durationMs: 1200,
        },
      },
      {
        shot: {by: 'A', type: 'slice', to: [-3.3, -2.6], bendsLeft: true},
        cue: {text: 'Soft hands', at: 0.8},
      },
    ],
  },
  {
    ...COURT,
    id: 'serve-and-drive-volley',
    title: 'Serve, drive volley',
    description: 'Take the floater early',
    situation: 'Serving to the deuce side',
    players: {A: [0.7, 12.7], C: [-3.6, -11.4]},
    equipment: {
      basket: [[-2.3, -11.9]],
      target: [
        [-0.5, -5.7],
        [3, -10],
      ],
    },
    steps: [
      {
        shot: {by: 'A', type: 'flat', to: [-0.5, -5.7], bounceDepth: 5.7},
        cue: {text: 'Hit the T', at: 0.62},
      },
      {
        shot: {by: 'C', type: 'lob', to: [-2.6, 7.6], isFeed: true},
        cue: {text: 'Don’t let it bounce', at: 0.9},
      },
      {shot: {by: 'A', type: 'topspin', to: [3, -10]}, moves: {A: [2.4, 4.6]}},
    ],
  },
  {
    ...COURT,
    id: 'approach-volley-overhead',
    title: 'Three-ball attack',
    description: 'Drive, volley, smash',
    situation: 'Three balls, then rotate',
    players: {A: [0, 12.6], C: [-0.4, -11.2]},
    equipment: {
      basket: [[0.9, -11.6]],
      target: [
        [3, -10],
        [-3.2, -5],
        [3, -6.4],
      ],
    },
    steps: [
      {
        shot: {
          by: 'C',
          type: 'flat',
          to: [3, 7.5],
          bounceDepth: 5,
          durationMs: 1300,
        },
      },
      {
        shot: {by: 'A', type: 'topspin', to: [3, -10]},
        moves: {A: [1.2, 4.2]},
        cue: {text: 'Follow it in', at: 0.62},
      },
      {shot: {by: 'C', type: 'flat', to: [-0.8, 2.6], isFeed: true}},
      {shot: {by: 'A', type: 'slice', to: [-3.2, -5], bendsLeft: true}},
      {
        shot: {by: 'C', type: 'lob', to: [-2.2, 6.4], isFeed: true},
        moves: {A: [-3.2, 6.9]},
        cue: {text: 'Turn and get back', at: 0.95},
      },
      {shot: {by: 'A', type: 'flat', to: [3, -6.4]}},
    ],
  },
  {
    ...COURT,
    id: 'figure-eight-rally',
    title: 'Butterfly',
    description: 'One cross, one line',
    situation: 'Live ball, no basket',
    players: {A: [2.4, 12.9], B: [0, -12.7]},
    steps: [
      {
        shot: {
          by: 'A',
          type: 'topspin',
          to: [-3.4, -12.2],
          bounceDepth: 9.5,
          durationMs: 1200,
        },
        moves: {A: [0, 13.2]},
        cue: {text: 'A: always crosscourt', at: 0.2},
      },
      {
        shot: {
          by: 'B',
          type: 'topspin',
          to: [-3.1, 12.2],
          bounceDepth: 9.5,
          durationMs: 1200,
        },
        moves: {B: [0, -12.7]},
        cue: {text: 'B: always down the line', at: 0.4},
      },
      {
        shot: {
          by: 'A',
          type: 'topspin',
          to: [3.4, -12.2],
          bounceDepth: 9.5,
          bendsLeft: true,
          durationMs: 1200,
        },
        moves: {A: [0, 11.2]},
      },
      {
        shot: {
          by: 'B',
          type: 'topspin',
          to: [3.2, 9.5],
          bendsLeft: true,
          durationMs: 1200,
        },
        moves: {A: [2.2, 10.6], B: [0.4, -11]},
      },
    ],
  },
];
