import { Image } from 'expo-image';
import { useState } from 'react';
import { View } from 'react-native';
import { initialsOf } from '../../Helpers/initials';
import IconDisc from '../IconDisc/IconDisc';
import useStyles from './CrestStyles';

export default function Crest({ name, uri, size = 50 }) {
  const styles = useStyles();
  const [loadedUri, setLoadedUri] = useState(null);
  const ring = size > 64 ? 3 : 2;
  return (
    <View aria-hidden style={[styles.ring, { width: size, height: size, borderWidth: ring }]}>
      <IconDisc text={initialsOf(name)} size={size - 2 * ring} />
      {uri ? (
        <Image
          testID="crest"
          accessibilityLabel={`Crest of ${name}`}
          source={{ uri }}
          recyclingKey={uri}
          contentFit="contain"
          onLoad={() => setLoadedUri(uri)}
          style={[styles.picture, loadedUri === uri && styles.loaded]}
        />
      ) : null}
    </View>
  );
}
