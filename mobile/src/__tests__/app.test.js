import { screen } from "@testing-library/react-native";
import { asha, press, renderApp, type } from "./support/render-app";

test("a new rider signs in, gives a name and reaches the tabs", async () => {
  const { calls } = await renderApp("/", {
    user: null,
    answers: {
      "POST /auth/code": {},
      "POST /auth/verify": { token: "new", user: { ...asha, name: null, email: null } },
      "PATCH /me": ({ body }) => ({ ...asha, ...body })
    }
  });
  await type("Mobile number", "98450 00001");
  await press("Continue");
  await type("6-digit code", "012345");
  await type("Your name", "Asha Rao");
  await type("Email address", "asha@example.com");
  await press("Continue");

  expect(await screen.findByRole("tab", { name: "Home" })).toBeSelected();
  expect(calls.find(({ name }) => name === "POST /auth/verify").body).toEqual({
    phone: asha.phone,
    code: "012345"
  });
});
