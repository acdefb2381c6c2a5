/** The entry point on a phone. */
import 'expo-router/entry';
