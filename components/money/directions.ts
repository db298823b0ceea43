import { capitalise, DIRECTIONS, type Direction } from '@voice-planner/language';

import type { Option } from '@/components/ui/chip';

export const DIRECTION_OPTIONS: Option<Direction>[] = DIRECTIONS.map((value) => ({ value, label: capitalise(value) }));
