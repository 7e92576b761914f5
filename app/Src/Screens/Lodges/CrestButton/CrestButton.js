import { View } from 'react-native';
import { Crest, Touchable } from '../../../Components';
import { useLook } from '../../../Theme';
import useStyles from './CrestButtonStyles';

/**
 * A lodge as a button, named by its name and then `says`. The crest lies over the button, not in
 * it, so that the crest's initials are no part of the words that voice control matches.
 */
export default function CrestButton({ lodge, crestSize, says, padded, onPress, children }) {
  const styles = useStyles();
  const { space } = useLook();
  const padding = padded ? space.md : 0;
  const label = [lodge.name, ...says].filter(Boolean).join(', ');

  return (
    <View style={styles.frame}>
      <Touchable label={label} onPress={onPress} style={[styles.button, { padding }]}>
        {crestSize > 0 && <View style={{ width: crestSize, height: crestSize }} />}
        {children}
      </Touchable>
      {crestSize > 0 && (
        <View style={[styles.crest, { left: padding }]}>
          <Crest name={lodge.name} uri={lodge.crestUrl} size={crestSize} />
        </View>
      )}
    </View>
  );
}
