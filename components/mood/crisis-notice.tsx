import { CRISIS_MESSAGE } from '@voice-planner/language';
import type { ReactNode } from 'react';

import { CRISIS_TITLE } from '@/lib/mood/crisis';

import { KindWords } from './kind-words';

export const CrisisNotice = (): ReactNode => <KindWords title={CRISIS_TITLE} text={CRISIS_MESSAGE} />;
