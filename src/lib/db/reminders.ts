/** SQL for reminders. */
import type { Reminder } from '../rules/types';
import { defineTable } from './table';

export const reminders = defineTable<Reminder>('reminders', {
  id: 'plain',
  dogId: 'plain',
  categoryId: 'plain',
  title: 'plain',
  type: 'plain',
  enabled: 'flag',
  intervalMin: 'plain',
  activeFrom: 'plain',
  activeTo: 'plain',
  dailyTimes: 'json',
  afterMin: 'plain',
  triggerCategoryId: 'plain',
  everyDays: 'plain',
  startDate: 'plain',
  endDate: 'plain',
  skipIfLogged: 'flag',
  armedAt: 'plain',
  skippedAt: 'plain',
});
