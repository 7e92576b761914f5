import { useEffect, useState } from 'react';
import { toPushRoute } from '#protocol/content';
import { Problem } from '#protocol/problem';
import { notify } from '../Components';
import { onNotificationTap } from '../Device/notifications';
import { reachItem } from '../Services/content/reachItem';
import { membershipOf } from '../Services/memberships';
import { switchLodge } from '../Services/session/switchLodge';
import { useStage } from './entry/useStage';

const SCREEN_OF = {
  event: (eventId) => ['EventDetail', { eventId }],
  book: (bookId) => ['Reader', { bookId }],
  file: (fileId) => ['FileViewer', { fileId }],
  notice: (noticeId) => ['NoticeDetail', { noticeId }],
};

const tellWhyNot = ({ message }) => notify({ title: message, tone: 'warning' });

/** Follows a tapped notification to its item, waiting on the way for him to unlock or sign in. */
export function usePushRoutes(navigationRef) {
  const [route, setRoute] = useState(null);
  const { stage, lodge } = useStage();
  const inItsLodge = route?.lodgeId === lodge?.lodgeId;

  useEffect(
    () =>
      onNotificationTap((payload) => {
        const tapped = toPushRoute(payload);
        if (!tapped || !membershipOf(tapped.lodgeId)) return tellWhyNot(new Problem('not-found'));
        switchLodge(tapped.lodgeId);
        setRoute(tapped);
      }),
    [],
  );

  useEffect(() => {
    if (route && !inItsLodge) setRoute(null);
    if (!route || !inItsLodge || stage !== 'open') return;
    let awaited = true;
    reachItem(route).then((failure) => {
      if (!awaited) return;
      setRoute(null);
      if (failure) tellWhyNot(failure);
      else navigationRef.navigate(...SCREEN_OF[route.itemType](route.itemId));
    });
    return () => {
      awaited = false;
    };
  }, [navigationRef, route, inItsLodge, stage]);
}
