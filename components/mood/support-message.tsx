import { CRISIS_MESSAGE } from '@voice-planner/language';
import type { ReactNode } from 'react';

import { CrisisNotice } from './crisis-notice';
import { KindWords } from './kind-words';

export const SupportMessage = ({ text }: { text: string }): ReactNode =>
  text === CRISIS_MESSAGE ? <CrisisNotice /> : <KindWords text={text} />;
