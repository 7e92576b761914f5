import { notify } from '../Components';

/** For work that has no form to show its failure in. Resolves with whether it succeeded. */
export const tellIfFails = (work, title = 'Not saved') =>
  work.then(
    () => true,
    ({ message }) => {
      notify({ tone: 'error', title, message });
      return false;
    },
  );
