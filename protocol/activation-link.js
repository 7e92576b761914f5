const LINK = /\bcabletow:\/+activate\/([\w-]+)/i;

export const activationLink = (lodgeNumber) => `cabletow://activate/${lodgeNumber}`;

/** The lodge number of an activation link anywhere in `text`, or null. */
export const numberInLink = (text) => LINK.exec(text)?.[1] ?? null;
