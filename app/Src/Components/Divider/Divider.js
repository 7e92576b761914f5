import { View } from 'react-native';
import useStyles from './DividerStyles';

export default function Divider() {
  return <View style={useStyles().line} />;
}
