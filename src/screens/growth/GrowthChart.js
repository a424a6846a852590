import { useState } from 'react';
import { Dimensions, StyleSheet, View } from 'react-native';
import Svg, { Path, Text } from 'react-native-svg';
import { FACE, SIZE, SPACE, TYPE } from '../../constants/theme.js';
import { usePalette } from '../../context/LookContext';
import { ageAxis, valueTicks } from '../../rules/growth.js';

const HEIGHT = SIZE.chart;
const EDGE = { left: 36, right: 12, top: 28, bottom: 40 };
const CROWDED = 40;

const scale = (ticks, from, to) => (value) =>
  Number((from + ((value - ticks[0]) / (ticks.at(-1) - ticks[0])) * (to - from)).toFixed(1));

const Plot = ({ points, unit, width }) => {
  const palette = usePalette();
  const [ages, values] = [ageAxis(points), valueTicks(points)];
  const [right, floor] = [width - EDGE.right, HEIGHT - EDGE.bottom];
  const [x, y] = [scale(ages.ticks, EDGE.left, right), scale(values, floor, EDGE.top)];
  const spots = points.map(({ days, value }) => `${x(days / ages.days)} ${y(value)}`);
  const text = { fill: palette.muted, fontFamily: FACE.regular, fontSize: TYPE.caption };
  const pen = { stroke: palette.green.solid, fill: 'none', strokeLinecap: 'round', strokeLinejoin: 'round' };
  const grid = [
    ...values.map((tick) => `M${EDGE.left} ${y(tick)}H${right}`),
    ...ages.ticks.map((tick) => `M${x(tick)} ${floor}v${SPACE.xs}`),
  ];
  return (
    <Svg width={width} height={HEIGHT}>
      <Path d={grid.join('')} stroke={palette.line} />
      {[...values, unit].map((tick) => (
        <Text
          key={tick}
          {...text}
          textAnchor="end"
          x={EDGE.left - SPACE.sm}
          y={tick === unit ? TYPE.caption : y(tick) + SPACE.xs}
        >
          {String(tick)}
        </Text>
      ))}
      {ages.ticks.map((tick) => (
        <Text key={tick} {...text} textAnchor="middle" x={x(tick)} y={floor + SPACE.lg + 2}>
          {String(tick)}
        </Text>
      ))}
      <Text {...text} textAnchor="middle" x={(EDGE.left + right) / 2} y={HEIGHT - SPACE.xs}>
        {`Age since birth, in ${ages.name}`}
      </Text>
      <Path {...pen} strokeWidth={2} d={`M${spots.join('L')}`} />
      {/* Every dot is a very short stroke of one path, so years of them cost one element. */}
      <Path
        {...pen}
        strokeWidth={points.length > CROWDED ? 3 : 8}
        d={spots.map((spot) => `M${spot}h0.1`).join('')}
      />
    </Svg>
  );
};

/** `label` says in words what the picture shows. */
export const GrowthChart = ({ label, ...plot }) => {
  // Starts from a card's usual width, so that the chart need not wait to be measured.
  const [width, setWidth] = useState(
    () => Math.min(Dimensions.get('window').width, SIZE.column) - 4 * SPACE.lg,
  );
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      style={styles.frame}
      onLayout={({ nativeEvent }) => setWidth((old) => nativeEvent.layout.width || old)}
    >
      <Plot {...plot} width={width} />
    </View>
  );
};

const styles = StyleSheet.create({ frame: { height: HEIGHT, overflow: 'hidden' } });
