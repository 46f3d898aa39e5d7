import { waitUntil } from "./waitUntil";

const createResult = (promise) =>
    promise.then(
        () => ({ pass: true, message: () => "The wait succeeded" }),
        (error) => ({ pass: false, message: () => error.message })
    );

// The page changes asynchronously, so each matcher waits until its timeout.
expect.extend({
    toBecomeVisible: (locator) => createResult(locator.waitFor()),
    toReachState: (app, predicate) => createResult(app.waitForState(predicate)),
    toBecomeTruthy: (getValue) => createResult(waitUntil(getValue))
});
