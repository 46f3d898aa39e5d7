import { area, curveMonotoneX, line } from "d3-shape";
import Svg, { Circle, Line, Path } from "react-native-svg";

import { colors } from "@/theme";
import { formatLocalHour } from "@/utils/localTime";

import ChartLabel from "./ChartLabel";

const MARGIN = { top: 18, right: 6, bottom: 20, left: 40 };
const GRID_POPS = [0, 50, 100];
const LABEL_INTERVAL_HOURS = 6;
const LABEL_OFFSET = 13;

const hasPop = ({ pop }) => pop !== null;

const RainLine = ({ hours, peak, timeZone, width, height }) => {
    const hourWidth = (width - MARGIN.left - MARGIN.right) / (hours.length - 1);
    const baseline = height - MARGIN.bottom;
    const getX = ({ index }) => MARGIN.left + index * hourWidth;
    const getY = ({ pop }) => baseline - (pop / 100) * (baseline - MARGIN.top);
    const linePath = line(getX, getY).defined(hasPop).curve(curveMonotoneX)(hours);
    const areaPath = area(getX, baseline, getY).defined(hasPop).curve(curveMonotoneX)(
        hours
    );
    const labelledHours = hours.filter(({ index }) => index % LABEL_INTERVAL_HOURS === 0);

    return (
        <>
            <Svg width={width} height={height}>
                {GRID_POPS.map((pop) => (
                    <Line
                        key={pop}
                        x1={MARGIN.left}
                        x2={width - MARGIN.right}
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
                    y={baseline + LABEL_OFFSET}
                    isCentered={hour.index > 0}
                >
                    {hour.index === 0 ? "Now" : formatLocalHour(hour.time, timeZone)}
                </ChartLabel>
            ))}
            {peak && (
                <ChartLabel
                    x={getX(peak)}
                    y={getY(peak) - LABEL_OFFSET}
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
