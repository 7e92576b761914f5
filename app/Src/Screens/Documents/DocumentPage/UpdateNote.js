import { Banner, Touchable } from '../../../Components';

/** Short, and a button itself, because above a PDF it never scrolls away. */
export default function UpdateNote({ download: { percent, failure, start } }) {
  if (percent !== undefined) {
    return (
      <Banner
        quiet
        tone="warning"
        icon="cloud-download-outline"
        message={`Getting a newer version, ${percent}%`}
      />
    );
  }
  const message = failure
    ? 'Could not get the latest version. Tap to try again.'
    : 'This is not the latest version. Tap to update.';
  return (
    <Touchable onPress={start}>
      <Banner quiet tone="warning" icon="refresh" message={message} />
    </Touchable>
  );
}
