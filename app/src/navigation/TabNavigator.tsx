import {
  createBottomTabNavigator,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useNotificationPresses } from '../notifications/useNotificationPresses';
import { FirstAidListScreen } from '../screens/firstAid/FirstAidListScreen';
import { HomeScreen } from '../screens/home/HomeScreen';
import { NearbyScreen } from '../screens/nearby/NearbyScreen';
import { SavedScreen } from '../screens/saved/SavedScreen';
import { RiskMapScreen } from '../screens/riskMap/RiskMapScreen';
import { renderScreenBoundary } from './renderScreenBoundary';
import type { TabParamList } from './routes';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator<TabParamList>();

function renderTabBar(props: BottomTabBarProps): ReactElement {
  return <TabBar {...props} />;
}

export function TabNavigator(): ReactElement {
  useNotificationPresses();
  return (
    <Tab.Navigator
      screenOptions={{ headerShown: false }}
      screenLayout={renderScreenBoundary}
      tabBar={renderTabBar}
    >
      <Tab.Screen name="Home" component={HomeScreen} />
      <Tab.Screen name="RiskMap" getComponent={() => RiskMapScreen} />
      <Tab.Screen name="FirstAid" getComponent={() => FirstAidListScreen} />
      <Tab.Screen name="Nearby" getComponent={() => NearbyScreen} />
      <Tab.Screen name="Saved" getComponent={() => SavedScreen} />
    </Tab.Navigator>
  );
}
