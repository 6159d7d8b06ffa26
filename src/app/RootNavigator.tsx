import {
  NavigationContainer,
  useNavigationContainerRef,
  type InitialState,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useState, type ReactElement } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { useTheme } from '../common/ui';
import { RouteToastHost } from './components/navigation/RouteToastHost';
import { useEntitlementRefresh } from './hooks/premium/useEntitlementRefresh';
import { useAppContext } from './hooks/useAppContext';
import { useAppSync } from './hooks/useAppSync';
import { useDeepLinks } from './hooks/useDeepLinks';
import { useSnapshot } from './hooks/useSnapshot';
import { useTimeZoneReload } from './hooks/useTimeZoneReload';
import type { MissionRun } from './lib/domain';
import type { StackParams } from './routes';
import { ActivityScreen } from './screens/ActivityScreen';
import { AuthorizationScreen } from './screens/AuthorizationScreen';
import { BlockPickerScreen } from './screens/BlockPickerScreen';
import { LegalScreen } from './screens/LegalScreen';
import { MissionEditorScreen } from './screens/MissionEditorScreen';
import { MissionRunScreen } from './screens/MissionRunScreen';
import { OnboardingAuthorizationScreen } from './screens/OnboardingAuthorizationScreen';
import { OnboardingIntroScreen } from './screens/OnboardingIntroScreen';
import { OnboardingSelectionScreen } from './screens/OnboardingSelectionScreen';
import { SettingsScreen } from './screens/SettingsScreen';
import { TemplatesScreen } from './screens/TemplatesScreen';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<StackParams>();

function createInitialState(activeRun: MissionRun | null): InitialState | undefined {
  if (!activeRun) return undefined;
  const params: StackParams['MissionRun'] = { run: activeRun, isRestored: true };
  return { index: 1, routes: [{ name: 'Tabs' }, { name: 'MissionRun', params }] };
}

export function RootNavigator(): ReactElement {
  const { store } = useAppContext();
  const { navigationTheme } = useTheme();
  const runAnimation = useReducedMotion() ? 'fade' : 'slide_from_bottom';
  const navigation = useNavigationContainerRef<StackParams>();
  const [isReady, setIsReady] = useState(false);
  const [initialState] = useState(() => createInitialState(store.getState().activeRun));
  const step = useSnapshot((snapshot) => snapshot.settings.onboardingStep);

  useAppSync();
  useEntitlementRefresh();
  useDeepLinks(isReady ? navigation : null);
  useTimeZoneReload(isReady ? navigation : null);

  return (
    <NavigationContainer
      ref={navigation}
      theme={navigationTheme}
      initialState={initialState}
      onReady={() => setIsReady(true)}
    >
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        {step === 'intro' && (
          <Stack.Screen name="OnboardingIntro" component={OnboardingIntroScreen} />
        )}
        {step === 'authorization' && (
          <Stack.Screen name="OnboardingAuthorization" component={OnboardingAuthorizationScreen} />
        )}
        {step === 'selection' && (
          <Stack.Screen name="OnboardingSelection" component={OnboardingSelectionScreen} />
        )}
        {step === 'templates' && (
          <>
            <Stack.Screen name="Tabs" component={TabNavigator} />
            <Stack.Screen
              name="MissionRun"
              component={MissionRunScreen}
              options={{ gestureEnabled: false, animation: runAnimation }}
            />
            <Stack.Screen name="MissionEditor" component={MissionEditorScreen} />
            <Stack.Screen name="Templates" component={TemplatesScreen} />
            <Stack.Screen name="Activity" component={ActivityScreen} />
            <Stack.Screen name="Settings" component={SettingsScreen} />
            <Stack.Screen name="Authorization" component={AuthorizationScreen} />
            <Stack.Screen name="BlockPicker" component={BlockPickerScreen} />
            <Stack.Screen name="Legal" component={LegalScreen} />
          </>
        )}
      </Stack.Navigator>
      <RouteToastHost />
    </NavigationContainer>
  );
}
