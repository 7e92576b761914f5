import { notify } from '../../Components';
import { copyText } from '../../Device/clipboard';
import { openLink } from '../../Device/links';

async function copy(text, confirmation) {
  await copyText(text);
  notify({ title: confirmation });
}

/** The ways to hand something to another app on this phone. */
export function useOtherApps() {
  return { open: openLink, copy };
}
