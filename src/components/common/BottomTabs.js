import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { renderTabBar } from './TabBar';

const Tab = createBottomTabNavigator();
const SCREEN_OPTIONS = { headerShown: false };

/** A tab is { name, title, icon, badgeCount? } with either a component or renderContent(). */
export const BottomTabs = ({ tabs, backBehavior }) => (
  <Tab.Navigator
    backBehavior={backBehavior}
    tabBar={renderTabBar}
    screenOptions={SCREEN_OPTIONS}
  >
    {tabs.map(({ name, component, renderContent, ...options }) => (
      <Tab.Screen
        key={name}
        name={name}
        component={component}
        options={options}
      >
        {renderContent}
      </Tab.Screen>
    ))}
  </Tab.Navigator>
);
