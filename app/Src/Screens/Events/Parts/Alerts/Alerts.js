import { Banner } from '../../../../Components';

export default function Alerts({ alerts }) {
  return alerts.map(({ id, eventId, ...banner }) => <Banner key={id} {...banner} />);
}
