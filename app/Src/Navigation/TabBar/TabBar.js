import { View } from 'react-native';
import { Badge, Icon, Text, Touchable } from '../../Components';
import useStyles from './TabBarStyles';

// Five whole words must fit across 320 dp. On iOS a long press shows a label at full size.
const MOST_LABEL_SCALE = 1.15;

const useNoBadge = () => 0;

function Tab({ tab: { label, icon, useBadge = useNoBadge }, selected, onPress }) {
  const styles = useStyles();
  const unread = useBadge();
  const tone = selected ? 'primary' : 'secondary';

  return (
    <Touchable
      role="tab"
      label={unread ? `${label}, ${unread} unread` : label}
      aria-selected={selected}
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={label}
      onPress={onPress}
      style={styles.tab}
    >
      <View style={[styles.lozenge, selected && styles.selectedLozenge]}>
        <Icon name={selected ? icon.replace(/-outline$/, '') : icon} size={24} tone={tone} />
      </View>
      <Text
        tone={tone}
        bold={selected}
        maxFontSizeMultiplier={MOST_LABEL_SCALE}
        style={styles.label}
      >
        {label}
      </Text>
      <View style={styles.badge}>
        <Badge count={unread} />
      </View>
    </Touchable>
  );
}

export default function TabBar({ tabs, state, navigation, insets }) {
  const styles = useStyles();

  function choose(route) {
    const press = navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    if (!press.defaultPrevented) navigation.navigate(route.name);
  }

  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {state.routes.map((route, index) => (
        <Tab
          key={route.key}
          tab={tabs[index]}
          selected={index === state.index}
          onPress={() => choose(route)}
        />
      ))}
    </View>
  );
}
