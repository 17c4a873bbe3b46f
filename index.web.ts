import '@expo/metro-runtime';

import { openApp } from '@/components/navigation/open-app.web';

queueMicrotask(openApp);
