export const webBoard = {};
