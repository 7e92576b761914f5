import { useEffect } from 'react';
import { LOCKOUT } from '#protocol/sign-in';
import { SECOND } from '#protocol/time';
import { announce, Card, ProgressBar, Text } from '../../../../Components';
import { countdown, waitInWords } from '../../../../Helpers/times';

const TITLE = 'Too many wrong tries';
const REASON = `To keep your account safe, sign-in is locked for ${waitInWords(LOCKOUT)}.`;

export default function Lockout({ secondsLeft }) {
  const left = secondsLeft * SECOND;

  useEffect(() => {
    announce(`${TITLE}. ${REASON}`);
  }, []);

  return (
    <Card tone="error">
      <Text variant="lead" tone="error" align="center" heading>
        {TITLE}
      </Text>
      <Text variant="display" tone="error" align="center" role="timer">
        {countdown(left)}
      </Text>
      <ProgressBar tone="error" value={Math.min(1, left / LOCKOUT)} label="Time left to wait" />
      <Text align="center">{REASON}</Text>
    </Card>
  );
}
