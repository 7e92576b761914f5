export const INSTALL_HEADER = 'cabletow-install';
export const LICENCE_HEADER = 'cabletow-licence';

/** The server's clock in epoch milliseconds. A reply without it came from something else. */
export const TIME_HEADER = 'cabletow-time';
