import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement, ReactNode } from 'react';

import { CalendarPage } from '@/components/calendar/calendar-page';
import { GoalsPage } from '@/components/goals/goals-page';
import { TabBar } from '@/components/shell/tab-bar';
import { ScreenBoundary } from '@/components/shell/trouble';
import { TasksPage } from '@/components/tasks/tasks-page';
import { TodayPage } from '@/components/today/today-page';
import { InTabs } from '@/components/ui/page';
import type { TabRoutes } from '@/lib/common/navigation';

import { routes } from './routes';

const Stack = createNativeStackNavigator();
const Tab = createBottomTabNavigator<TabRoutes>();

const guarded = ({ children }: { children: ReactNode }): ReactElement => <ScreenBoundary>{children}</ScreenBoundary>;

function Tabs(): ReactNode {
  return (
    <InTabs value>
      <Tab.Navigator
        tabBar={(props) => <TabBar {...props} />}
        screenOptions={{ headerShown: false }}
        screenLayout={guarded}
      >
        <Tab.Screen name="Today" getComponent={() => TodayPage} />
        <Tab.Screen name="Tasks" getComponent={() => TasksPage} />
        <Tab.Screen name="Goals" getComponent={() => GoalsPage} />
        <Tab.Screen name="Calendar" getComponent={() => CalendarPage} />
      </Tab.Navigator>
    </InTabs>
  );
}

export function Navigator(): ReactNode {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }} screenLayout={guarded}>
      <Stack.Screen name="Tabs" component={Tabs} />
      {routes.map(([name, { render, options }]) => (
        <Stack.Screen key={name} name={name} options={options}>
          {({ route }) => render(route.params)}
        </Stack.Screen>
      ))}
    </Stack.Navigator>
  );
}
