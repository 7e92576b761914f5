import { View } from 'react-native';
import { Button, Card, Text } from '../../../../Components';
import { useOtherApps } from '../../../../Hooks/entry/useOtherApps';
import { useLargeText } from '../../../../Theme';
import useStyles from './RecoveryCodesStyles';

export default function RecoveryCodes({ codes, lodgeName, onDone }) {
  const styles = useStyles();
  const largeText = useLargeText();
  const { copy } = useOtherApps();
  const note = [`Cabletow recovery codes for ${lodgeName}`, ...codes].join('\n');

  return (
    <>
      <Text tone="secondary" align="center">
        If you lose your phone, each of these lets you in once. Write them down and keep them at
        home: they are shown only now.
      </Text>
      <Card>
        <View role="list" style={largeText ? styles.apart : styles.close}>
          {codes.map((code) => (
            <View key={code} role="listitem" style={styles.code}>
              <Text bold selectable align="center">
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
