import { NavigationContainer, useNavigationContainerRef } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useCallback, useMemo } from 'react';
import { useActivationLinks } from '../Hooks/entry/useActivationLinks';
import { usePushRoutes } from '../Hooks/usePushRoutes';
import Activation from '../Screens/Entry/Activation/Activation';
import { SwitcherHost } from '../Screens/Lodges/Switcher/SwitcherHost';
import { navigationTheme, useCalmMotion, useLook } from '../Theme';
import { STAGES } from './stages';
import useKeptPlace from './useKeptPlace';

const Stack = createNativeStackNavigator();

export default function RootStack({ stage, lodgeId }) {
  const navigationRef = useNavigationContainerRef();
  const look = useLook();
  const theme = useMemo(() => navigationTheme(look), [look]);
  const animation = useCalmMotion() ? 'none' : 'default';
  const keepPlace = useKeptPlace(navigationRef, stage, lodgeId);

  const openActivation = useCallback(
    (number) => navigationRef.navigate('Activation', { number }),
    [navigationRef],
  );
  useActivationLinks(openActivation);
  usePushRoutes(navigationRef);

  return (
    <SwitcherHost onAddLodge={openActivation}>
      <NavigationContainer ref={navigationRef} theme={theme} onStateChange={keepPlace}>
        <Stack.Navigator screenOptions={{ headerShown: false, animation }}>
          {STAGES[stage].map(({ outlastsSwitch, ...screen }) => (
            <Stack.Screen
              key={screen.name}
              navigationKey={outlastsSwitch ? undefined : `${stage}/${lodgeId}`}
              {...screen}
            />
          ))}
          <Stack.Screen name="Activation" component={Activation} />
        </Stack.Navigator>
      </NavigationContainer>
    </SwitcherHost>
  );
}
