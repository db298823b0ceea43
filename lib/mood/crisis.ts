export { mentionsSelfHarm } from '@/packages/language/src/mood-contract';

export const CRISIS_TITLE = 'You don’t have to face this alone';
