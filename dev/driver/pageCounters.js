/* global window, WebGL2RenderingContext */

// Injected before the app loads. It counts React commits and drawn frames.
window.counters = {
  reactCommitCount: 0,
  drawnFrameCount: 0,
  lastDrawTimeMs: 0,
};

window.__REACT_DEVTOOLS_GLOBAL_HOOK__ = {
  supportsFiber: true,
  inject: () => 1,
  onCommitFiberRoot: () => window.counters.reactCommitCount++,
};

let lastFrameTime = null;
for (const methodName of ['clear', 'drawArrays', 'drawRangeElements']) {
  const method = WebGL2RenderingContext.prototype[methodName];
  WebGL2RenderingContext.prototype[methodName] = function (...parameters) {
    // The timeline's time is constant within a frame.
    const frameTime = window.document.timeline.currentTime;
    if (frameTime !== lastFrameTime) {
      lastFrameTime = frameTime;
      window.counters.drawnFrameCount++;
    }
    window.counters.lastDrawTimeMs = window.performance.now();
    return method.apply(this, parameters);
  };
}
