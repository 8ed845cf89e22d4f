import { useEffect, useState, type ReactNode } from 'react';
import { View, type GestureResponderEvent } from 'react-native';

/** The finger covers part of the chart, so the cursor stays this long after the release. */
const CURSOR_TIMEOUT_MS = 4000;

type Touch = { x: number; isReleased: boolean };

type ChartTouchLayerProps = {
  /** Spoken in place of the chart. */
  summary: string;
  renderCursor: (touchedX: number) => ReactNode;
};

/** Covers a chart and holds its touch state, so that a moving finger does not re-render the plot. */
export function ChartTouchLayer({ summary, renderCursor }: ChartTouchLayerProps): ReactNode {
  const [touch, setTouch] = useState<Touch | null>(null);

  useEffect(() => {
    if (!touch?.isReleased) return;
    const timer = setTimeout(() => setTouch(null), CURSOR_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [touch]);

  function moveCursor(event: GestureResponderEvent): void {
    setTouch({ x: event.nativeEvent.locationX, isReleased: false });
  }

  return (
    <View
      accessible
      role="img"
      aria-label={summary}
      className="absolute inset-0"
      onStartShouldSetResponder={() => true}
      onResponderGrant={moveCursor}
      onResponderMove={moveCursor}
      onResponderRelease={() => setTouch((current) => current && { ...current, isReleased: true })}
      // The enclosing scroll view took over the gesture.
      onResponderTerminate={() => setTouch(null)}
    >
      {touch && <View className="pointer-events-none flex-1">{renderCursor(touch.x)}</View>}
    </View>
  );
}
