import type { IconName } from '@/components/ui/icon';
import { useSession } from '@/lib/api/session';
import { stageOf, type Stage } from '@/lib/capture/describe';
import type { Capture } from '@/lib/capture/drafts';
import { useNetwork } from '@/lib/device/network';

export const STAGES: Record<Stage, { title: string; icon: IconName }> = {
  unfinished: { title: 'Not finished', icon: 'mic-none' },
  'signed-out': { title: 'Waiting for sign-in', icon: 'lock-outline' },
  offline: { title: 'Waiting for a connection', icon: 'cloud-off' },
  reading: { title: 'Reading your words…', icon: 'hourglass-empty' },
  retrying: { title: 'Will try again', icon: 'schedule' },
  failed: { title: 'Could not be read', icon: 'error-outline' },
  ready: { title: 'Ready to review', icon: 'rate-review' },
};

export function useStage(capture: Capture): Stage {
  const signedOut = useSession(({ session }) => session === null);
  const online = useNetwork((network) => network.online);
  return stageOf(capture, signedOut, online);
}
