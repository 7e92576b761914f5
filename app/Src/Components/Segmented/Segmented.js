import { View } from 'react-native';
import { useLargeText } from '../../Theme';
import Text from '../Text/Text';
import Touchable from '../Touchable/Touchable';
import useStyles from './SegmentedStyles';

export default function Segmented({ label, options, value, onChange, disabled }) {
  const styles = useStyles();
  const stacked = useLargeText();
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.track, !stacked && styles.inLine, disabled && styles.disabled]}
    >
      {options.map((option) => {
        const chosen = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-checked={chosen}
            disabled={disabled}
            onPress={() => onChange(option.value)}
            style={[styles.segment, chosen && styles.chosen]}
          >
            <Text
              variant="caption"
              align="center"
              bold={chosen}
              style={chosen && styles.chosenWords}
            >
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}
