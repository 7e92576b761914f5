import { useReplyAlerts } from '../../../../Hooks/events/useReplyAlerts';
import Alerts from './Alerts';

export default function LodgeAlerts({ lodge, now }) {
  return <Alerts alerts={useReplyAlerts(lodge, now)} />;
}
