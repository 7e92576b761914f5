const DEGREE_NAMES = ['Entered Apprentice', 'Fellow Craft', 'Master Mason'];

export const degreeName = (degree) => DEGREE_NAMES[degree - 1] ?? `Degree ${degree}`;
