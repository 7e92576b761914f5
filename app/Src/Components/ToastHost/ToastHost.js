import { Pressable, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import { useCalmMotion, useLargeText, useLook } from '../../Theme';
import toneIcons from '../Banner/toneIcons';
import IconDisc from '../IconDisc/IconDisc';
import Text from '../Text/Text';
import useStyles from './ToastHostStyles';

// Long enough for an unhurried reader; a tap or a swipe puts it away sooner.
const READING_TIME = 7000;

function Note({ text1, text2, props: { tone }, hide }) {
  const { tones } = useLook();
  const styles = useStyles();
  const largeText = useLargeText();
  return (
    <Pressable
      role="alert"
      onPress={() => hide()}
      style={[styles.note, { borderColor: tones[tone].text }]}
    >
      {!largeText && <IconDisc icon={toneIcons[tone]} tone={tone} size={44} />}
      <View style={styles.words}>
        <Text bold>{text1}</Text>
        {text2 ? (
          <Text variant="caption" tone="secondary">
            {text2}
          </Text>
        ) : null}
      </View>
    </Pressable>
  );
}

// A toast that has gone is not drawn at all, or a screen reader would still find it.
const KINDS = { note: (toast) => (toast.isVisible ? <Note {...toast} /> : null) };

export default function ToastHost() {
  const { space, motion } = useLook();
  const { top } = useSafeAreaInsets();
  const duration = useCalmMotion() ? 0 : motion.duration;
  return (
    <Toast
      type="note"
      config={KINDS}
      topOffset={top + space.sm}
      visibilityTime={READING_TIME}
      animationConfig={{ type: 'timing', duration }}
    />
  );
}
