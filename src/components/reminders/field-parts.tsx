/** Parts that the form's three types share. */
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import type { Control } from 'react-hook-form';

import { useRegion } from '@/lib/clock';
import { toMinute, toTimeOfDay } from '@/lib/rules/days';
import type { ReminderDetails, ReminderDraft } from '@/lib/rules/reminders/draft';
import { minuteText } from '@/lib/rules/time-text';
import type { TimeOfDay } from '@/lib/rules/types';
import { size, usePalette } from '@/theme';

import { RowCard } from '../ui/card';
import { FoldRow } from '../ui/fold-row';
import { Row } from '../ui/row';
import { TimePicker } from '../ui/time-picker';

export type FieldsProps = { control: Control<ReminderDraft, unknown, ReminderDetails> };

/** One top-level value of the draft, with its error. */
export function useDraftField<Name extends keyof ReminderDraft>(
  control: FieldsProps['control'],
  name: Name,
): {
  value: ReminderDraft[Name];
  set: (value: ReminderDraft[Name]) => void;
  blur: () => void;
  error?: string;
} {
  const { field, fieldState } = useController({ control, name: name as keyof ReminderDraft });
  return {
    value: field.value as ReminderDraft[Name],
    set: field.onChange,
    blur: field.onBlur,
    error: fieldState.error?.message,
  };
}

type TimeProps = {
  label: string;
  time: TimeOfDay;
  onChange: (time: TimeOfDay) => void;
  startOpen?: boolean;
  children?: ReactNode;
};

export function TimeFold({ label, time, onChange, startOpen, children }: TimeProps): ReactNode {
  const minute = toMinute(time);
  return (
    <FoldRow label={label} value={minuteText(minute, useRegion().uses24h)} startOpen={startOpen}>
      <TimePicker minute={minute} onChange={(next) => onChange(toTimeOfDay(next))} />
      {children}
    </FoldRow>
  );
}

type MoreProps = { inUse: boolean; hint: string; children: ReactNode };

/** Once shown they stay, so that no setting and no error is ever out of sight. */
export function MoreOptions({ inUse, hint, children }: MoreProps): ReactNode {
  const [shown, setShown] = useState(inUse);
  const { inkFaint } = usePalette();
  if (shown) return children;
  return (
    <RowCard>
      <Row
        title="More options"
        detail={hint}
        aria-label="More options"
        accessibilityHint={hint}
        trail={<ChevronDown size={size.icon} color={inkFaint} />}
        onPress={() => setShown(true)}
      />
    </RowCard>
  );
}
