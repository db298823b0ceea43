import { Component, type ComponentProps, type ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { EmptyState } from '@/components/ui/notice';
import { goBack } from '@/lib/common/navigation';
import { useDatabaseStatus, type DatabaseStatus } from '@/lib/db';

type Message = ComponentProps<typeof EmptyState>;

function Trouble(message: Message): ReactNode {
  return (
    <View role="alert" style={styles.cover}>
      <EmptyState {...message} />
    </View>
  );
}

const DATABASE_TROUBLE: Partial<Record<DatabaseStatus, Message>> = {
  'other-tab': {
    icon: 'tab',
    title: 'Voice Planner is open in another tab',
    text: 'Close that tab and this one will carry on.',
  },
  'too-new': {
    icon: 'system-update',
    title: 'These records need a newer Voice Planner',
    text: 'Update the app to open them. Nothing has been changed.',
  },
  unreadable: {
    icon: 'error-outline',
    title: 'Your records could not be opened',
    text: 'The file may be damaged, or the device may be out of space. It has been left as it is. Free some space and open the app again.',
  },
};

/** Covers the app while its records are out of reach. */
export function DatabaseTrouble(): ReactNode {
  const message = DATABASE_TROUBLE[useDatabaseStatus(({ status }) => status)];
  return message ? <Trouble {...message} /> : null;
}

/** Keeps a crash inside its screen, with a way back. */
export class ScreenBoundary extends Component<{ children: ReactNode }, { crashed: boolean }> {
  override state = { crashed: false };

  static getDerivedStateFromError(): { crashed: boolean } {
    return { crashed: true };
  }

  private readonly recover = (): void => {
    goBack();
    this.setState({ crashed: false });
  };

  override render(): ReactNode {
    if (!this.state.crashed) return this.props.children;
    return (
      <Trouble
        icon="error-outline"
        title="This screen ran into a problem"
        text="Everything that you saved is safe."
        action={{ label: 'Go back', onPress: this.recover }}
      />
    );
  }
}

const styles = StyleSheet.create((theme) => ({
  cover: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    left: 0,
    justifyContent: 'center',
    backgroundColor: theme.colors.page,
  },
}));
