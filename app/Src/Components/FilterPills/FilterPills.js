import { View } from 'react-native';
import Text from '../Text/Text';
import Touchable from '../Touchable/Touchable';
import useStyles from './FilterPillsStyles';

// At double size the pills would fill a small screen, and hide the list that they filter.
const GROWTH = 1.4;

export default function FilterPills({ label, options, value, onChange }) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {options.map((option) => {
        const chosen = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-checked={chosen}
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            <View style={[styles.pill, chosen && styles.chosen]}>
              <Text
                variant="caption"
                bold={chosen}
                maxFontSizeMultiplier={GROWTH}
                style={chosen && styles.chosenWords}
              >
                {option.count ? `${option.label} (${option.count})` : option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}
