const GAP_MS = 500;
const GAP_DP = 24;

let last = null;

function isSecondHalf(event) {
  const { pageX, pageY, timestamp = event?.timeStamp } = event?.nativeEvent ?? {};
  // A press from a keyboard or TalkBack has no place.
  if (!pageX && !pageY) return false;
  const isSecond =
    last !== null &&
    timestamp - last.timestamp < GAP_MS &&
    Math.hypot(pageX - last.pageX, pageY - last.pageY) < GAP_DP;
  if (!isSecond) last = { pageX, pageY, timestamp };
  return isSecond;
}

/**
 * Makes a double tap count once, across all controls: its second half would land on whatever the
 * first has brought under his finger, such as Attend after Send apologies.
 */
export default function oncePerTap(onPress) {
  return (event) => {
    if (!isSecondHalf(event)) onPress();
  };
}
