/** Retakes the pictures in docs/images from the built app. */
import tests from './playwright.config';

export default { ...tests, testDir: 'scripts/pictures' };
