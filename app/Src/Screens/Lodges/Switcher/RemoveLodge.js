import { counted } from '#protocol/counted';
import { Banner, ConfirmDialog, announce } from '../../../Components';
import { useLodgeChoices } from '../../../Hooks/lodges/useLodgeChoices';
import { useUnsentChanges } from '../../../Hooks/lodges/useUnsentChanges';
import { useAction } from '../../../Hooks/useAction';

export default function RemoveLodge({ lodge, onEnd }) {
  const { remove } = useLodgeChoices();
  const unsent = useUnsentChanges(lodge.lodgeId);
  const removal = useAction(async () => {
    await remove(lodge.lodgeId);
    announce(`${lodge.name} removed`);
    onEnd();
  });

  return (
    <ConfirmDialog
      visible
      destructive
      title={`Remove ${lodge.name}?`}
      message="Its content is erased from this phone only. You stay a member."
      confirmTitle="Remove lodge"
      cancelTitle="Keep it"
      busy={removal.busy}
      onConfirm={removal.run}
      onCancel={onEnd}
    >
      {lodge.unsentCount > 0 && (
        <Banner
          tone="warning"
          title={`${counted(lodge.unsentCount, 'unsent change')} will be lost`}
          message={
            unsent.join('\n') || 'Open this lodge with a connection first, and nothing is lost.'
          }
        />
      )}
      {removal.failure && <Banner tone="error" message={removal.failure.message} />}
    </ConfirmDialog>
  );
}
