import { HOUR_MS } from "./durations.js";
import { formatLocalHour } from "./localTime.js";
import { isWintryIcon } from "./weatherConditions.js";

const HOUR_COUNT = 24;

// The weather service's own thresholds: below 15% its forecasts do not mention rain.
export const MIN_MENTIONED_POP = 15;
const LIKELIHOODS = [
    { minPop: 55, label: "Likely" },
    { minPop: 25, label: "Possible" },
    { minPop: MIN_MENTIONED_POP, label: "Slight chance" }
];

const getHourIndex = (time) => Math.floor(time / HOUR_MS);

const getHours = (hourlyPop, now) => {
    const pops = new Map(
        hourlyPop.map(({ time, pop }) => [getHourIndex(Date.parse(time)), pop])
    );
    return Array.from({ length: HOUR_COUNT }, (_, index) => {
        const hourIndex = getHourIndex(now) + index;
        return { index, time: hourIndex * HOUR_MS, pop: pops.get(hourIndex) ?? null };
    });
};

const isWintryAt = (periods, time) =>
    periods.some(
        ({ startTime, endTime, icon }) =>
            Date.parse(startTime) <= time &&
            time < Date.parse(endTime) &&
            isWintryIcon(icon)
    );

/**
 * Returns { title, summary, sentence, hours, peak } for the next 24 hours, or null when
 * none has a probability. An unknown hour's `pop` is null, and so is `peak` on a dry day.
 */
export const getRainOutlook = ({ hourlyPop, periods, timeZone, now }) => {
    const hours = getHours(hourlyPop, now);
    const knownHours = hours.filter(({ pop }) => pop !== null);
    if (knownHours.length === 0) return null;

    const peak = knownHours.reduce((max, hour) => (hour.pop > max.pop ? hour : max));
    const likelihood = LIKELIHOODS.find(({ minPop }) => peak.pop >= minPop);

    if (!likelihood) {
        const lastHour = knownHours[knownHours.length - 1];
        const isComplete = lastHour.index === HOUR_COUNT - 1;
        const summary = isComplete
            ? "No rain expected"
            : `No rain expected through ${formatLocalHour(lastHour.time, timeZone)}`;
        const sentence = isComplete ? `${summary} in the next 24 hours.` : `${summary}.`;
        return { title: "Rain", summary, sentence, hours, peak: null };
    }

    const title = isWintryAt(periods, peak.time) ? "Rain or snow" : "Rain";
    const timing =
        peak.index === 0 ? "now" : `around ${formatLocalHour(peak.time, timeZone)}`;
    return {
        title,
        summary: `${likelihood.label} ${timing}`,
        sentence: `${title} in the next 24 hours: the chance is highest ${timing}, at ${Math.round(peak.pop)}%.`,
        hours,
        peak
    };
};
