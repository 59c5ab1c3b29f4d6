export const redaction = {};
