import type { ReactNode } from 'react';

import { Column } from '@/components/ui/stack';
import { Txt } from '@/components/ui/txt';

export type FieldProps = { label: string; error?: string; hint?: string; hideLabel?: boolean };

/** A label above a control, and its error or hint below. */
export function Field({
  label,
  error,
  hint,
  hideLabel = false,
  children,
}: FieldProps & { children: ReactNode }): ReactNode {
  return (
    <Column gap="xs">
      {!hideLabel && (
        <Txt kind="label" color="textSoft">
          {label}
        </Txt>
      )}
      {children}
      {!!(error || hint) && (
        <Txt kind="detail" role={error ? 'alert' : undefined} color={error ? 'danger' : 'textSoft'}>
          {error || hint}
        </Txt>
      )}
    </Column>
  );
}
