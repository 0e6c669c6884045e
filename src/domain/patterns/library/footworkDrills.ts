import type {Pattern} from '../types';

const COURT = {sport: 'tennis', format: 'singles', isDrill: true} as const;

export const FOOTWORK_DRILLS: Pattern[] = [
  {
    ...COURT,
    id: 'spider-run',
    title: 'Spider run',
    description: 'Five cones and back',
    situation: 'No ball, against the clock',
    players: {A: [0, 11.9]},
    equipment: {
      cone: [
        [4.6, 11.9],
        [4.1, 6.6],
        [0, 5.8],
        [-4.1, 6.6],
        [-4.6, 11.9],
      ],
    },
    steps: [
      {moves: {A: {to: [3.4, 11.9], via: [1.7, 12.5]}}},
      {moves: {A: {to: [0, 11.9], via: [1.7, 11.3]}}},
      {
        moves: {A: {to: [3.1, 7.9], via: [1.9, 10]}},
        cue: {text: 'Stay low at the cone', at: 0.65, on: 'A'},
      },
      {moves: {A: {to: [0, 11.9], via: [1.3, 9.5]}}},
      {moves: {A: {to: [0, 7.2], via: [0.4, 9.5]}}},
      {moves: {A: {to: [0, 11.9], via: [-0.4, 9.5]}}},
      {moves: {A: {to: [-3.1, 7.9], via: [-1.3, 9.5]}}},
      {
        moves: {A: {to: [0, 11.9], via: [-1.9, 10]}},
        cue: {text: 'Push off the outside leg', at: 0.3, on: 'A'},
      },
      {moves: {A: {to: [-3.4, 11.9], via: [-1.7, 11.3]}}},
      {moves: {A: {to: [0, 11.9], via: [-1.7, 12.5]}}},
    ],
  },
  {
    ...COURT,
    id: 'cone-slalom',
    title: 'Slalom to the net',
    description: 'Weave, then split step',
    situation: 'No ball, three rounds',
    players: {A: [0, 13.4]},
    equipment: {
      cone: [
        [0, 11.3],
        [0, 8],
        [0, 4.8],
      ],
    },
    steps: [
      {
        moves: {A: {to: [0, 9.6], via: [2.2, 11.4]}},
        cue: {text: 'Small, quick steps', at: 0.7, on: 'A'},
      },
      {moves: {A: {to: [0, 6.4], via: [-2.2, 8]}}},
      {moves: {A: {to: [0, 3], via: [2.2, 4.8]}}},
      {
        moves: {A: [-3.4, 2]},
        cue: {text: 'Split, shadow a volley', at: 0.65, on: 'A'},
      },
    ],
  },
];
