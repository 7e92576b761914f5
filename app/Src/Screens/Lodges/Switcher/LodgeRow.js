import { useRef } from 'react';
import { View } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import { counted } from '#protocol/counted';
import { Badge, Icon, Text } from '../../../Components';
import { useUnreadCount } from '../../../Hooks/useUnreadCount';
import { useLargeText } from '../../../Theme';
import CrestButton from '../CrestButton/CrestButton';
import useStyles from './LodgeRowStyles';

const ACCESS_WORDS = { locked: 'Locked', signedOut: 'Signed out', revoked: 'Removed by the lodge' };

const standingOf = (lodge, current) =>
  [
    current && 'Current lodge',
    ACCESS_WORDS[lodge.access],
    lodge.suspended && 'Suspended',
    lodge.unsentCount > 0 && counted(lodge.unsentCount, 'unsent change'),
  ].filter(Boolean);

function RemoveAction() {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.action}>
      <Icon name="trash-outline" color={styles.onAction.color} />
      <Text variant="caption" bold maxFontSizeMultiplier={1.3} style={styles.onAction}>
        Remove
      </Text>
    </View>
  );
}

export default function LodgeRow({ lodge, current, removing, onChoose, onRemove }) {
  const styles = useStyles();
  const largeText = useLargeText();
  const swipe = useRef(null);
  const dragged = useRef(false);
  const unread = useUnreadCount(lodge.lodgeId);
  const standing = standingOf(lodge, current);

  function askAfterSwipe() {
    swipe.current.close();
    onRemove();
  }

  // With a mouse, the end of a swipe also counts as a press.
  function press() {
    if (!dragged.current) (removing ? onRemove : onChoose)();
  }

  function noteTouch() {
    dragged.current = false;
    return false;
  }

  return (
    <Swipeable
      ref={swipe}
      overshootRight={false}
      containerStyle={styles.track}
      renderRightActions={() => <RemoveAction />}
      onSwipeableOpenStartDrag={() => (dragged.current = true)}
      onSwipeableOpen={askAfterSwipe}
    >
      <View
        onStartShouldSetResponderCapture={noteTouch}
        style={[styles.row, current && styles.currentRow]}
      >
        <CrestButton
          lodge={lodge}
          crestSize={largeText ? 0 : 50}
          says={[...standing, removing ? 'remove' : unread > 0 && `${unread} unread`]}
          onPress={press}
          padded
        >
          <View style={styles.words}>
            <Text bold tone={current ? 'primary' : 'default'}>
              {lodge.name}
            </Text>
            {standing.length > 0 && (
              <Text variant="caption" tone="secondary">
                {standing.join(' · ')}
              </Text>
            )}
          </View>
          {removing ? <Icon name="trash-outline" tone="error" /> : <Badge count={unread} />}
        </CrestButton>
      </View>
    </Swipeable>
  );
}
