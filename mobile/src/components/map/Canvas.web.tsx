import { Component, type ReactElement, type ReactNode, Suspense, lazy } from 'react';
import type { CanvasProps } from './types';

// MapLibre is a third of the app's code, so screens open first and their map follows.
const LibreCanvas = lazy(async () => ({ default: (await import('./LibreCanvas')).Canvas }));

export const CanvasMarker = lazy(async () => ({
  default: (await import('./LibreCanvas')).CanvasMarker,
}));

/** With no WebGL, or no connection to fetch the map's code, the screen works without its map. */
class MapGuard extends Component<{ children: ReactNode }, { failed: boolean }> {
  override state = { failed: false };

  static getDerivedStateFromError(): { failed: boolean } {
    return { failed: true };
  }

  override render(): ReactNode {
    return this.state.failed ? null : this.props.children;
  }
}

export function Canvas(props: CanvasProps): ReactElement {
  return (
    <MapGuard>
      <Suspense>
        <LibreCanvas {...props} />
      </Suspense>
    </MapGuard>
  );
}
