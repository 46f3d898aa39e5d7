import { parseXml } from "./parseXml.js";

const ISO_TIME_PATTERN = /^\d{4}-\d\d-\d\dT\d\d:\d\d:\d\d(\.\d{3})?Z$/;

const listLayers = (parent) =>
    (parent?.Layer ?? []).flatMap((layer) => [layer, ...listLayers(layer)]);

// GeoServer prefixes a name with its workspace in some documents.
const hasName = (layer, layerName) => String(layer.Name).split(":").pop() === layerName;

const isIsoTime = (text) =>
    ISO_TIME_PATTERN.test(text) && !Number.isNaN(Date.parse(text));

/** Returns the ISO times of one layer of a WMS capabilities document, oldest first. */
export const parseRadarTimes = ({ xml, layerName }) => {
    const dimension = listLayers(parseXml(xml, "WMS_Capabilities").Capability)
        .find((layer) => hasName(layer, layerName))
        ?.Dimension?.find((candidate) => candidate["@_name"] === "time");
    const times = (dimension?.["#text"] ?? "")
        .split(",")
        .map((text) => text.trim())
        .filter(isIsoTime)
        .map((text) => new Date(text).toISOString());
    if (times.length === 0) {
        throw new Error(`The capabilities document has no time for layer ${layerName}`);
    }
    return [...new Set(times)].sort();
};
