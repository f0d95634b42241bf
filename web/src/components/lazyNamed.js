import { lazy } from "react";

/** React's `lazy`, for a named export. */
export const lazyNamed = (name, load) => lazy(async () => ({ default: (await load())[name] }));
