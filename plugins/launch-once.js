/**
 * Android hands an activity its first intent again when it is reopened from Recents or rebuilt after
 * a text-size change. A shortcut's intent would then log a second time, so it is replaced.
 */
const { withMainActivity } = require('expo/config-plugins');

const ON_CREATE = 'override fun onCreate(savedInstanceState: Bundle?) {';
const GUARD = `
    if (savedInstanceState != null || (intent.flags and android.content.Intent.FLAG_ACTIVITY_LAUNCHED_FROM_HISTORY) != 0) {
      intent = android.content.Intent(android.content.Intent.ACTION_MAIN).setComponent(componentName)
    }`;

module.exports = (config) =>
  withMainActivity(config, (mod) => {
    const { contents } = mod.modResults;
    if (!contents.includes(ON_CREATE)) throw new Error('MainActivity has no onCreate to guard.');
    if (!contents.includes(GUARD))
      mod.modResults.contents = contents.replace(ON_CREATE, ON_CREATE + GUARD);
    return mod;
  });
