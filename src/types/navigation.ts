import type { NavigatorScreenParams } from '@react-navigation/native';

export type TabParamList = {
  Record: undefined;
  Data: undefined;
  Compass: undefined;
  /** `calculationId` reopens a saved calculation. */
  Calculator: { calculationId?: string } | undefined;
};

export type RootStackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  SessionDetail: { sessionId: string };
  CrowdMap: undefined;
  CalculatorHistory: undefined;
  SensorCheck: undefined;
  Settings: undefined;
  Appearance: undefined;
  About: undefined;
};

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootStackParamList {}
  }
}
