import { CRISIS_MESSAGE } from '@/packages/language/src/mood-contract';
import type { ReactNode } from 'react';

import { CRISIS_TITLE } from '@/lib/mood/crisis';

import { KindWords } from './kind-words';

export const CrisisNotice = (): ReactNode => <KindWords title={CRISIS_TITLE} text={CRISIS_MESSAGE} />;
