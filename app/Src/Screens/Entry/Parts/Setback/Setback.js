import { Banner } from '../../../../Components';
import { describeSetback } from '../../../../Helpers/setbacks';
import SecretaryContact from '../SecretaryContact/SecretaryContact';

/** Says why a step failed, with Retry where that can help and the Secretary where only he can. */
export default function Setback({ failure, onRetry, secretary }) {
  if (!failure) return null;
  const { remedy, ...words } = describeSetback(failure);
  const retry = remedy === 'retry' && onRetry ? { title: 'Retry', onPress: onRetry } : undefined;

  return (
    <>
      <Banner {...words} action={retry} />
      {remedy === 'secretary' && secretary && <SecretaryContact secretary={secretary} />}
    </>
  );
}
