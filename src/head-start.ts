/**
 * What a browser runs before the router. The build puts this and its imports in the page
 * itself, so SQLite opens while the rest of the app is still compiling. Keep them few.
 */
import { setLinkAside } from './lib/device/shortcuts.web';
import { launch } from './lib/queries/launch';

setLinkAside();
launch();
