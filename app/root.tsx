import { NavigationContainer } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { ReminderHost } from '@/components/reminders/reminder-host';
import { useNavigationTheme } from '@/components/shell/appearance';
import { DatabaseTrouble } from '@/components/shell/trouble';
import { QuestionHost } from '@/components/ui/question-host';
import { ToastHost } from '@/components/ui/toast-host';
import { followScreens } from '@/lib/capture/listening';
import { navigation } from '@/lib/common/navigation';

import { linking } from './linking';
import { Navigator } from './navigator';

export function Root(): ReactNode {
  const theme = useNavigationTheme();
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <ReminderHost />
        <NavigationContainer
          onReady={followScreens}
          onStateChange={followScreens}
          ref={navigation}
          theme={theme}
          linking={linking}
          documentTitle={{ enabled: false }}
        >
          <Navigator />
        </NavigationContainer>
        <ToastHost />
        <QuestionHost />
        <DatabaseTrouble />
        <StatusBar style={theme.dark ? 'light' : 'dark'} />
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
