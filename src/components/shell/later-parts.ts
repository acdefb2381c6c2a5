/** The screens and sheets that load after Today. Import them only through `later`. */
export { CalendarScreen } from '../calendar/calendar-screen';
export { CategoriesScreen } from '../categories/categories-screen';
export { CategoryScreen } from '../categories/category-screen';
export { ChartsScreen } from '../charts/charts-screen';
export { DogScreen } from '../dogs/dog-screen';
export { DogsScreen } from '../dogs/dogs-screen';
export { OnboardingScreen } from '../dogs/onboarding-screen';
export { EventScreen } from '../events/event-screen';
export { ReminderScreen } from '../reminders/reminder-screen';
export { RemindersScreen } from '../reminders/reminders-screen';
export { DeleteAllScreen } from '../settings/delete-all-screen';
export { PaywallScreen } from '../settings/paywall-screen';
export { SettingsScreen } from '../settings/settings-screen';
export { ShortcutsScreen } from '../settings/shortcuts-screen';
export { YearScreen } from '../year/year-screen';
export { DogSheet } from './dog-sheet';
export { MenuSheet } from './menu-sheet';
