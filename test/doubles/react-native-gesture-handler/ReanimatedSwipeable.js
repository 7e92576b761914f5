import { useImperativeHandle } from 'react';

// Swipes are tracked on the UI thread, so a test fires 'swipeableOpen' on the row instead.
export default function ReanimatedSwipeable({ ref, children }) {
  useImperativeHandle(ref, () => ({ close() {} }));
  return children;
}
