import { convertForecastText } from "@/utils/forecastText";

const METRIC_UNITS = { tempUnit: "C", windUnit: "kmh" };

test.each([
    ["Sunny, with a high near 86.", "Sunny, with a high near 30."],
    ["Clear, with a low around -4.", "Clear, with a low around -20."],
    [
        "High near 50, with temperatures falling to around 32 later.",
        "High near 10, with temperatures falling to around 0 later."
    ],
    ["Wind chill values as low as 14.", "Wind chill values as low as -10."],
    ["Heat index values as high as 104.", "Heat index values as high as 40."],
    [
        "Wind 5 to 10 mph, with gusts as high as 25 mph.",
        "Wind 8 to 16 km/h, with gusts as high as 40 km/h."
    ]
])("converts %j", (text, expectedText) => {
    expect(convertForecastText(text, METRIC_UNITS)).toBe(expectedText);
});

test.each([
    "Low clouds before 10am.",
    "Chance of precipitation is 30%.",
    "New snow accumulation of 1 to 3 inches possible."
])("leaves the other numbers in %j", (text) => {
    expect(convertForecastText(text, METRIC_UNITS)).toBe(text);
});

test("converts each unit separately", () => {
    const text = "High near 86. Wind 10 mph.";
    expect(convertForecastText(text, { tempUnit: "F", windUnit: "kmh" })).toBe(
        "High near 86. Wind 16 km/h."
    );
});
