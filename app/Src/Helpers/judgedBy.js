import { string } from 'yup';

/** A form's text field under one of the protocol's rules, which gives its fault or null. */
export const judgedBy = (faultOf) =>
  string().test((text = '', { createError }) => {
    const fault = faultOf(text);
    // A function, or yup would read "${...}" in a guest's name as its own template.
    return !fault || createError({ message: () => fault });
  });
