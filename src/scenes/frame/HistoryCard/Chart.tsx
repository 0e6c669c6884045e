import {Fragment, type ReactElement} from 'react';
import Svg, {Line, Text as SvgText} from 'react-native-svg';
import type {TensionHistory} from 'domain/bag/tensionHistory';
import {translate} from 'i18n';
import {typography, useTheme} from 'theme';
import {CHART_HEIGHT_DP, layOutChart} from './chartLayout';
import {MARKER_OUTCOMES, Markers} from './Markers';

/** From a label's vertical centre to its baseline. */
const BASELINE_OFFSET_DP = 4;
const LABEL_GAP_DP = 8;

interface ChartProps {
  history: TensionHistory;
  widthDp: number;
}

export function Chart({history, widthDp}: ChartProps): ReactElement {
  const {colors} = useTheme();
  const {plot, tensionTicks, lifespanTicks, currentTensionX, projectSample} =
    layOutChart(history, widthDp);
  const {fontFamily, fontSize} = typography.label;
  const labelProps = {fontFamily, fontSize, fill: colors.textSecondary};
  return (
    <Svg width={widthDp} height={CHART_HEIGHT_DP}>
      {lifespanTicks.map(({value, offset}) => (
        <Fragment key={value}>
          <Line
            x1={plot.left}
            x2={plot.right}
            y1={offset}
            y2={offset}
            stroke={colors.border}
          />
          <SvgText
            {...labelProps}
            x={plot.left - LABEL_GAP_DP}
            y={offset + BASELINE_OFFSET_DP}
            textAnchor="end">
            {value}
          </SvgText>
        </Fragment>
      ))}
      {tensionTicks.map(({value, offset}) => (
        <SvgText
          key={value}
          {...labelProps}
          x={offset}
          y={CHART_HEIGHT_DP - BASELINE_OFFSET_DP}
          textAnchor="middle">
          {value}
        </SvgText>
      ))}
      <Line
        x1={currentTensionX}
        x2={currentTensionX}
        y1={plot.top - BASELINE_OFFSET_DP}
        y2={plot.bottom}
        stroke={colors.textSecondary}
        strokeDasharray="3 4"
      />
      <SvgText
        {...labelProps}
        fill={colors.text}
        x={currentTensionX}
        y={plot.top - LABEL_GAP_DP}
        textAnchor="middle">
        {translate('bag.history.current')}
      </SvgText>
      {[...MARKER_OUTCOMES].reverse().map(outcome => (
        <Markers
          key={outcome}
          outcome={outcome}
          points={history.samples
            .filter(sample => sample.outcome === outcome)
            .map(projectSample)}
        />
      ))}
    </Svg>
  );
}
