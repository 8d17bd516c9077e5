import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Circle, G, Line, Polygon, Polyline, Text} from 'react-native-svg';

import {TYPE_SCALE, useTheme} from '@/shared/design-system';

import {formatGpa} from '../model/formatGpa';
import {layOutGpaPlot, type TermGpa} from '../model/gpaPlot';

const HEIGHT = 128;
const TICK_LABEL_WIDTH = 22;

const formatPoints = (points: {x: number; y: number}[]) =>
  points.map(({x, y}) => `${x},${y}`).join(' ');

interface GpaPlotProps {
  terms: TermGpa[];
}

export const GpaPlot = ({terms}: GpaPlotProps) => {
  const {colors, tones} = useTheme();
  const [width, setWidth] = useState(0);
  const plotWidth = width - TICK_LABEL_WIDTH;
  const {points, areaPoints, ticks} = layOutGpaPlot(terms, plotWidth, HEIGHT);
  const description = terms
    .map(({semesterName, gpa}) => `${semesterName}: ${formatGpa(gpa)}`)
    .join(', ');

  return (
    <View
      accessible
      role="img"
      aria-label={description}
      onLayout={event => setWidth(event.nativeEvent.layout.width)}
      style={styles.plot}>
      <Svg width={width} height={HEIGHT}>
        {ticks.map(({label, y}) => (
          <G key={label}>
            <Line x1={0} x2={plotWidth} y1={y} y2={y} stroke={colors.line} />
            <Text
              x={width}
              y={y}
              dy={4}
              textAnchor="end"
              fill={colors.textSecondary}
              fontFamily={TYPE_SCALE.micro.fontFamily}
              fontSize={TYPE_SCALE.micro.fontSize}>
              {label}
            </Text>
          </G>
        ))}
        <Polygon
          points={formatPoints(areaPoints)}
          fill={tones.brand.color}
          fillOpacity={0.1}
        />
        <G stroke={tones.brand.color} strokeWidth={2.5} strokeLinejoin="round">
          <Polyline points={formatPoints(points)} fill="none" />
          {points.map(({x, y}, index) => (
            <Circle key={index} cx={x} cy={y} r={4} fill={colors.card} />
          ))}
        </G>
      </Svg>
    </View>
  );
};

const styles = StyleSheet.create({
  plot: {height: HEIGHT},
});
