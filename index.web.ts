/** The entry point in a browser. SQLite's worker starts first, and opens while the router loads. */
import { setLinkAside } from './src/lib/device/shortcuts.web';
import { launch } from './src/lib/queries/launch';

setLinkAside();

void launch().then(() => {
  const { port1, port2 } = new MessageChannel();
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- `import()` would make a chunk
  port1.onmessage = () => require('expo-router/entry');
  port2.postMessage(null);
});
