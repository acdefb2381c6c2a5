/** The screens and sheets that load after Today. Import them only through `later`. */
export { OnboardingScreen } from '../dogs/onboarding-screen';
export { EventScreen } from '../events/event-screen';
export { DogSheet } from './dog-sheet';
export { MenuSheet } from './menu-sheet';
export { SettingsScreen } from '../settings/settings-screen';
export { DogScreen } from '../dogs/dog-screen';
export { DogsScreen } from '../dogs/dogs-screen';
export { PaywallScreen } from '../settings/paywall-screen';
