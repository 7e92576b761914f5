import { randomBytes } from 'node:crypto';

// Hex, because an id that began with a dash would read as an option on the command line.
export const newId = () => randomBytes(10).toString('hex');

export const newToken = () => randomBytes(32).toString('base64url');
