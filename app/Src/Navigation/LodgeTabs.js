import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useOnwardScreen } from '../Hooks/events/useLodgeScreens';
import { useCurrentLodge } from '../Hooks/useCurrentLodge';
import TopBar from '../Screens/Lodges/TopBar/TopBar';
import TabBar from './TabBar/TabBar';
import { tabs } from './tabs';

const Tabs = createBottomTabNavigator();

const renderTabBar = (props) => <TabBar tabs={tabs} {...props} />;

export default function LodgeTabs() {
  const { lodgeId } = useCurrentLodge();
  useOnwardScreen(lodgeId);

  return (
    <>
      <TopBar />
      <Tabs.Navigator tabBar={renderTabBar} screenOptions={{ headerShown: false }}>
        {tabs.map(({ name, component, outlastsSwitch }) => (
          <Tabs.Screen
            key={name}
            name={name}
            component={component}
            navigationKey={outlastsSwitch ? undefined : lodgeId}
          />
        ))}
      </Tabs.Navigator>
    </>
  );
}
