import { StyleSheet } from 'react-native';
import { useLook } from './LookProvider';

/** Turns styles that depend on the look into a hook. Each look's sheet is made once. */
export default function makeStyles(describe) {
  const sheets = new WeakMap();
  return function useStyles() {
    const look = useLook();
    if (!sheets.has(look)) sheets.set(look, StyleSheet.create(describe(look)));
    return sheets.get(look);
  };
}
