import { Pressable, Switch, View } from 'react-native';
import { useLargeText, useLook } from '../../Theme';
import Row from '../Row/Row';
import oncePerTap from '../Touchable/oncePerTap';
import useStyles from './SwitchRowStyles';

/** The words toggle it too, since the phone's own switch is small for a thumb. */
export default function SwitchRow({ label, value, onChange, disabled, ...row }) {
  const { colors, tones } = useLook();
  const styles = useStyles();
  const stacked = useLargeText();
  return (
    <View style={!stacked && styles.inLine}>
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={oncePerTap(() => disabled || onChange(!value))}
        style={!stacked && styles.words}
      >
        <Row {...row} />
      </Pressable>
      <View style={stacked ? styles.under : styles.beside}>
        <Switch
          // Unlike View, React Native's Switch does not translate aria-label.
          accessibilityLabel={label ?? row.title}
          value={value}
          onValueChange={onChange}
          disabled={disabled}
          trackColor={{ false: colors.outline, true: tones.primary.fill }}
          ios_backgroundColor={colors.outline}
          thumbColor={value ? tones.primary.onFill : colors.paper}
        />
      </View>
    </View>
  );
}
