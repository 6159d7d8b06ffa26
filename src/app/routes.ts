import type { NavigatorScreenParams } from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';

import type { Mission, MissionRun } from './lib/domain';

export type LegalDocument = 'privacy' | 'terms';

export type TabParams = {
  Home: undefined;
  Missions: undefined;
  Stats: undefined;
  Challenges: undefined;
};

export type StackParams = {
  OnboardingIntro: undefined;
  OnboardingAuthorization: undefined;
  OnboardingSelection: undefined;
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  Authorization: undefined;
  BlockPicker: undefined;
  MissionEditor: { mission: Mission | null };
  MissionRun: { run: MissionRun; isRestored: boolean };
  Templates: undefined;
  Activity: undefined;
  Settings: undefined;
  Legal: { document: LegalDocument };
};

export type StackNavigation = NativeStackNavigationProp<StackParams>;
export type ScreenProps<Name extends keyof StackParams> = NativeStackScreenProps<StackParams, Name>;

const ROUTES_WITH_UNSAVED_STATE: (keyof StackParams)[] = [
  'MissionRun',
  'MissionEditor',
  'BlockPicker',
  'OnboardingSelection',
];

export function hasWorkInProgress(routeName: string | undefined): boolean {
  return ROUTES_WITH_UNSAVED_STATE.some((name) => name === routeName);
}
