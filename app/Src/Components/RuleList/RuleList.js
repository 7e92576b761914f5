import { View } from 'react-native';
import Fact from '../Fact/Fact';
import useStyles from './RuleListStyles';

export default function RuleList({ rules }) {
  const styles = useStyles();
  return (
    <View role="list" style={styles.list}>
      {rules.map(({ text, met }) => (
        <Fact
          key={text}
          accessible
          role="listitem"
          aria-label={`${text}: ${met ? 'met' : 'not met yet'}`}
          icon={met ? 'checkmark-circle' : 'ellipse-outline'}
          tone={met ? 'success' : 'secondary'}
        >
          {text}
        </Fact>
      ))}
    </View>
  );
}
