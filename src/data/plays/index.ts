export * from './playsSlice';
export type {PlaySummary} from './playSummary';
export * from './selectors';
export * from './thunks';
