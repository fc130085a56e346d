// Vertical bars for `data`: `[{ value, label?, isHighlighted? }]`. Axis labels are thinned until they fit.
import { useState } from 'react';
import Svg, { G, Rect, Text as SvgText } from 'react-native-svg';
import { useDirection, usePalette, useTextStyle } from '../hooks/useTheme';
import DirectionView from './DirectionView';

const MIN_BAR_HEIGHT = 4;
const MAX_BAR_WIDTH = 32;
const AXIS_HEIGHT = 20;
const CHARACTER_WIDTH = 7;

// The chart is laid out left to right, which would put an Arabic time's suffix before its digits.
function isolateRightToLeft(text) {
  return `\u2067${text}\u2069`;
}

export default function BarChart({ data, label, height = 96, style }) {
  const palette = usePalette();
  const { fontFamily, fontSize } = useTextStyle('small');
  const isRightToLeft = useDirection() === 'rtl';
  const bars = isRightToLeft ? [...data].reverse() : data;
  const [width, setWidth] = useState(0);

  const labelWidth = Math.max(0, ...bars.map((bar) => bar.label?.length ?? 0)) * CHARACTER_WIDTH;
  const plotHeight = labelWidth > 0 ? height - AXIS_HEIGHT : height;
  const slotWidth = width / bars.length;
  const barWidth = Math.min(slotWidth * 0.72, MAX_BAR_WIDTH);
  const maxValue = Math.max(1, ...bars.map((bar) => bar.value));
  const labelInterval = Math.ceil((labelWidth + CHARACTER_WIDTH) / slotWidth);
  const firstLabelIndex = Math.ceil((labelWidth / slotWidth - 1) / 2);

  function getBarColor(bar) {
    if (bar.value <= 0) return palette.lineStrong;
    return bar.isHighlighted ? palette.chartHighlight : palette.accent;
  }

  function renderBar(bar, index) {
    const centerX = (index + 0.5) * slotWidth;
    const barHeight = Math.max(MIN_BAR_HEIGHT, (bar.value / maxValue) * plotHeight);
    const hasLabel = (index - firstLabelIndex) % labelInterval === 0 && centerX + labelWidth / 2 <= width;
    return (
      <G key={index}>
        <Rect
          x={centerX - barWidth / 2}
          y={plotHeight - barHeight}
          width={barWidth}
          height={barHeight}
          rx={3}
          fill={getBarColor(bar)}
        />
        {hasLabel && (
          <SvgText
            x={centerX}
            y={height - 4}
            textAnchor="middle"
            fill={palette.textSecondary}
            fontFamily={fontFamily}
            fontSize={fontSize}
          >
            {isRightToLeft && bar.label ? isolateRightToLeft(bar.label) : bar.label}
          </SvgText>
        )}
      </G>
    );
  }

  return (
    <DirectionView
      accessible
      role="img"
      aria-label={label}
      direction="ltr"
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
      style={[{ height }, style]}
    >
      {width > 0 && (
        <Svg width={width} height={height} style={{ position: 'absolute' }}>
          {bars.map(renderBar)}
        </Svg>
      )}
    </DirectionView>
  );
}
