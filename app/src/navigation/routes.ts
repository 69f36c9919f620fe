import type { FireRadiusKm } from '@farol/core/device';
import type { FirstAidLink } from '@farol/core/firstAid';
import type { Coordinates } from '@farol/core';
import type { GuideId } from '@farol/core/guides';
import type { PlaceCategory } from '@farol/core/places';
import type { FireRiskClass } from '@farol/core/wildfire';
import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export interface CompassDestination extends Coordinates {
  name: string;
}

export type TabParamList = {
  Home: undefined;
  RiskMap: { hotspotCenter: Coordinates } | undefined;
  FirstAid: undefined;
  Nearby: undefined;
  Saved: undefined;
};

export type StackParamList = {
  Onboarding: undefined;
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  AddWatchedArea: undefined;
  AlertDetail: { itemId: string };
  AreaPicker: undefined;
  Assistant: { itemId?: string } | undefined;
  Compass: { destination?: CompassDestination } | undefined;
  EditWatchedArea: { watchedAreaId: string };
  Emergency: { hasDialFailed: boolean } | undefined;
  EmergencyKit: undefined;
  FirePoint: { watchedAreaId: string; fireRadiusKm: FireRadiusKm };
  FireRules: { riskClass: FireRiskClass; date: string };
  FirstAidGuided: Required<FirstAidLink> & { stepIndex: number };
  FirstAidList: undefined;
  FirstAidTopic: FirstAidLink;
  Privacy: undefined;
  SafetyGuide: { guideId: GuideId };
  /** `distanceKm` is measured from the origin of the search that found the place. */
  PlaceDetail: {
    placeId: string;
    category: PlaceCategory;
    distanceKm?: number;
  };
  IncidentDetail: { itemId: string };
  SafetyGuides: undefined;
  Settings: undefined;
  Sources: undefined;
  WatchedArea: { watchedAreaId: string };
};

export type StackScreenProps<RouteName extends keyof StackParamList> =
  NativeStackScreenProps<StackParamList, RouteName>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends StackParamList {}
  }
}
