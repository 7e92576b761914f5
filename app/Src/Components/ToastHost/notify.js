import Toast from 'react-native-toast-message';
import { announce } from '../Announcement/announce';

export default function notify({ title, message, tone = 'success' }) {
  Toast.show({ text1: title, text2: message, props: { tone } });
  announce(title, message);
}
