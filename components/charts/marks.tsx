// The only file that imports victory, and only ever loaded through `Plot`.
import type { ReactNode } from 'react';
import Svg, { G, Line } from 'react-native-svg';
import { useUnistyles } from 'react-native-unistyles';
import { VictoryBar, VictoryLine, VictoryPie, VictoryScatter } from 'victory-native';

type Range = [number, number];
type Size = { width: number; height: number };

export type Drawing =
  | { kind: 'bars'; values: number[]; max: number }
  | { kind: 'line'; points: { x: number; y: number }[]; x: Range; y: Range; guides: number }
  | { kind: 'ring'; slices: { value: number; opacity: number }[] };
type Props<Kind> = Size & Extract<Drawing, { kind: Kind }>;

const DOT = 3.5;
const MAX_BAR_WIDTH = 28;
const BAR_RADIUS = 5;

function Bars({ values, max, width, height }: Props<'bars'>): ReactNode {
  const { colors } = useUnistyles().theme;
  const layer = (heights: number[], fill: string): ReactNode => (
    <VictoryBar
      standalone={false}
      {...{ width, height }}
      padding={0}
      domain={{ x: [-0.5, values.length - 0.5], y: [0, max] }}
      data={heights.map((y, x) => ({ x, y })).filter(({ y }) => y > 0)}
      barWidth={Math.min(MAX_BAR_WIDTH, (width / values.length) * 0.6)}
      cornerRadius={{ top: BAR_RADIUS }}
      style={{ data: { fill } }}
    />
  );
  return (
    <>
      {layer(
        values.map(() => max),
        colors.sunken,
      )}
      {layer(values, colors.accent)}
    </>
  );
}

function Trend({ points, x, y, guides, width, height }: Props<'line'>): ReactNode {
  const { colors } = useUnistyles().theme;
  // Each guide runs through the middle of one of the equal rows that hold the labels.
  const row = height / guides;
  const padding = { top: row / 2, bottom: row / 2, left: 2 * DOT, right: 2 * DOT };
  const shared = { standalone: false, width, height, padding, domain: { x, y }, data: points };
  return (
    <>
      {Array.from({ length: guides }, (_, place) => row * (place + 0.5)).map((level) => (
        <Line key={level} x1={0} x2={width} y1={level} y2={level} stroke={colors.line} />
      ))}
      {points.length > 1 && (
        <VictoryLine
          {...shared}
          groupComponent={<G />}
          interpolation="monotoneX"
          style={{ data: { stroke: colors.accentText, strokeWidth: 2 } }}
        />
      )}
      <VictoryScatter {...shared} size={DOT} style={{ data: { fill: colors.accentText } }} />
    </>
  );
}

function Ring({ slices, width, height }: Props<'ring'>): ReactNode {
  const { colors } = useUnistyles().theme;
  return (
    <VictoryPie
      standalone={false}
      {...{ width, height }}
      padding={0}
      data={slices}
      y="value"
      innerRadius={height * 0.32}
      padAngle={slices.length > 1 ? 2 : 0}
      labels={() => null}
      style={{ data: { fill: colors.accentText, fillOpacity: ({ datum }) => datum.opacity, strokeWidth: 0 } }}
    />
  );
}

export function Marks(props: Size & Drawing): ReactNode {
  return (
    <Svg width={props.width} height={props.height}>
      {props.kind === 'bars' && <Bars {...props} />}
      {props.kind === 'line' && <Trend {...props} />}
      {props.kind === 'ring' && <Ring {...props} />}
    </Svg>
  );
}
