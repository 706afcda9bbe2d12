// The phone's entry point under `npm run dev`: the real adapters, with the dev
// server's clock, so that the preview's control panel moves this app's too.
import { createNativeComponents } from '../src/native/createNativeComponents';
import { createNativeServices } from '../src/native/createNativeServices';
import { registerApp } from '../src/native/registerApp';
import { logFailure } from '../src/services/logger';
import { fetchClockOffsetMs } from './devServer';
import { FakeClock } from './fakes/FakeClock';
import settings from './phone-settings.json';

const services = createNativeServices(settings);
const clock = new FakeClock();

function followServerClock() {
  fetchClockOffsetMs(settings.apiUrl)
    .then((offsetMs) => {
      clock.offsetMs = offsetMs;
    })
    .catch((error) => logFailure('Reading the dev clock', error));
}

followServerClock();
services.lifecycle.subscribe(followServerClock);

registerApp({ ...services, clock }, createNativeComponents(settings));
