import plist from "@expo/plist";
import { XMLParser } from "fast-xml-parser";
import { cpSync, existsSync, readFileSync, rmSync, symlinkSync } from "node:fs";
import path from "node:path";

import {
    ROOT_DIRECTORY,
    createTemporaryDirectory,
    runAutolinking,
    runExpoTool
} from "./support/project";

const GLOBE_VERSION = "2026.11.2-globe";
const PREBUILD_INPUTS = ["app.json", "package.json", "assets", "modules"];
const MANIFEST_PATH = "src/main/AndroidManifest.xml";

const manifestParser = new XMLParser({
    ignoreAttributes: false,
    attributeNamePrefix: "",
    isArray: (name) => name.startsWith("uses-permission")
});

let directory;

const readOutput = (filePath) => readFileSync(path.join(directory, filePath), "utf8");
const readPlist = (fileName) => plist.parse(readOutput(`ios/Skyspool/${fileName}`));
const readManifest = (filePath) => manifestParser.parse(readFileSync(filePath)).manifest;
const readAppManifest = () =>
    readManifest(path.join(directory, "android/app", MANIFEST_PATH));

const getPermissionElements = (manifest) => [
    ...(manifest["uses-permission"] ?? []),
    ...(manifest["uses-permission-sdk-23"] ?? [])
];

const readLibraryManifests = () => {
    const expoProjects = runAutolinking("resolve", "android").modules.flatMap(
        ({ projects }) => projects
    );
    const reactNativeProjects = Object.values(
        runAutolinking("react-native-config", "android").dependencies
    ).map(({ platforms }) => platforms.android);
    return [...expoProjects, ...reactNativeProjects]
        .map(({ sourceDir }) => path.join(sourceDir, MANIFEST_PATH))
        .filter(existsSync)
        .map(readManifest);
};

// As Gradle's manifest merger does: the union, less what the app marks for removal.
const getMergedPermissions = () => {
    const elements = [readAppManifest(), ...readLibraryManifests()].flatMap(
        getPermissionElements
    );
    const getName = (element) =>
        element["android:name"].replace("android.permission.", "");
    const removedNames = elements
        .filter((element) => element["tools:node"] === "remove")
        .map(getName);
    return [...new Set(elements.map(getName))]
        .filter((name) => !removedNames.includes(name))
        .sort();
};

beforeAll(() => {
    directory = createTemporaryDirectory();
    for (const name of PREBUILD_INPUTS) {
        cpSync(path.join(ROOT_DIRECTORY, name), path.join(directory, name), {
            recursive: true
        });
    }
    symlinkSync(
        path.join(ROOT_DIRECTORY, "node_modules"),
        path.join(directory, "node_modules"),
        "junction"
    );
    runExpoTool({ tool: "cli", args: ["prebuild", "--no-install"], directory });
});

afterAll(() => rmSync(directory, { recursive: true }));

describe("Android", () => {
    test("pins the MapLibre version that has the globe", () => {
        expect(readOutput("android/gradle.properties").split("\n")).toContain(
            `org.maplibre.reactnative.nativeVersion=${GLOBE_VERSION}`
        );
    });

    test("has only the expected permissions once library manifests are merged", () => {
        expect(getMergedPermissions()).toEqual([
            "ACCESS_COARSE_LOCATION",
            "ACCESS_FINE_LOCATION",
            "ACCESS_NETWORK_STATE",
            "ACCESS_WIFI_STATE",
            "INTERNET",
            "VIBRATE",
            "WRITE_EXTERNAL_STORAGE"
        ]);
    });

    test("limits the storage permission to API level 32", () => {
        expect(getPermissionElements(readAppManifest())).toContainEqual(
            expect.objectContaining({
                "android:name": "android.permission.WRITE_EXTERNAL_STORAGE",
                "android:maxSdkVersion": "32"
            })
        );
    });

    test("disables backup", () => {
        expect(readAppManifest().application["android:allowBackup"]).toBe("false");
    });

    test("disables cleartext traffic", () => {
        expect(readAppManifest().application["android:usesCleartextTraffic"]).toBe(
            "false"
        );
    });

    test("links the video encoder", () => {
        const { modules } = runAutolinking("resolve", "android");
        const encoder = modules.find(
            ({ packageName }) => packageName === "video-encoder"
        );

        expect(encoder.projects[0].modules).toMatchObject([
            { classifier: "expo.modules.videoencoder.VideoEncoderModule" }
        ]);
    });
});

describe("iOS", () => {
    test("pins the MapLibre version that has the globe", () => {
        expect(readOutput("ios/Podfile")).toContain(
            `$MLRN_NATIVE_VERSION = "${GLOBE_VERSION}"`
        );
    });

    test("asks only for foreground location and add-only photos", () => {
        // expo-dev-client adds the local network key, and removes it from a release build.
        const keys = Object.keys(readPlist("Info.plist")).filter(
            (key) =>
                key.endsWith("UsageDescription") &&
                key !== "NSLocalNetworkUsageDescription"
        );

        expect(keys.sort()).toEqual([
            "NSLocationWhenInUseUsageDescription",
            "NSPhotoLibraryAddUsageDescription"
        ]);
    });

    test("has the build phase that removes the local network key from a release", () => {
        expect(readOutput("ios/Skyspool.xcodeproj/project.pbxproj")).toContain(
            "Delete :NSLocalNetworkUsageDescription"
        );
    });

    test("has no background mode", () => {
        expect(readPlist("Info.plist").UIBackgroundModes).toBeUndefined();
    });

    test("has no entitlement", () => {
        expect(Object.keys(readPlist("Skyspool.entitlements"))).toEqual([]);
    });

    test("declares no tracking in the privacy manifest", () => {
        expect(readPlist("PrivacyInfo.xcprivacy")).toMatchObject({
            NSPrivacyTracking: false,
            NSPrivacyTrackingDomains: []
        });
    });

    test("declares location, not linked to the user, as the only collected data", () => {
        expect(
            readPlist("PrivacyInfo.xcprivacy").NSPrivacyCollectedDataTypes
        ).toMatchObject([
            {
                NSPrivacyCollectedDataType: "NSPrivacyCollectedDataTypePreciseLocation",
                NSPrivacyCollectedDataTypeLinked: false,
                NSPrivacyCollectedDataTypeTracking: false
            }
        ]);
    });

    test("links the video encoder", () => {
        const { modules } = runAutolinking("resolve", "apple");
        const encoder = modules.find(
            ({ packageName }) => packageName === "video-encoder"
        );

        expect(encoder).toMatchObject({
            pods: [{ podName: "VideoEncoder" }],
            modules: [{ class: "VideoEncoderModule" }]
        });
    });
});
