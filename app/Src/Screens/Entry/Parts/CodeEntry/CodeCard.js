import { useEffect, useRef } from 'react';
import { Card, CodeField, Spinner, Text } from '../../../../Components';
import AttemptsLeft from '../AttemptsLeft/AttemptsLeft';
import Setback from '../Setback/Setback';

export default function CodeCard({ title, prompt, check, attemptsLeft, autoFocus }) {
  const boxes = useRef(null);
  const entered = useRef('');
  const wrongCode = check.failure?.kind === 'wrong-code' ? check.failure : null;

  useEffect(() => {
    if (wrongCode) boxes.current.reject();
  }, [wrongCode]);

  function submit(code) {
    entered.current = code;
    check.run(code);
  }

  return (
    <Card>
      {title && (
        <Text variant="lead" heading>
          {title}
        </Text>
      )}
      <Text align={title ? undefined : 'center'}>{prompt}</Text>
      <CodeField ref={boxes} autoFocus={autoFocus} error={wrongCode?.message} onComplete={submit} />
      {check.busy ? (
        <Spinner caption="Checking your code" />
      ) : (
        <AttemptsLeft count={attemptsLeft} />
      )}
      {!wrongCode && <Setback failure={check.failure} onRetry={() => submit(entered.current)} />}
    </Card>
  );
}
