export * from './bagSlice';
export * from './frameThunks';
export * from './ledgerThunks';
