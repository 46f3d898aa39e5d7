import vm from "node:vm";

// A stand-in for react-native-worklets. As on a phone, a worklet is rebuilt from the code
// that Babel extracted, in a context that has only the language's own globals.

const isHostObject = (value) => "__typename__" in value || "RuntimeEffect" in value;

const copyToRuntime = (runtime, value) => {
    if (typeof value === "function") {
        if (!value.__workletHash) throw new Error(`${value.name} is not a worklet`);
        const worklet = vm.runInContext(`(${value.__initData.code})`, runtime);
        return worklet.bind({ __closure: copyToRuntime(runtime, value.__closure) });
    }
    if (typeof value !== "object" || value === null) return value;
    if (ArrayBuffer.isView(value) || isHostObject(value)) return value;
    if (Array.isArray(value)) return value.map((item) => copyToRuntime(runtime, item));
    return Object.fromEntries(
        Object.entries(value).map(([key, item]) => [key, copyToRuntime(runtime, item)])
    );
};

export const createWorkletRuntime = () => vm.createContext();

export const runOnRuntimeAsync = async (runtime, worklet, ...args) =>
    copyToRuntime(runtime, worklet)(...copyToRuntime(runtime, args));
