import buildSettings from './build-settings.json';
import { parseBuildSettings } from './src/native/buildSettings';
import { createNativeComponents } from './src/native/createNativeComponents';
import { createNativeServices } from './src/native/createNativeServices';
import { registerApp } from './src/native/registerApp';

const settings = parseBuildSettings(buildSettings, { isRelease: !__DEV__ });

registerApp(createNativeServices(settings), createNativeComponents(settings));
