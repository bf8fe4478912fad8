import {
  Canvas,
  Picture,
  useCanvasRef,
  useFonts,
} from '@shopify/react-native-skia';
import {
  memo,
  useEffect,
  useImperativeHandle,
  useRef,
  type ReactElement,
  type Ref,
} from 'react';
import { StyleSheet, View } from 'react-native';
import canvasFont from '../../../assets/fonts/SourceSans3-SemiBold.ttf';
import { CANVAS_FONT_FAMILY, TextShaper } from '../../utils/drawing/text';
import type { FrameLoop } from '../../utils/frame/frameLoop';
import type { CaptureTarget } from '../../utils/platform/services';
import { usePictureSlot } from './usePictureSlot';

export interface FieldCanvasHandle {
  getCaptureTarget: () => CaptureTarget;
}

interface FieldCanvasProps {
  frameLoop: FrameLoop;
  ref: Ref<FieldCanvasHandle>;
}

/** Two stacked canvases, so that moving particles never repaint the field. */
function FieldCanvasView({ frameLoop, ref }: FieldCanvasProps): ReactElement {
  const fonts = useFonts({ [CANVAS_FONT_FAMILY]: [canvasFont] });
  const [fieldPicture, showField] = usePictureSlot();
  const [overlayPicture, showOverlay] = usePictureSlot();
  const view = useRef<View>(null);
  const fieldCanvas = useCanvasRef();
  const overlayCanvas = useCanvasRef();

  useEffect(() => {
    if (fonts) {
      return frameLoop.attachCanvas(
        { showField, showOverlay },
        new TextShaper(fonts),
      );
    }
  }, [frameLoop, fonts, showField, showOverlay]);

  useImperativeHandle(ref, () => ({
    getCaptureTarget: () => {
      if (!view.current || !fieldCanvas.current || !overlayCanvas.current) {
        throw new Error('The canvas views are not mounted.');
      }
      return {
        view: view.current,
        canvases: [fieldCanvas.current, overlayCanvas.current],
      };
    },
  }));

  return (
    <View ref={view} collapsable={false} style={styles.layer}>
      <Canvas ref={fieldCanvas} style={LAYER_STYLE}>
        <Picture picture={fieldPicture} />
      </Canvas>
      <Canvas ref={overlayCanvas} style={LAYER_STYLE}>
        <Picture picture={overlayPicture} />
      </Canvas>
    </View>
  );
}

export const FieldCanvas = memo(FieldCanvasView);

const LAYER_STYLE = {
  position: 'absolute',
  width: '100%',
  height: '100%',
} as const;

const styles = StyleSheet.create({
  layer: { ...LAYER_STYLE, pointerEvents: 'none' },
});
