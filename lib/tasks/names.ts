import { foldText } from '@voice-planner/language';

export type Named = { id: string; name: string };

/** The id of the row that has this name, whatever its case or accents. */
export const idNamed = (rows: Named[], name: string | undefined): string | undefined =>
  name ? rows.find((row) => foldText(row.name) === foldText(name))?.id : undefined;

export const nameIn = (rows: Named[], id: string | null | undefined): string | undefined =>
  rows.find((row) => row.id === id)?.name;
