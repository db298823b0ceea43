import { startRetries } from '@/lib/capture/retries';

export function startReviewServices(): void {
  startRetries();
}
