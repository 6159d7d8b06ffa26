import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';

import { TabBar } from './components/navigation/TabBar';
import type { TabParams } from './routes';
import { ChallengesScreen } from './screens/ChallengesScreen';
import { HomeScreen } from './screens/HomeScreen';
import { MissionsScreen } from './screens/MissionsScreen';
import type * as StatsModule from './screens/StatsScreen';

const Tab = createBottomTabNavigator<TabParams>();

function loadStatsScreen(): typeof StatsModule.StatsScreen {
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- defers evaluating the chart library until Stats opens
  return (require('./screens/StatsScreen') as typeof StatsModule).StatsScreen;
}

export function TabNavigator(): ReactElement {
  return (
    <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      <Tab.Screen name="Home" component={HomeScreen} />
      <Tab.Screen name="Missions" component={MissionsScreen} />
      <Tab.Screen name="Stats" getComponent={loadStatsScreen} />
      <Tab.Screen name="Challenges" component={ChallengesScreen} />
    </Tab.Navigator>
  );
}
