import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import ConfirmDialog from '../ConfirmDialog/ConfirmDialog';

/** Asks before the screen is left, by any route, while `when` holds. */
export default function DiscardGuard({ when, ...wording }) {
  const navigation = useNavigation();
  const [leaving, setLeaving] = useState(null);
  usePreventRemove(when, ({ data }) => setLeaving(data.action));

  const discard = () => {
    setLeaving(null);
    navigation.dispatch(leaving);
  };

  return (
    <ConfirmDialog
      destructive
      visible={leaving !== null}
      title="Discard what you typed?"
      message="It has not been saved."
      confirmTitle="Discard"
      cancelTitle="Keep editing"
      {...wording}
      onConfirm={discard}
      onCancel={() => setLeaving(null)}
    />
  );
}
