import { useAnnouncement } from '../Announcement/announce';
import Fact from '../Fact/Fact';

export default function FieldError({ message }) {
  useAnnouncement(message);
  if (!message) return null;
  return (
    <Fact accessible role="alert" icon="alert-circle" tone="error">
      {message}
    </Fact>
  );
}
