import { XMLParser } from "fast-xml-parser";

const REPEATED_TAG_NAMES = ["Contents", "Dimension", "Layer"];

const parser = new XMLParser({
    ignoreAttributes: false,
    parseTagValue: false,
    processEntities: false,
    isArray: (tagName) => REPEATED_TAG_NAMES.includes(tagName)
});

/** Returns the root element. Throws for a truncated document or a different root. */
export const parseXml = (xml, rootName) => {
    if (!xml.trimEnd().endsWith(`</${rootName}>`)) {
        throw new Error(`The document does not end with </${rootName}>`);
    }
    const root = parser.parse(xml)[rootName];
    if (root === undefined) throw new Error(`The document's root is not ${rootName}`);
    return root;
};
