import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import TopBar from '../Screens/Lodges/TopBar/TopBar';
import TabBar from './TabBar/TabBar';
import { tabs } from './tabs';

const Tabs = createBottomTabNavigator();

const renderTabBar = (props) => <TabBar tabs={tabs} {...props} />;

export default function LodgeTabs() {
  return (
    <>
      <TopBar />
      <Tabs.Navigator tabBar={renderTabBar} screenOptions={{ headerShown: false }}>
        {tabs.map(({ name, component }) => (
          <Tabs.Screen key={name} name={name} component={component} />
        ))}
      </Tabs.Navigator>
    </>
  );
}
