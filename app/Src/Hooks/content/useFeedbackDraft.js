import { useEffect, useEffectEvent } from 'react';
import { onAppState } from '../../Device/appState';
import { draftOf, keepDraft } from '../../Services/content/feedback';
import { currentLodgeId } from '../../Services/memberships';

/** A lock, a kill or another lodge's notification takes the form away unasked. This brings it back. */
export function useFeedbackDraft(lodgeId, form) {
  const keep = useEffectEvent(() => keepDraft(lodgeId, form.dirty ? form.values : null));
  const restore = useEffectEvent(() => {
    const draft = draftOf(lodgeId);
    if (draft && [null, draft.refId].includes(form.values.refId)) form.setValues(draft);
  });

  useEffect(() => {
    restore();
    const stopWatching = onAppState((inForeground) => inForeground || keep());
    return () => {
      stopWatching();
      if (currentLodgeId() === lodgeId) keepDraft(lodgeId, null);
      else keep();
    };
  }, [lodgeId]);
}
