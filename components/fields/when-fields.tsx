import type { ReactNode } from 'react';

import { IconButton } from '@/components/ui/button';
import { Column, Inline } from '@/components/ui/stack';

import { Field, type FieldProps } from './field';
import { Picker, type PickerProps } from './picker';

type Props = FieldProps &
  Pick<PickerProps, 'value' | 'onChange'> & {
    /** Makes the field optional. */
    onClear?: () => void;
  };

function PickerField({ mode, value, onChange, onClear, ...field }: Props & Pick<PickerProps, 'mode'>): ReactNode {
  return (
    <Field {...field}>
      <Inline gap="none">
        <Column grow>
          <Picker label={field.label} mode={mode} value={value} onChange={onChange} />
        </Column>
        {onClear && !!value && (
          <IconButton label={`Remove ${field.label.toLowerCase()}`} icon="close" onPress={onClear} />
        )}
      </Inline>
    </Field>
  );
}

export const DayField = (props: Props): ReactNode => <PickerField mode="date" {...props} />;

export const TimeField = (props: Props): ReactNode => <PickerField mode="time" {...props} />;
