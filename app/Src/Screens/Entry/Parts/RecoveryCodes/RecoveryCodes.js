import { View } from 'react-native';
import { Button, Card, Text } from '../../../../Components';
import useOtherApps from '../../../../Hooks/entry/useOtherApps';
import useStyles from './RecoveryCodesStyles';

// Any larger, and a code would break across two lines and read as two.
const MOST_CODE_SCALE = 1.5;

export default function RecoveryCodes({ codes, lodgeName, onDone }) {
  const styles = useStyles();
  const { copy } = useOtherApps();
  const note = [`Cabletow recovery codes for ${lodgeName}`, ...codes].join('\n');

  return (
    <>
      <Text tone="secondary" align="center">
        If you lose your phone, each of these lets you in once. Write them down and keep them at
        home: they are shown only now.
      </Text>
      <Card>
        <View role="list">
          {codes.map((code, place) => (
            <View
              key={code}
              role="listitem"
              style={[styles.code, place % 2 === 0 && styles.stripe]}
            >
              <Text bold selectable align="center" maxFontSizeMultiplier={MOST_CODE_SCALE}>
                {code}
              </Text>
            </View>
          ))}
        </View>
        <Button
          compact
          kind="outline"
          icon="copy-outline"
          title="Copy codes"
          onPress={() => copy(note, 'Recovery codes copied')}
        />
      </Card>
      <Button kind="accent" title="I have saved them" onPress={onDone} />
    </>
  );
}
