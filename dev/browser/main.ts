/// <reference types="vite/client" />
import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/module/web';
import canvasKitUrl from 'canvaskit-wasm/bin/full/canvaskit.wasm?url';

// Skia binds to CanvasKit when it is imported, so the app loads afterwards.
LoadSkiaWeb({ locateFile: () => canvasKitUrl }).then(() => import('./runApp'));
