import { Banner } from '../../../../Components';
import { describeSetback } from '../../../../Helpers/setbacks';

/** Says why a step failed, with Retry where that can help. */
export default function Setback({ failure, onRetry }) {
  if (!failure) return null;
  const { remedy, ...words } = describeSetback(failure);
  const retry = remedy === 'retry' && onRetry ? { title: 'Retry', onPress: onRetry } : undefined;
  return <Banner {...words} action={retry} />;
}
