/** The times that the form's settings would fire, as they are typed. */
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';

import { useClock } from '@/lib/clock';
import { useLogs } from '@/lib/queries/reminders';
import { useCategories } from '@/lib/queries/roster';
import { dayOf, momentAt } from '@/lib/rules/days';
import type { ReminderDetails, reminderDraftRules } from '@/lib/rules/reminders/draft';
import { deadline, nextTimes } from '@/lib/rules/reminders/timing';
import { scheduleText, whenText } from '@/lib/rules/reminders/words';
import { momentText, relativeDayText } from '@/lib/rules/time-text';
import { corner, space, themed } from '@/theme';

import { Text } from '../ui/text';
import type { FieldsProps } from './field-parts';

const SHOWN = 5;

type Props = FieldsProps & { rules: ReturnType<typeof reminderDraftRules> };

export function SchedulePreview({ control, rules }: Props): ReactNode {
  // The times don't depend on the title, so an empty one doesn't hide them.
  const { data: details } = rules.safeParse({ ...useWatch({ control }), title: 'Preview' });
  return (
    <View testID="reminder-preview" style={useStyles().panel}>
      <Text role="heading" variant="tag" tone="accent">
        Next times
      </Text>
      {details ? (
        <Times details={details} />
      ) : (
        <Text tone="inkMuted">They show here once the settings above are complete.</Text>
      )}
    </View>
  );
}

function Times({ details }: { details: ReminderDetails }): ReactNode {
  const styles = useStyles();
  const { now, today, region } = useClock();
  const followedId = details.triggerCategoryId ?? details.categoryId;
  const triggerName = useCategories().find(({ id }) => id === followedId)?.name ?? '';
  const reminder = { ...details, ...useLogs(details), triggerName };
  const moments = nextTimes(reminder, now, region.zone, SHOWN).map((at) =>
    momentAt(at, region.zone),
  );
  const ifLoggedNow =
    details.type === 'afterEvent' &&
    deadline({ ...reminder, latest: null, triggeredAt: now }, region.zone);
  return (
    <>
      <Text variant="label">{scheduleText(reminder, today, region)}</Text>
      {moments.map((moment) => (
        <View key={moment.occurredAt} accessible testID="preview-time" style={styles.line}>
          <Text tone="inkMuted">{relativeDayText(dayOf(moment), today)}</Text>
          <Text>{momentText(moment, region)}</Text>
        </View>
      ))}
      {ifLoggedNow ? (
        <Text tone="inkMuted">
          {`If you logged ${triggerName} now: ${whenText(ifLoggedNow, today, region)}.`}
        </Text>
      ) : (
        moments.length < SHOWN && (
          <Text tone="inkMuted">{moments.length ? 'Then it ends.' : 'No times are left.'}</Text>
        )
      )}
    </>
  );
}

const useStyles = themed((palette) => ({
  panel: {
    padding: space.lg,
    gap: space.xs,
    borderRadius: corner.card,
    backgroundColor: palette.well,
  },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: space.md,
  },
}));
