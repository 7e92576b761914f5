export const contentProblems = {};
