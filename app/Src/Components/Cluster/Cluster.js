import { Children } from 'react';
import { View } from 'react-native';
import { useLargeText } from '../../Theme';
import useStyles from './ClusterStyles';

/** A row that wraps. With `fill` its parts share the width, and stack when text is large. */
export default function Cluster({ fill, centred, children }) {
  const styles = useStyles();
  const stacked = useLargeText();
  if (!fill)
    return (
      <View style={[styles.wrapping, centred && styles.centred, styles.spaced]}>{children}</View>
    );
  return (
    <View style={[!stacked && styles.sharing, styles.spaced]}>
      {Children.toArray(children).map((part) => (
        <View key={part.key} style={!stacked && styles.share}>
          {part}
        </View>
      ))}
    </View>
  );
}
