export const bag = {};
