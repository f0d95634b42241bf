import { createContext, use } from "react";

/**
 * What an entry hands to the app.
 *
 * @typedef {object} Parts
 * @property {string} apiUrl
 * @property {Function} Map Drawn by the kit's MapView.
 * @property {Function} DateTimePicker Opened by the kit's DateTimeDialog.
 * @property {Function} WebView Takes `url` and `title`, and fills its parent.
 * @property {() => Promise<{name: string, phone: string} | {denied: true} | null>} pickContact
 * @property {{text: Function, file: Function, image: Function}} share
 * @property {Notifier} [notifier]
 *
 * @typedef {object} Notifier
 * @property {() => Promise<void>} register Called once a rider is signed in.
 * @property {(handler: (message: Message) => void) => () => void} onMessage Returns the way to stop.
 *
 * @typedef {{type: string, bookingId: string, title: string, body: string}} Message
 */
export const PartsContext = createContext(null);

/** @returns {Parts} */
export const useParts = () => use(PartsContext);
