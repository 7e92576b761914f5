// Ids become parts of paths and key names, so both ends hold them to this alphabet.
export const ID_PATTERN = /^[A-Za-z0-9_-]{8,64}$/;

export const isId = (value) => typeof value === 'string' && ID_PATTERN.test(value);
