/** The entry point in a browser. `scripts/split-script.mjs` relies on these two imports and their order. */
import './src/head-start';
import 'expo-router/entry';
