/** Reminders that most owners want, as drafts to adjust. None of them gives dosing advice. */
import { CATEGORY_IDS, isMedication } from '../category-set';
import { monthsOld } from '../time-text';
import type { Category, Day, Dog } from '../types';
import { blankDraft, WAKING_HOURS } from './draft';
import type { ReminderDraft } from './draft';
import type { Schedule } from './tracked';
import { gapText } from './words';

export type Template = {
  key: 'potty' | 'potty-after-meals' | 'meals' | 'medication';
  name: string;
  detail: string;
  /** Shown in the form, to explain the values that it starts with. */
  advice?: string;
  category: Category;
  draft: ReminderDraft;
};

/** In minutes: about an hour for each month of age, from 1 to 6 hours. */
export function suggestedPottyGap(birthDate: Day | null, today: Day): number {
  return 60 * (birthDate ? Math.min(6, Math.max(1, monthsOld(birthDate, today))) : 2);
}

/** The templates whose categories exist and are not hidden. */
export function templatesFor(dog: Dog, categories: Category[], today: Day): Template[] {
  const shown = categories.filter(({ hidden }) => !hidden);
  const potty = shown.find(({ isPotty }) => isPotty);
  // A restored file may use its own ids.
  const meal = shown.find(({ id, name }) => id === CATEGORY_IDS.meal || /^meals?$/i.test(name));
  const medication = shown.find(isMedication);
  const gap = suggestedPottyGap(dog.birthDate, today);
  const on = (
    category: Category,
    changes: Partial<ReminderDraft>,
  ): Pick<Template, 'category' | 'draft'> => ({
    category,
    draft: { ...blankDraft(dog.id, category), ...changes },
  });
  const basis = dog.birthDate
    ? `about an hour for each month of age, from 1 to 6 h, so ${gapText(gap)} for ${dog.name}`
    : `about an hour for each month of age. Without a birth date it starts at ${gapText(gap)}`;

  const templates: (Template | undefined)[] = [
    potty && {
      key: 'potty',
      name: 'Potty breaks',
      detail: `${gapText(gap)} apart, as a rule of thumb`,
      advice: `The gap is only a rule of thumb: ${basis}. Change it to suit.`,
      ...on(potty, {
        title: 'Potty break',
        type: 'afterEvent',
        afterMin: String(gap),
        afterHours: WAKING_HOURS,
        intervalMin: String(gap),
      }),
    },
    potty &&
      meal && {
        key: 'potty-after-meals',
        name: 'Potty after meals',
        detail: '15 min after each meal that you log',
        ...on(potty, {
          title: 'Potty after a meal',
          type: 'afterEvent',
          afterMin: '15',
          triggerCategoryId: meal.id,
        }),
      },
    meal && {
      key: 'meals',
      name: 'Meals',
      detail: 'Morning, midday and evening',
      ...on(meal, { title: 'Mealtime', type: 'daily', dailyTimes: ['07:00', '12:00', '18:00'] }),
    },
    medication && {
      key: 'medication',
      name: 'Medication',
      detail: 'At the times that your vet gave you',
      advice: 'Set the times that your vet gave you. The app gives no dosing advice.',
      ...on(medication, { title: 'Medication', type: 'daily' }),
    },
  ];
  return templates.filter((template) => template !== undefined);
}

/** The templates that no reminder of this dog covers yet. */
export function unusedTemplates(
  dog: Dog,
  categories: Category[],
  today: Day,
  reminders: Schedule[],
): Template[] {
  const own = reminders.filter(({ dogId }) => dogId === dog.id);
  return templatesFor(dog, categories, today).filter(
    ({ draft }) =>
      !own.some(
        ({ categoryId, triggerCategoryId }) =>
          categoryId === draft.categoryId && triggerCategoryId === draft.triggerCategoryId,
      ),
  );
}
