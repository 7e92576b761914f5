import { createContext, useContext } from 'react';
import { useColorScheme } from 'react-native';
import lookFor from './lookFor';

const LookContext = createContext(null);

export function LookProvider({ primaryColor, accentColor, children }) {
  const scheme = useColorScheme();
  const look = lookFor({ primaryColor, accentColor, dark: scheme === 'dark' });
  return <LookContext value={look}>{children}</LookContext>;
}

export const useLook = () => useContext(LookContext) ?? lookFor({ dark: false });
