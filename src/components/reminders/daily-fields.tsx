/** The settings of a Daily reminder: its times, and which days it runs on. */
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import type { ReactNode } from 'react';
import { useFormState } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { useCurrentDay } from '@/lib/clock';
import { addDays } from '@/lib/rules/days';
import { anotherTime, MAX_DAILY_TIMES } from '@/lib/rules/reminders/draft';
import { relativeDayText } from '@/lib/rules/time-text';
import type { Day } from '@/lib/rules/types';
import { space } from '@/theme';

import { Button } from '../ui/button';
import { RowCard } from '../ui/card';
import { DayPicker } from '../ui/day-picker';
import { ErrorText } from '../ui/error-text';
import { Field } from '../ui/field';
import { FoldRow } from '../ui/fold-row';
import { SwitchRow } from '../ui/switch-row';
import { TextField } from '../ui/text-field';
import { MoreOptions, TimeFold, useDraftField } from './field-parts';
import type { FieldsProps } from './field-parts';

const USUAL_REPEAT_DAYS = '30';
const USUAL_COURSE_DAYS = 7;

function TimesField({ control }: FieldsProps): ReactNode {
  const { value: times, set, error } = useDraftField(control, 'dailyTimes');
  // A row keeps its key, and so stays open, while its time changes and others come and go.
  const [firstNewKey] = useState(times.length);
  const [keys, setKeys] = useState(() => times.map((_, index) => index));

  function add(): void {
    setKeys([...keys, Math.max(firstNewKey - 1, ...keys) + 1]);
    set([...times, anotherTime(times)]);
  }
  function remove(removed: number): void {
    setKeys(keys.filter((_, index) => index !== removed));
    set(times.filter((_, index) => index !== removed));
  }
  return (
    <Field label={`Times (up to ${MAX_DAILY_TIMES})`} error={error}>
      <RowCard>
        {times.map((time, index) => (
          <TimeFold
            key={keys[index]}
            label={`Time ${index + 1}`}
            time={time}
            startOpen={keys[index]! >= firstNewKey}
            onChange={(next) => set(times.map((each, at) => (at === index ? next : each)))}
          >
            {times.length > 1 && (
              <Button
                kind="link"
                label={`Remove time ${index + 1}`}
                onPress={() => remove(index)}
              />
            )}
          </TimeFold>
        ))}
        {times.length < MAX_DAILY_TIMES && (
          <Button kind="link" label="Add a time" icon={Plus} onPress={add} />
        )}
      </RowCard>
    </Field>
  );
}

type DayProps = { label: string; day: Day; onChange: (day: Day) => void };

function DayFold({ label, day, onChange }: DayProps): ReactNode {
  return (
    <FoldRow label={label} value={relativeDayText(day, useCurrentDay())}>
      <DayPicker day={day} onChange={onChange} yearsBack={1} yearsAhead={3} />
    </FoldRow>
  );
}

export function DailyFields({ control }: FieldsProps): ReactNode {
  const today = useCurrentDay();
  const { value: repeat, set: setRepeat, blur } = useDraftField(control, 'repeat');
  const end = useDraftField(control, 'endDate');
  const skip = useDraftField(control, 'skipIfLogged');
  const { errors } = useFormState({ control });
  const firstDay = repeat && repeat.startDate > today ? repeat.startDate : today;
  return (
    <>
      <TimesField control={control} />
      <MoreOptions
        hint="An end date, every few days, or skip if logged"
        inUse={repeat !== null || end.value !== null || skip.value}
      >
        <RowCard>
          <SwitchRow
            label="Repeat every few days"
            detail="Such as a monthly dewormer."
            value={repeat !== null}
            onChange={(on) =>
              setRepeat(on ? { everyDays: USUAL_REPEAT_DAYS, startDate: today } : null)
            }
          />
          {repeat && (
            <View style={styles.inset}>
              <TextField
                label="Days between"
                inputMode="numeric"
                returnKeyType="done"
                selectTextOnFocus
                value={repeat.everyDays}
                onChangeText={(everyDays) => setRepeat({ ...repeat, everyDays })}
                onBlur={blur}
                error={errors.repeat?.everyDays?.message}
              />
            </View>
          )}
          {repeat && (
            <DayFold
              label="First day"
              day={repeat.startDate}
              onChange={(startDate) => setRepeat({ ...repeat, startDate })}
            />
          )}
        </RowCard>
        <View style={styles.withError}>
          <RowCard>
            <SwitchRow
              label="End on a date"
              detail="Such as a course of antibiotics."
              value={end.value !== null}
              onChange={(on) => end.set(on ? addDays(firstDay, USUAL_COURSE_DAYS - 1) : null)}
            />
            {end.value !== null && <DayFold label="Last day" day={end.value} onChange={end.set} />}
          </RowCard>
          <ErrorText text={end.error} />
        </View>
        <RowCard>
          <SwitchRow
            label="Skip if already logged"
            detail="Stays quiet when you logged it in the hour before."
            value={skip.value}
            onChange={skip.set}
          />
        </RowCard>
      </MoreOptions>
    </>
  );
}

const styles = StyleSheet.create({
  inset: { paddingHorizontal: space.lg, paddingVertical: space.md },
  withError: { gap: space.xs },
});
