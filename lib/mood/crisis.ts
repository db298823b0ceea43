export { mentionsSelfHarm } from '@voice-planner/language';

export const CRISIS_TITLE = 'You don’t have to face this alone';
