import Ionicons from '@expo/vector-icons/Ionicons';
import { useLook } from '../../Theme';
import inkOf from '../Text/inkOf';

export default function Icon({ name, size = 22, tone, color }) {
  const look = useLook();
  return <Ionicons aria-hidden name={name} size={size} color={color ?? inkOf(look, tone)} />;
}
