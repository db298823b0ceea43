import { Injectable } from '@nestjs/common';
import { CRISIS_MESSAGE, moodMentionsSelfHarm, type SupportRequest } from '@voice-planner/language';

import { writtenSupport } from './written-support';

@Injectable()
export class MoodService {
  /** Nothing of the request is stored or logged. */
  async support(mood: SupportRequest): Promise<string> {
    return moodMentionsSelfHarm(mood) ? CRISIS_MESSAGE : writtenSupport(mood);
  }
}
