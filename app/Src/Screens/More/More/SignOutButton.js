import { useState } from 'react';
import { counted } from '#protocol/counted';
import { Banner, Button, ConfirmDialog } from '../../../Components';
import { useSignOut } from '../../../Hooks/more/useSignOut';
import { useLodges } from '../../../Hooks/useLodges';
import Setback from '../../Entry/Parts/Setback/Setback';

export default function SignOutButton({ lodge }) {
  const [asking, setAsking] = useState(false);
  const { run, busy, failure } = useSignOut(lodge.lodgeId);
  const unsentCount = useLodges().find(({ lodgeId }) => lodgeId === lodge.lodgeId)?.unsentCount;
  return (
    <>
      <Button
        kind="dangerSoft"
        icon="log-out-outline"
        title="Sign out of this lodge"
        onPress={() => setAsking(true)}
      />
      <ConfirmDialog
        destructive
        visible={asking}
        title={`Sign out of ${lodge.name}?`}
        message="You will need your password, a code and a connection to get back in. Your downloads are kept."
        confirmTitle="Sign out"
        busy={busy}
        onConfirm={run}
        onCancel={() => setAsking(false)}
      >
        {unsentCount > 0 && (
          <Banner
            tone="warning"
            message={`${counted(unsentCount, 'unsent change')} will wait until you sign in again.`}
          />
        )}
        <Setback failure={failure} />
      </ConfirmDialog>
    </>
  );
}
