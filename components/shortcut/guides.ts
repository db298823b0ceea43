import { Platform } from 'react-native';

import type { IconName } from '@/components/ui/icon';
import { showError } from '@/lib/common/errors';
import { links } from '@/lib/device/links';
import { openAndroidSettings } from '@/lib/device/system-settings';

/** `onPress` goes to where the steps begin, if the phone lets an app do that. */
type Guide = { icon: IconName; title: string; detail: string; onPress?: () => void };

const IPHONE: Guide[] = [
  {
    icon: 'radio-button-checked',
    title: 'Action Button',
    detail: 'In Settings, open Action Button, choose Shortcut, then Voice Planner and Capture.',
  },
  {
    icon: 'touch-app',
    title: 'Back Tap',
    detail:
      'In Settings, open Accessibility, Touch, Back Tap, and choose Capture. If it is not listed, first add it to a shortcut in the Shortcuts app.',
  },
  { icon: 'record-voice-over', title: 'Siri', detail: 'Say “Capture with Voice Planner”.' },
  {
    icon: 'link',
    title: 'A shortcut of your own',
    detail: 'In the Shortcuts app, add the action Open URLs with one of the links below.',
    onPress: () => links.open('shortcuts://').catch(showError),
  },
];

const ANDROID: Guide[] = [
  {
    icon: 'power-settings-new',
    title: 'Hold the power or home button',
    detail: 'Choose Voice Planner as the digital assistant app. It takes the place of your present assistant.',
    onPress: () => openAndroidSettings?.('VOICE_INPUT_SETTINGS').catch(showError),
  },
  {
    icon: 'add-to-home-screen',
    title: 'Home screen',
    detail: 'Hold the Voice Planner icon, then drag Capture to where you want it.',
  },
  {
    icon: 'touch-app',
    title: 'Side key or Quick Tap',
    detail: 'Set it to open Voice Planner, and turn on “Listen when the app opens” here.',
  },
];

const BROWSER: Guide[] = [
  {
    icon: 'bookmark-border',
    title: 'Bookmark',
    detail: 'Bookmark the first link below, or add it to your home screen.',
  },
  {
    icon: 'keyboard',
    title: 'Keyboard shortcut',
    detail: 'In your computer’s settings or launcher, give a key the job of opening that link.',
  },
  {
    icon: 'smartphone',
    title: 'A button on your phone',
    detail: 'The phone app can use the Action Button, Back Tap, Siri, the power button or a side key.',
  },
];

export const GUIDES = Platform.select({ ios: IPHONE, android: ANDROID, default: BROWSER });

export const LINK_EXAMPLES = [
  { query: '', does: 'Listen' },
  { query: '?list=Groceries', does: 'Listen, and put tasks in one list' },
  { query: '?type=journal', does: 'Listen for a journal entry' },
  { query: '?mode=type', does: 'Open the keyboard' },
  { query: '?text=buy%20milk', does: 'Review words from another app' },
];
