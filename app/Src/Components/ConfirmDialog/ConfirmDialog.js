import { ScrollView, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Button from '../Button/Button';
import Overlay from '../Overlay/Overlay';
import Text from '../Text/Text';
import ToastHost from '../ToastHost/ToastHost';
import useStyles from './ConfirmDialogStyles';

/** The app's toasts lie under a dialog. With `showsToasts` they lie over it, and close with it. */
export default function ConfirmDialog({
  visible,
  title,
  message,
  confirmTitle,
  cancelTitle = 'Cancel',
  destructive,
  busy,
  showsToasts,
  onConfirm,
  onCancel,
  children,
}) {
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  if (!visible) return null;
  return (
    <Overlay label={title} onClose={() => busy || onCancel()}>
      <KeyboardAvoidingView behavior="padding" style={styles.room}>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          style={{ marginTop: top, marginBottom: bottom }}
          contentContainerStyle={styles.centre}
        >
          <View style={styles.dialog}>
            <Text heading variant="subtitle">
              {title}
            </Text>
            {message ? <Text tone="secondary">{message}</Text> : null}
            {children}
            <View style={styles.answers}>
              <Button
                title={confirmTitle}
                kind={destructive ? 'danger' : 'primary'}
                busy={busy}
                onPress={onConfirm}
              />
              <Button compact kind="plain" title={cancelTitle} disabled={busy} onPress={onCancel} />
            </View>
          </View>
        </ScrollView>
      </KeyboardAvoidingView>
      {showsToasts && <ToastHost />}
    </Overlay>
  );
}
