import '@expo/metro-runtime';

import interFontUrl from '@fontsource-variable/inter/files/inter-latin-opsz-normal.woff2';
import { registerRootComponent } from 'expo';
import { createRootComponent } from '@/createRootComponent';
import { browserServices } from './browserServices';

document.fonts.add(new FontFace('Inter Variable', `url("${interFontUrl}")`, { weight: '100 900' }));

registerRootComponent(createRootComponent(browserServices));
