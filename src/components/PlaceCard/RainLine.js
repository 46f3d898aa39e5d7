import { area, curveMonotoneX, line } from "d3-shape";
import Svg, { Circle, Line, Path } from "react-native-svg";

import useCardLayout from "@/hooks/useCardLayout";
import { colors } from "@/theme";
import { formatLocalHour } from "@/utils/localTime";

import ChartLabel from "./ChartLabel";

const GRID_POPS = [0, 50, 100];

const hasPop = ({ pop }) => pop !== null;

const RainLine = ({ hours, peak, timeZone, width, height }) => {
    const { fontScale, isCramped } = useCardLayout();
    const margin = {
        top: 20 * fontScale,
        right: 6,
        bottom: 20 * fontScale,
        left: 38 * fontScale
    };
    const labelOffset = 13 * fontScale;
    const labelIntervalHours = isCramped ? 12 : 6;
    const hourWidth = (width - margin.left - margin.right) / (hours.length - 1);
    const baseline = height - margin.bottom;
    const getX = ({ index }) => margin.left + index * hourWidth;
    const getY = ({ pop }) => baseline - (pop / 100) * (baseline - margin.top);
    const linePath = line(getX, getY).defined(hasPop).curve(curveMonotoneX)(hours);
    const areaPath = area(getX, baseline, getY).defined(hasPop).curve(curveMonotoneX)(
        hours
    );
    const labelledHours = hours.filter(({ index }) => index % labelIntervalHours === 0);

    return (
        <>
            <Svg width={width} height={height}>
                {GRID_POPS.map((pop) => (
                    <Line
                        key={pop}
                        x1={margin.left}
                        x2={width - margin.right}
                        y1={getY({ pop })}
                        y2={getY({ pop })}
                        stroke={colors.separator}
                    />
                ))}
                <Path d={areaPath} fill={colors.accent} fillOpacity={0.2} />
                <Path
                    testID="rain-line"
                    d={linePath}
                    fill="none"
                    stroke={colors.accent}
                    strokeWidth={2}
                    strokeLinecap="round"
                />
                {peak && (
                    <Circle cx={getX(peak)} cy={getY(peak)} r={4} fill={colors.text} />
                )}
            </Svg>
            {GRID_POPS.map((pop) => (
                <ChartLabel key={pop} x={0} y={getY({ pop })}>
                    {pop}%
                </ChartLabel>
            ))}
            {labelledHours.map((hour) => (
                <ChartLabel
                    key={hour.index}
                    x={getX(hour)}
                    y={baseline + labelOffset}
                    isCentered={hour.index > 0}
                >
                    {hour.index === 0 ? "Now" : formatLocalHour(hour.time, timeZone)}
                </ChartLabel>
            ))}
            {peak && (
                <ChartLabel
                    x={Math.min(getX(peak), width - labelOffset)}
                    y={getY(peak) - labelOffset}
                    isCentered={peak.index > 0}
                    color="text"
                >
                    {Math.round(peak.pop)}%
                </ChartLabel>
            )}
        </>
    );
};

export default RainLine;
