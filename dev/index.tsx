import { registerRootComponent } from 'expo';

import { devServices, standIns } from '@/dev/devServices';
import { DevRoot } from '@/dev/menu/DevRoot';
import { ColorSchemeProvider } from '@/src/theme/ColorSchemeProvider';

declare global {
  /** Lets browser tests and the debugger's console script the stand-ins. */
  var devStandIns: typeof standIns;
}
globalThis.devStandIns = standIns;

registerRootComponent(() => (
  <ColorSchemeProvider>
    <DevRoot services={devServices} standIns={standIns} />
  </ColorSchemeProvider>
));
