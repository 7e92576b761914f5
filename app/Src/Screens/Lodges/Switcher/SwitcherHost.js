import { createContext, use, useCallback, useState } from 'react';
import Switcher from './Switcher';

const OpenSwitcher = createContext(null);

export const useOpenSwitcher = () => use(OpenSwitcher);

/** Holds the Switcher above the screens, so that it outlasts the lodge that it was opened from. */
export function SwitcherHost({ onAddLodge, children }) {
  const [visible, setVisible] = useState(false);
  const open = useCallback(() => setVisible(true), []);
  const close = useCallback(() => setVisible(false), []);

  return (
    <OpenSwitcher value={open}>
      {children}
      {visible && <Switcher onClose={close} onAddLodge={onAddLodge} />}
    </OpenSwitcher>
  );
}
