import { Children } from 'react';
import { View } from 'react-native';
import { useLargeText, useLook } from '../../Theme';
import useStyles from './ClusterStyles';

/** A row that wraps. With `fill` its parts share the width, and stack when text is large. */
export default function Cluster({ gap = 'sm', fill, centred, children }) {
  const spacing = { gap: useLook().space[gap] };
  const styles = useStyles();
  const stacked = useLargeText();
  if (!fill)
    return <View style={[styles.wrapping, centred && styles.centred, spacing]}>{children}</View>;
  return (
    <View style={[!stacked && styles.sharing, spacing]}>
      {Children.toArray(children).map((part) => (
        <View key={part.key} style={!stacked && styles.share}>
          {part}
        </View>
      ))}
    </View>
  );
}
