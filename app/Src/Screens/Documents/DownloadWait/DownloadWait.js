import { useEffect } from 'react';
import { Message, ProgressBar, announce } from '../../../Components';

export default function DownloadWait({ download: { percent = 0, failure, start } }) {
  useEffect(() => {
    if (failure) announce(`Not downloaded. ${failure}`);
  }, [failure]);

  if (failure) {
    return (
      <Message
        icon="cloud-offline-outline"
        tone="warning"
        title="Not downloaded"
        message={failure}
        action={{ title: 'Try again', onPress: start }}
      />
    );
  }
  return (
    <Message
      icon="cloud-download-outline"
      title={`Downloading ${percent}%`}
      message="Once it is here, it opens without a signal."
    >
      <ProgressBar value={percent / 100} label="Downloading" />
    </Message>
  );
}
