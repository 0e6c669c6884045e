import type {Outcome} from 'domain/bag/ledger';
import {darkColors, lightColors} from './colors';
import type {Theme} from './ThemeContext';

type ThemeName = Theme['name'];

/** Fills for lifespan bars and chart markers. Text or a shape always gives the outcome too. */
export const OUTCOME_COLORS: Record<ThemeName, Record<Outcome, string>> = {
  light: {
    open: lightColors.text,
    dialed: '#A3C41F',
    board: '#F2914F',
    dead: '#8E9B94',
    broken: '#D9483B',
    unrated: '#CBD4C8',
  },
  dark: {
    open: darkColors.text,
    dialed: '#C9E84B',
    board: '#FFA36B',
    dead: '#8E9B94',
    broken: darkColors.danger,
    unrated: '#4A554E',
  },
};

/** Assigned to frames by their index in the bag. */
export const FRAME_COLORS: Record<ThemeName, string[]> = {
  light: ['#1C5A44', '#28599B', '#DD6538', '#7A4BA8', '#1C7E8C', '#B8325F'],
  dark: ['#4FBF92', '#6FA3EC', '#FF9466', '#B98DE6', '#52C3D3', '#F27BA2'],
};
