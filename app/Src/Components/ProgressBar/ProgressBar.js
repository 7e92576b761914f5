import { View } from 'react-native';
import { useLook } from '../../Theme';
import useStyles from './ProgressBarStyles';

export default function ProgressBar({ value, label, tone = 'primary' }) {
  const { tones } = useLook();
  const styles = useStyles();
  const percent = Math.round(Math.min(Math.max(value, 0), 1) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.done, { width: `${percent}%`, backgroundColor: tones[tone].text }]} />
    </View>
  );
}
