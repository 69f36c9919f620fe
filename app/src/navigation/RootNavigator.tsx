import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { useReducedMotion } from '../hooks/useReducedMotion';
import { useStores } from '../runtime/RuntimeContext';
import { AlertDetailScreen } from '../screens/alertDetail/AlertDetailScreen';
import { AreaPickerScreen } from '../screens/areaPicker/AreaPickerScreen';
import { AssistantScreen } from '../screens/assistant/AssistantScreen';
import { CompassScreen } from '../screens/compass/CompassScreen';
import { EmergencyScreen } from '../screens/emergency/EmergencyScreen';
import { FireRulesScreen } from '../screens/fireRules/FireRulesScreen';
import { FirstAidGuidedScreen } from '../screens/firstAid/FirstAidGuidedScreen';
import { FirstAidListScreen } from '../screens/firstAid/FirstAidListScreen';
import { FirstAidTopicScreen } from '../screens/firstAid/FirstAidTopicScreen';
import { EmergencyKitScreen } from '../screens/guides/EmergencyKitScreen';
import { SafetyGuideScreen } from '../screens/guides/SafetyGuideScreen';
import { SafetyGuidesScreen } from '../screens/guides/SafetyGuidesScreen';
import { IncidentDetailScreen } from '../screens/incidentDetail/IncidentDetailScreen';
import { OnboardingScreen } from '../screens/onboarding/OnboardingScreen';
import { PlaceDetailScreen } from '../screens/placeDetail/PlaceDetailScreen';
import { PrivacyScreen } from '../screens/privacy/PrivacyScreen';
import { AddWatchedAreaScreen } from '../screens/saved/AddWatchedAreaScreen';
import { EditWatchedAreaScreen } from '../screens/saved/EditWatchedAreaScreen';
import { FirePointScreen } from '../screens/saved/FirePointScreen';
import { WatchedAreaScreen } from '../screens/saved/WatchedAreaScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { SourcesScreen } from '../screens/sources/SourcesScreen';
import { renderScreenBoundary } from './renderScreenBoundary';
import type { StackParamList } from './routes';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<StackParamList>();

/** With Metro's inline requires, `getComponent` defers a screen's modules until it is first opened. */
export function RootNavigator(): ReactElement {
  const isOnboardingComplete = useStore(
    useStores().settings,
    state => state.isOnboardingComplete,
  );
  const isMotionReduced = useReducedMotion();
  return (
    <Stack.Navigator
      screenOptions={{
        headerShown: false,
        animation: isMotionReduced ? 'fade' : 'default',
      }}
      screenLayout={renderScreenBoundary}
    >
      {isOnboardingComplete ? (
        <Stack.Screen name="Tabs" component={TabNavigator} />
      ) : (
        <Stack.Screen name="Onboarding" component={OnboardingScreen} />
      )}
      <Stack.Screen name="AlertDetail" getComponent={() => AlertDetailScreen} />
      <Stack.Screen name="AreaPicker" getComponent={() => AreaPickerScreen} />
      <Stack.Screen name="Assistant" getComponent={() => AssistantScreen} />
      <Stack.Screen name="Compass" getComponent={() => CompassScreen} />
      <Stack.Screen name="Emergency" getComponent={() => EmergencyScreen} />
      <Stack.Screen
        name="EmergencyKit"
        getComponent={() => EmergencyKitScreen}
      />
      <Stack.Screen name="FireRules" getComponent={() => FireRulesScreen} />
      <Stack.Screen name="SafetyGuide" getComponent={() => SafetyGuideScreen} />
      <Stack.Screen
        name="SafetyGuides"
        getComponent={() => SafetyGuidesScreen}
      />
      <Stack.Screen name="PlaceDetail" getComponent={() => PlaceDetailScreen} />
      <Stack.Screen
        name="FirstAidList"
        getComponent={() => FirstAidListScreen}
      />
      <Stack.Screen
        name="FirstAidTopic"
        getComponent={() => FirstAidTopicScreen}
      />
      <Stack.Screen
        name="FirstAidGuided"
        getComponent={() => FirstAidGuidedScreen}
      />
      <Stack.Screen
        name="IncidentDetail"
        getComponent={() => IncidentDetailScreen}
      />
      <Stack.Screen name="Settings" getComponent={() => SettingsScreen} />
      <Stack.Screen name="Sources" getComponent={() => SourcesScreen} />
      <Stack.Screen name="Privacy" getComponent={() => PrivacyScreen} />
      <Stack.Screen name="WatchedArea" getComponent={() => WatchedAreaScreen} />
      <Stack.Screen
        name="AddWatchedArea"
        getComponent={() => AddWatchedAreaScreen}
      />
      <Stack.Screen
        name="EditWatchedArea"
        getComponent={() => EditWatchedAreaScreen}
      />
      <Stack.Screen name="FirePoint" getComponent={() => FirePointScreen} />
    </Stack.Navigator>
  );
}
