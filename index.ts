import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from '@/App';
import { parseContentUrl } from '@/services/content/parse-content-url';
import { createDeviceServices } from '@/services/device-services';
import { createDeviceRecognizer } from '@/services/recognizer/device-recognizer';

const contentUrl = parseContentUrl(process.env.EXPO_PUBLIC_CONTENT_URL);
const services = { ...createDeviceServices(contentUrl), recognizer: createDeviceRecognizer() };

registerRootComponent(() => createElement(App, { services }));
