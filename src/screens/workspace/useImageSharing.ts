import type { RefObject } from 'react';
import type { FieldCanvasHandle } from '../../component/canvas/FieldCanvas';
import { shareImage } from '../../redux/flows/sharing';
import { useAppDispatch } from '../../redux/hooks';
import type { FrameLoop } from '../../utils/frame/frameLoop';

/** Returns a function that shares the canvas. Overlapping calls are ignored. */
export function useImageSharing(
  frameLoop: FrameLoop,
  canvasRef: RefObject<FieldCanvasHandle | null>,
): () => void {
  const dispatch = useAppDispatch();
  return () => {
    const canvas = canvasRef.current;
    if (!canvas || frameLoop.isCapturing) {
      return;
    }
    dispatch(
      shareImage(capture =>
        frameLoop.captureCleanFrame(() =>
          capture.captureCanvas(canvas.getCaptureTarget()),
        ),
      ),
    );
  };
}
