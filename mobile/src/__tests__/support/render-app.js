import { onlineManager, QueryClientProvider } from "@tanstack/react-query";
import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { renderRouter } from "expo-router/testing-library";
import { SafeAreaInsetsContext } from "react-native-safe-area-context";
import { ToastHost } from "@/components/toast-host";
import { deviceParts } from "@/device/device-parts";
import { PartsContext } from "@/device/parts";
import { http } from "@/services/http";
import { queryClient } from "@/services/query-client";
import { hideToast } from "@/services/toasts";
import { beginSession, endSession, useSession } from "@/state/session";

export const NOW = "2027-01-11T06:30:00.000Z";

export const asha = {
  id: "asha",
  name: "Asha Rao",
  phone: "+919845000001",
  email: "asha@example.com",
  emailConfirmed: true,
  pendingEmail: null,
  language: "en",
  referralCode: "ASHA2345",
  deletionRequestedAt: null
};

const usualAnswers = {
  "GET /service": {
    now: NOW,
    timeZone: "Asia/Kolkata",
    utcOffsetMinutes: 330,
    supportPhone: "+918000000000",
    publicUrl: "https://payana.example"
  },
  "GET /me": () => useSession.getState().user
};

/** Throw this from an answer to refuse the call. */
export const refusal = (status, code, more) => ({
  response: { status, data: { error: { code, message: code, ...more } } }
});

function answerCalls(answers) {
  const calls = [];
  http.defaults.adapter = async (config) => {
    const { method, url, params, data, headers } = config;
    const call = { name: `${method.toUpperCase()} ${url}`, params, body: data && JSON.parse(data), headers };
    const answer = answers[call.name] ?? usualAnswers[call.name];
    calls.push(call);
    try {
      if (!answer) throw refusal(404, "notFound");
      return { status: 200, data: typeof answer === "function" ? await answer(call) : answer };
    } catch (failure) {
      throw Object.assign(failure, { config });
    }
  };
  return calls;
}

/** Lets answers arrive and `ms` pass. */
export const settle = (ms = 50) => act(() => jest.advanceTimersByTimeAsync(ms));

export async function press(name, role = "button") {
  fireEvent.press(await screen.findByRole(role, { name }));
  await settle();
}

export async function type(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  await settle();
}

async function start({ answers = {}, user = asha, parts } = {}, show) {
  jest.useFakeTimers();
  await settle(1000);
  endSession();
  hideToast();
  queryClient.clear();
  await settle(1000);
  onlineManager.setOnline(true);
  if (user) beginSession({ token: "token", user });

  const calls = answerCalls(answers);
  const allParts = { ...deviceParts, apiUrl: "https://payana.example/api", ...parts };
  show(({ children }) => <PartsContext value={allParts}>{children}</PartsContext>);
  await settle();
  await settle();
  return { calls };
}

/**
 * Opens the whole app at `path` with the native parts. `answers` maps a call, as "GET /bookings", to its
 * body or to a function of `{params, body}`. Gives `calls`, the calls made so far.
 */
export const renderApp = (path, options) =>
  start(options, (wrapper) => renderRouter(`${__dirname}/../../../app`, { initialUrl: path, wrapper }));

/** The same for one component, without the router. */
export const renderPart = (element, options) =>
  start(options, (wrapper) =>
    render(
      <QueryClientProvider client={queryClient}>
        <SafeAreaInsetsContext value={{ top: 47, right: 0, bottom: 34, left: 0 }}>
          {element}
          <ToastHost />
        </SafeAreaInsetsContext>
      </QueryClientProvider>,
      { wrapper }
    )
  );
