export const reads = {};
