import type {Pattern} from '../types';

const COURT = {sport: 'padel', format: 'doubles', isDrill: false} as const;

const TEAM_A_AT_NET: Pattern['players'] = {
  A1: [2.4, 3],
  A2: [-2.4, 3],
  B1: [-2.8, -8.3],
  B2: [2.4, -8],
};
const TEAM_B_AT_NET: Pattern['players'] = {
  A1: [3, 8.3],
  A2: [-3, 8.3],
  B1: [-2.4, -3],
  B2: [2.4, -3],
};

export const PADEL_PATTERNS: Pattern[] = [
  {
    ...COURT,
    id: 'padel-serve-to-glass',
    title: 'Serve to the glass',
    description: 'Serve wide and close in',
    situation: 'Serve from the right',
    players: {A1: [1.4, 7.7], A2: [-2.5, 3], B1: [-2.4, -8], B2: [2.5, -8.2]},
    steps: [
      {
        shot: {
          by: 'A1',
          type: 'slice',
          to: [-5, -7],
          bounceDepth: 5.4,
          rebound: [-4.1, -8.6],
          durationMs: 1400,
        },
        moves: {A1: [2.8, 5], B1: [-3.3, -9]},
        cue: {text: 'Die on the side glass', at: 0.8},
      },
      {
        shot: {by: 'B1', type: 'flat', to: [-0.2, 3]},
        moves: {A1: [0.6, 3.4], B2: [1.2, -8], A2: [-3.4, 2.2]},
      },
      {
        shot: {by: 'A1', type: 'slice', to: [-3.4, -9.5], via: [-0.6, -4]},
        moves: {A1: [2.2, 2.2]},
        cue: {text: 'Back to the corner', at: 0.33},
      },
    ],
  },
  {
    ...COURT,
    id: 'padel-australian-serve',
    title: 'Australian serve',
    description: 'Stay on your best side',
    situation: 'Serve from the left',
    players: {A1: [-1, 7.7], A2: [-2.6, 3], B1: [-2.5, -8.2], B2: [2.4, -8]},
    steps: [
      {
        shot: {
          by: 'A1',
          type: 'slice',
          to: [5, -7],
          bounceDepth: 5.4,
          rebound: [4.2, -8.6],
          bendsLeft: true,
          durationMs: 1600,
        },
        moves: {A1: [1.6, 5], B2: [3.4, -9]},
        cue: {text: 'Slow serve, long run', at: 0.5, on: 'A1'},
      },
      {
        shot: {by: 'B2', type: 'flat', to: [3.6, 3.5]},
        moves: {A1: [2.8, 3.9], A2: [-1.4, 2.8], B1: [-1.2, -8]},
      },
      {
        shot: {by: 'A1', type: 'slice', to: [0, -8.4], bendsLeft: true},
        moves: {A1: [1.8, 2.6]},
        cue: {text: 'Deep between them', at: 0.85},
      },
    ],
  },
  {
    ...COURT,
    id: 'padel-lob-take-net',
    title: 'Lob and take the net',
    description: 'Go over, then move up',
    situation: 'Defending at the back',
    players: TEAM_B_AT_NET,
    steps: [
      {
        shot: {
          by: 'A1',
          type: 'lob',
          to: [-3.9, -10],
          bounceDepth: 8.3,
          rebound: [-4.2, -8.4],
          durationMs: 2200,
        },
        moves: {
          A1: [3.4, 4.2],
          A2: [-2.6, 3.4],
          B1: [-3.4, -8.8],
          B2: [2.2, -8],
        },
        cue: {text: 'Move up together', at: 0.55, on: 'A2'},
      },
      {
        shot: {by: 'B1', type: 'flat', to: [1, 2.8], via: [-1.2, -1.4]},
        moves: {A1: [1.8, 3.2]},
      },
      {
        shot: {by: 'A1', type: 'slice', to: [0.2, -8.3]},
        moves: {B1: [-1.6, -8.4]},
        cue: {text: 'Down the middle', at: 0.85},
      },
    ],
  },
  {
    ...COURT,
    id: 'padel-bandeja',
    title: 'Bandeja',
    description: 'Slice it, keep the net',
    situation: 'Lobbed at the net',
    players: TEAM_A_AT_NET,
    steps: [
      {
        shot: {by: 'B2', type: 'lob', to: [-2.2, 5.6]},
        moves: {A2: [-3, 6], A1: [2, 4.4]},
      },
      {
        shot: {
          by: 'A2',
          type: 'slice',
          to: [4.4, -10],
          bounceDepth: 8,
          rebound: [4.3, -8.4],
          durationMs: 1500,
        },
        moves: {A2: [-3.4, 3.6], B2: [3.5, -8.8], B1: [-1.6, -8.4]},
        cue: {text: 'Straight back to the net', at: 0.5, on: 'A2'},
      },
      {shot: {by: 'B2', type: 'flat', to: [-0.4, 2]}, moves: {A2: [-1.2, 2.4]}},
      {
        shot: {by: 'A2', type: 'slice', to: [0, -8.3], bendsLeft: true},
        moves: {A1: [1.2, 2.4]},
        cue: {text: 'Control, not power', at: 0.8},
      },
    ],
  },
  {
    ...COURT,
    id: 'padel-vibora',
    title: 'Víbora',
    description: 'Sidespin off the glass',
    situation: 'A lob that falls short',
    players: TEAM_A_AT_NET,
    steps: [
      {
        shot: {by: 'B2', type: 'lob', to: [-2.2, 4.6]},
        moves: {A2: [-3, 5], A1: [2.8, 4.2]},
      },
      {
        shot: {
          by: 'A2',
          type: 'slice',
          to: [5, -7.6],
          bounceDepth: 6.2,
          rebound: [4.2, -9],
          durationMs: 1000,
        },
        moves: {A2: [-3, 2], B2: [3.4, -9.3], B1: [-1.8, -8.4]},
        cue: {text: 'Cut round the ball', at: 0.08},
      },
      {shot: {by: 'B2', type: 'flat', to: [0.6, 2]}, moves: {A1: [1.4, 2.3]}},
      {
        shot: {by: 'A1', type: 'flat', to: [-4.3, -3.4]},
        moves: {B1: [-2.6, -6]},
        cue: {text: 'Angle to the fence', at: 0.8},
      },
    ],
  },
  {
    ...COURT,
    id: 'padel-chiquita',
    title: 'Chiquita',
    description: 'Soft and low, then in',
    situation: 'Defending at the back',
    players: TEAM_B_AT_NET,
    steps: [
      {
        shot: {
          by: 'B1',
          type: 'slice',
          to: [4, 10],
          bounceDepth: 7.8,
          rebound: [4.6, 7.8],
          durationMs: 1300,
        },
        moves: {A1: [4, 7.4]},
        cue: {text: 'Let it come off the glass', at: 0.8},
      },
      {
        shot: {
          by: 'A1',
          type: 'flat',
          to: [-1.2, -3.2],
          bounceDepth: 2.4,
          durationMs: 1400,
        },
        moves: {A1: [2.4, 4.6], A2: [-2.6, 4.6], B1: [-1.7, -3.9]},
        cue: {text: 'Slow, at the feet', at: 0.85},
      },
      {
        shot: {by: 'B1', type: 'slice', to: [0.6, 3.2]},
        moves: {A1: [1.4, 3.5], A2: [-2.2, 3.4]},
      },
      {
        shot: {by: 'A1', type: 'flat', to: [0.6, -7.6]},
        moves: {B2: [1.8, -4.6]},
      },
    ],
  },
  {
    ...COURT,
    id: 'padel-bajada',
    title: 'Bajada',
    description: 'Attack the rebound',
    situation: 'Lobbed at the net',
    players: TEAM_A_AT_NET,
    steps: [
      {
        shot: {
          by: 'B2',
          type: 'lob',
          to: [-2.2, 10],
          bounceDepth: 7.6,
          rebound: [-2.7, 8.2],
          durationMs: 2200,
        },
        moves: {
          A2: [-3.5, 8.6],
          A1: [2.4, 7.6],
          B1: [-2.4, -3.6],
          B2: [2.4, -3.6],
        },
        cue: {text: 'Get behind the rebound', at: 0.7, on: 'A2'},
      },
      {
        shot: {by: 'A2', type: 'slice', to: [0.1, -4.8], bendsLeft: true},
        moves: {A2: [-4, 5.6], A1: [1.2, 5.4]},
        cue: {text: 'Hit down the middle', at: 0.85},
      },
    ],
  },
  {
    ...COURT,
    id: 'padel-por-tres',
    title: 'Smash por tres',
    description: 'Kick it out of the cage',
    situation: 'A lob that falls short',
    players: TEAM_A_AT_NET,
    steps: [
      {
        shot: {by: 'B2', type: 'lob', to: [-2.4, 4]},
        moves: {A2: [-3.2, 4.4]},
        cue: {text: 'Get under the ball', at: 0.92},
      },
      {
        shot: {
          by: 'A2',
          type: 'topspin',
          to: [1.2, -10],
          bounceDepth: 3.8,
          rebound: [5.7, -8.2],
          via: [-1.4, -3.2],
          durationMs: 1500,
        },
        moves: {
          B2: [3.8, -5.4],
          B1: [-2.4, -6.2],
          A2: [-3.6, 2.4],
          A1: [1.4, 1.8],
        },
        cue: {text: 'Out over the side', at: 0.92},
      },
    ],
  },
];
