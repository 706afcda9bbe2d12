import { createRoot, type Root } from 'react-dom/client';
import { App } from '../../src/App';
import { ScrubArea } from '../../src/native/ScrubArea';
import { GestureRoot, SwipeRow } from '../../src/native/SwipeRow';
import { openWebSocket } from '../../src/services/EventSocket';
import type { NativeComponents } from '../../src/services/NativeComponents';
import { fetchClockOffsetMs } from '../devServer';
import { FakeDevice } from '../fakes/FakeDevice';
import { browserStorage } from './browserStorage';
import { NotificationTray } from './NotificationTray';
import { ControlPanel } from './panel/ControlPanel';
import { PreviewControls } from './PreviewControls';
import { BeachMap } from './standIns/BeachMap';
import { DateTimePicker } from './standIns/DateTimePicker';
import { Gradient } from './standIns/Gradient';

function createRootAt(elementId: string): Root {
  const element = document.getElementById(elementId);
  if (element === null) {
    throw new Error(`index.html has no element with id=${elementId}`);
  }
  return createRoot(element);
}

const { VITE_API_URL: apiUrl, VITE_FORECAST_PROVIDER_URL: providerUrl } =
  import.meta.env;
const query = new URLSearchParams(location.search);
const device = new FakeDevice(browserStorage);
const controls = new PreviewControls(device, apiUrl, providerUrl);
controls.applyQuery(query);
window.flagside = controls;
device.clock.offsetMs = await fetchClockOffsetMs(apiUrl);

const services = device.createServices({
  apiUrl,
  fetch: (...parameters) => fetch(...parameters),
  openSocket: openWebSocket,
});
const components: NativeComponents = {
  Gradient,
  GestureRoot,
  SwipeRow,
  ScrubArea,
  DateTimePicker,
  // `?map=none` shows a build that has no Mapbox token.
  BeachMap: query.get('map') === 'none' ? null : BeachMap,
};

createRootAt('phone').render(
  <>
    <App services={services} components={components} safeAreaMetrics={null} />
    <NotificationTray push={device.push} />
  </>,
);
createRootAt('control-panel').render(<ControlPanel controls={controls} />);
