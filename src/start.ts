/** Runs first, for its effect alone. */
import { launch } from './lib/queries/launch';

launch();
