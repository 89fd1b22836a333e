import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

/** Measures the width for a chart, which the library does not do, and presents it to screen readers as one image. */
export function ChartFrame({
  label,
  minHeight,
  renderChart,
}: {
  label: string;
  minHeight: number;
  renderChart: (width: number) => ReactNode;
}): ReactNode {
  const [width, setWidth] = useState(0);
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      style={[styles.frame, { minHeight }]}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      {width > 0 && renderChart(width)}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden', pointerEvents: 'none' },
});
