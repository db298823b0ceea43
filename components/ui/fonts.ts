import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { FontDisplay, loadAsync } from 'expo-font';

/** Nothing waits for this: text shows in the system's font until Inter arrives, or if it never does. */
export function loadFonts(): void {
  const faces = { 'Inter-Regular': Inter_400Regular, 'Inter-SemiBold': Inter_600SemiBold, 'Inter-Bold': Inter_700Bold };
  for (const [name, uri] of Object.entries(faces))
    loadAsync(name, { uri, display: FontDisplay.SWAP }).catch(() => undefined);
}
