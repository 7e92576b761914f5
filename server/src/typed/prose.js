import { oneLine, readFields, Unreadable } from './fields.js';

const paragraphs = (typed) => typed.trim().replaceAll('\r\n', '\n');

const required = (read, message) => (typed) => read(typed) || new Unreadable(message);

const READERS = {
  title: required(oneLine, 'A title is required.'),
  subject: required(oneLine, 'A subject is required.'),
  body: required(paragraphs, 'Some text is required.'),
  reply: required(paragraphs, 'A reply is required.'),
};

/** Evens out the spaces and line ends in what someone wrote, and refuses it if it is blank. */
export const withTidyText = (input) => ({ ...input, ...readFields(input, READERS) });
