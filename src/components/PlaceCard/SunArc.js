import { area, line } from "d3-shape";
import Svg, { Circle, Line, Path } from "react-native-svg";

import { colors } from "@/theme";
import { toRadians } from "@/utils/geometry/math";

const HALO_RADIUS = 12;

// The samples at sunrise and sunset lie a rounding error above or below zero.
const isAboveHorizon = ({ elevation }) => elevation > -0.05;

// The exponential gives the day more of the chart than the night, without a corner.
const getLevel = ({ elevation }) => Math.exp(0.6 * Math.sin(toRadians(elevation)));

// The chart always has room on both sides of the horizon, also in polar day and night.
const REQUIRED_POINTS = [{ elevation: -10 }, { elevation: 10 }];

const createScale =
    ([min, max], [start, end]) =>
    (value) =>
        start + ((value - min) / (max - min)) * (end - start);

const SunArc = ({ samples, current, twilights, width, height }) => {
    const levels = [...samples, ...REQUIRED_POINTS].map(getLevel);
    const scaleLevel = createScale(
        [Math.min(...levels), Math.max(...levels)],
        [height - HALO_RADIUS, HALO_RADIUS]
    );
    const scaleTime = createScale(
        [samples[0].time, samples[samples.length - 1].time],
        [HALO_RADIUS, width - HALO_RADIUS]
    );
    const getX = ({ time }) => scaleTime(time);
    const getY = (point) => scaleLevel(getLevel(point));
    const horizonY = getY({ elevation: 0 });

    const elapsedSamples = samples.filter(({ time }) => time <= current.time);
    const getDaylightLine = line(getX, getY).defined(isAboveHorizon);
    const getDaylightArea = area(getX, horizonY, getY).defined(isAboveHorizon);
    const isSunUp = isAboveHorizon(current);
    const markerColor = isSunUp ? colors.sun : colors.secondaryText;
    const marker = { cx: getX(current), cy: getY(current) };

    return (
        <Svg width={width} height={height}>
            <Line
                x1={0}
                x2={width}
                y1={horizonY}
                y2={horizonY}
                stroke={colors.overlayTrack}
            />
            <Path
                d={line(getX, getY)(samples)}
                fill="none"
                stroke={colors.overlayTrack}
                strokeWidth={2}
                strokeLinecap="round"
            />
            {elapsedSamples.some(isAboveHorizon) && (
                <Path
                    d={getDaylightArea(elapsedSamples)}
                    fill={colors.sun}
                    fillOpacity={0.14}
                />
            )}
            {samples.some(isAboveHorizon) && (
                <Path
                    d={getDaylightLine(samples)}
                    fill="none"
                    stroke={colors.sun}
                    strokeWidth={2.5}
                    strokeLinecap="round"
                />
            )}
            {twilights.map((point) => (
                <Circle
                    key={point.time}
                    cx={getX(point)}
                    cy={getY(point)}
                    r={3}
                    fill={colors.secondaryText}
                />
            ))}
            <Circle {...marker} r={HALO_RADIUS} fill={markerColor} fillOpacity={0.22} />
            <Circle
                {...marker}
                testID="sun-marker"
                r={6}
                fill={isSunUp ? colors.sun : colors.card}
                stroke={isSunUp ? colors.sun : colors.text}
                strokeWidth={2}
            />
        </Svg>
    );
};

export default SunArc;
