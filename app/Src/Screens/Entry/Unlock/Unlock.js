import { useIsFocused } from '@react-navigation/native';
import { FormikProvider } from 'formik';
import { View } from 'react-native';
import { Button, Card, IconDisc, Page, PasswordField, Text } from '../../../Components';
import { useUnlock } from '../../../Hooks/entry/useUnlock';
import { useCurrentLodge } from '../../../Hooks/useCurrentLodge';
import { useLargeText } from '../../../Theme';
import OtherLodges from '../Parts/OtherLodges/OtherLodges';
import SendButton from '../Parts/SendButton/SendButton';
import Setback from '../Parts/Setback/Setback';
import useStyles from './UnlockStyles';

function PasswordForm({ form, byPassword, onForgotten, children }) {
  return (
    <FormikProvider value={form}>
      <Card>
        <PasswordField
          name="password"
          label="Password"
          autofill="current"
          returnKeyType="go"
          onChangeText={byPassword.clearFailure}
          onSubmitEditing={form.submitForm}
        />
        <SendButton kind="primary" title="Unlock" action={byPassword} />
        {children}
      </Card>
      <Button compact kind="plain" title="Forgotten your password?" onPress={onForgotten} />
    </FormikProvider>
  );
}

export default function Unlock() {
  const styles = useStyles();
  const largeText = useLargeText();
  const lodge = useCurrentLodge();
  const { biometrics, typing, startTyping, form, byBiometrics, byPassword, signInAfresh } =
    useUnlock(lodge, useIsFocused());

  const biometricButton = biometrics && (
    <Button
      kind={typing ? 'outline' : 'primary'}
      icon={biometrics.icon}
      title={`Use ${biometrics.name}`}
      busy={byBiometrics.busy}
      onPress={byBiometrics.run}
    />
  );

  return (
    <Page tinted centred footer={<OtherLodges />}>
      <View style={styles.head}>
        {!largeText && (
          <IconDisc
            raised
            size={80}
            icon={biometrics && !typing ? biometrics.icon : 'lock-closed-outline'}
          />
        )}
        <View>
          <Text variant="title" align="center" heading>
            Welcome back
          </Text>
          <Text bold tone="primary" align="center">
            {lodge.name}
          </Text>
        </View>
      </View>
      <Setback failure={byBiometrics.failure} />
      {typing ? (
        <PasswordForm form={form} byPassword={byPassword} onForgotten={signInAfresh}>
          {biometricButton}
        </PasswordForm>
      ) : (
        <>
          {biometricButton}
          <Button kind="outline" title="Use password" onPress={startTyping} />
        </>
      )}
    </Page>
  );
}
