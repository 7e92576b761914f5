export const eventProblems = {};
