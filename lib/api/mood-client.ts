import { supportAnswerSchema, type SupportAnswer, type SupportRequest } from '@voice-planner/language';

import { callBackend } from './call-backend';

export const moodClient = {
  support: (body: SupportRequest): Promise<SupportAnswer> =>
    callBackend({ path: '/mood/support', body, answer: supportAnswerSchema }),
};
