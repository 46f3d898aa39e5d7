import { DAY_MS } from "./durations.js";
import { formatDuration, formatLocalTime, getLocalDate } from "./localTime.js";
import { getSolarDay, getSunElevation, isSunUp } from "./sunTimes.js";

const SAMPLE_COUNT = 97;
const EVENT_LABELS = {
    civilBegin: "First light",
    sunrise: "Sunrise",
    sunset: "Sunset",
    civilEnd: "Last light"
};

// Yesterday's sunset can fall after midnight, and after sunset the next event is tomorrow's.
const findNextEvent = ({ lat, lon, timeZone, now }) =>
    [-DAY_MS, 0, DAY_MS]
        .map((offsetMs) => getSolarDay({ lat, lon, timeZone, now: now + offsetMs }))
        .flatMap(({ sunrise, sunset }) => [
            { verb: "Rises", time: sunrise },
            { verb: "Sets", time: sunset }
        ])
        .find(({ time }) => time && time > now && time - now < DAY_MS);

const getSummary = ({ lat, lon, timeZone, now }) => {
    const event = findNextEvent({ lat, lon, timeZone, now });
    if (event) return `${event.verb} in ${formatDuration(event.time - now)}`;
    return isSunUp({ lat, lon, time: now })
        ? "Midnight sun · up all day"
        : "Polar night · down all day";
};

const getEvents = ({ sun, timeZone, now }) =>
    Object.entries(EVENT_LABELS).map(([name, label]) => {
        const time = sun[name];
        if (!time) return { label, text: "None", dayNote: null };

        const date = getLocalDate(time, timeZone);
        const today = getLocalDate(now, timeZone);
        const otherDayNote = date > today ? "tomorrow" : "yesterday";
        return {
            label,
            text: formatLocalTime(time, timeZone),
            dayNote: date === today ? null : otherDayNote
        };
    });

/** Returns the text of the sun panel: { summary, events, sentence }. */
export const getSunOutlook = ({ lat, lon, timeZone, now, sun }) => {
    const summary = getSummary({ lat, lon, timeZone, now });
    const events = getEvents({ sun, timeZone, now });
    const eventTexts = events.map(({ label, text, dayNote }) =>
        [label, text, dayNote].filter(Boolean).join(" ")
    );
    return { summary, events, sentence: `Sun: ${summary}. ${eventTexts.join(", ")}.` };
};

/**
 * Returns the sun's path through the local date as { time, elevation } points: `samples`,
 * `current` (at `now`) and `twilights` (first and last light).
 */
export const getSunPath = ({ lat, lon, timeZone, now, sun }) => {
    const getPoint = (time) => ({ time, elevation: getSunElevation({ lat, lon, time }) });
    const solarNoon = getSolarDay({ lat, lon, timeZone, now }).solarNoon.getTime();
    // The solar day is offset from the local date, so `now` can lie outside it.
    const startTime = Math.min(solarNoon - DAY_MS / 2, now);
    const endTime = Math.max(solarNoon + DAY_MS / 2, now);
    const stepMs = (endTime - startTime) / (SAMPLE_COUNT - 1);

    const parseTimes = (times) => times.filter(Boolean).map((time) => Date.parse(time));
    const times = [
        ...Array.from({ length: SAMPLE_COUNT }, (_, index) => startTime + index * stepMs),
        ...parseTimes([sun.sunrise, sun.sunset]),
        now
    ];
    return {
        samples: times.sort((first, second) => first - second).map(getPoint),
        current: getPoint(now),
        twilights: parseTimes([sun.civilBegin, sun.civilEnd]).map(getPoint)
    };
};
