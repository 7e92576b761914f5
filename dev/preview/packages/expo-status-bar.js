import { useLayoutEffect, useState } from 'react';

// As on a phone, the bar that was mounted last decides.
const mountedBars = new Set();

function paint() {
  document.body.dataset.statusBar = [...mountedBars].at(-1)?.style ?? 'auto';
}

export function StatusBar({ style = 'auto' }) {
  const [bar] = useState({});

  useLayoutEffect(() => {
    mountedBars.add(bar);
    return () => {
      mountedBars.delete(bar);
      paint();
    };
  }, [bar]);

  useLayoutEffect(() => {
    bar.style = style;
    paint();
  }, [bar, style]);

  return null;
}
