import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { currentLodgeId } from '../../Services/memberships';
import { switchLodge } from '../../Services/session/switchLodge';

// A switch closes every screen over the tabs, so where he was going waits here until it is done.
let onward = null;

/** Returns `open(name, params)` for a screen of this lodge, which it switches to if need be. */
export function useLodgeScreens(lodgeId) {
  const navigation = useNavigation();
  return (name, params) => {
    if (lodgeId === currentLodgeId()) return navigation.navigate(name, params);
    onward = { lodgeId, name, params };
    switchLodge(lodgeId);
  };
}

export function useOnwardScreen(lodgeId) {
  const navigation = useNavigation();
  useEffect(() => {
    if (onward?.lodgeId !== lodgeId) return;
    navigation.navigate(onward.name, onward.params);
    onward = null;
  }, [navigation, lodgeId]);
}
