/** The entry point. The database starts opening before the router is even loaded. */
import './src/start';
import 'expo-router/entry';
