import { lastCode, lastMessage, newRider } from "../support/riders.mjs";
import { expect, expectAccessible, test } from "./support/fixtures.mjs";

const press = (page, name) => page.getByRole("button", { name, exact: true }).click();

test("acceptance 1: a phone number and its code lead to the profile step, Home and no bookings", async ({
  backend,
  openApp,
  shot
}) => {
  const page = await openApp();
  await expect(page.getByLabel("Mobile number")).toBeVisible();
  await shot("sign-in");
  await page.getByLabel("Mobile number").fill("98450");
  await press(page, "Continue");
  await expect(page.getByText("Enter a 10-digit Indian mobile number.")).toBeVisible();
  await expectAccessible(page);

  await page.getByLabel("Mobile number").fill("0 98450-77001");
  await press(page, "Continue");
  await expect(page.getByText("We sent it to +91 98450 77001.")).toBeVisible();
  const code = await lastCode(backend, "+919845077001");

  // Looking at the number again neither loses it nor spoils the code.
  await press(page, "Back");
  await press(page, "Continue");
  await page.getByLabel("6-digit code").fill(code === "000000" ? "111111" : "000000");
  await expect(page.getByText("That code is wrong or has expired.")).toBeVisible();
  await expectAccessible(page);
  await shot("sign-in-code");
  await page.getByLabel("6-digit code").fill(`${code.slice(0, 3)} ${code.slice(3)}`);

  await page.getByLabel("Your name").fill("Asha Rao");
  await page.getByLabel("Email address").fill("Asha@Example.com");
  await shot("welcome");
  await press(page, "Continue");

  await expect(page.getByRole("tab", { name: "Home", selected: true })).toBeVisible();
  await page.getByRole("tab", { name: "Bookings" }).click();
  await expect(page.getByText("No bookings yet")).toBeVisible();
  await expectAccessible(page);
  await shot("bookings-empty");
  await press(page, "Book");
  await expect(page.getByRole("tab", { name: "Home", selected: true })).toBeVisible();
});

test("a friend's link, an email sign-in and a phone added later make one referred rider", async ({
  appUrl,
  backend,
  openApp,
  page,
  shot
}) => {
  const friend = await newRider(backend);
  await page.clock.install();
  await openApp({ path: `/r/${friend.user.referralCode}` });
  await page.getByRole("radio", { name: "Email" }).click();
  await page.getByLabel("Email address").fill("dev@example.com");
  await press(page, "Continue");

  await expect(page.getByText(/You can ask for a new code in \d+ s/)).toBeVisible();
  await Promise.all([backend.advance(31_000), page.clock.fastForward(31_000)]);
  await press(page, "Send a new code");
  await expect(page.getByText(/You can ask for a new code in \d+ s/)).toBeVisible();
  await page.getByLabel("6-digit code").fill(await lastCode(backend, "dev@example.com"));
  expect(backend.inbox.to("dev@example.com")).toHaveLength(2);

  await expect(page.getByLabel("Referral code")).toHaveValue(friend.user.referralCode);
  await page.getByLabel("Your name").fill("Dev Nair");
  await press(page, "Continue");
  await expect(page.getByRole("tab", { name: "Home" })).toBeVisible();

  await page.goto(`${appUrl}/confirm-address?kind=phone&reason=ride`);
  await page.getByLabel("Mobile number").fill("9845077002");
  await shot("confirm-phone");
  await press(page, "Send code");
  await expect(page.getByText("Enter your code")).toBeVisible();
  await page.getByLabel("6-digit code").fill(await lastCode(backend, "+919845077002"));
  await expect(page.getByText("Your number is confirmed.")).toBeVisible();
  await expect(page.getByRole("tab", { name: "Home" })).toBeVisible();
  await shot("notice");
  expect((await friend.get("/referrals")).referrals).toMatchObject([{ status: "joined" }]);
});

test("a slow call shows a spinner, then after 15 s a toast whose Retry finishes it", async ({
  openApp,
  shot
}) => {
  const page = await openApp();
  await page.getByLabel("Mobile number").fill("9845077004");
  // No test clock reaches a request's timer, so the next request is held and timed out by hand.
  await page.evaluate(() => {
    const { send } = XMLHttpRequest.prototype;
    XMLHttpRequest.prototype.send = function (body) {
      if (body && !globalThis.held) globalThis.held = this;
      else send.call(this, body);
    };
  });
  await press(page, "Continue");
  await expect(page.getByRole("button", { name: "Continue" })).toHaveAttribute("aria-busy", "true");
  await expect.poll(() => page.evaluate(() => globalThis.held?.timeout)).toBe(15_000);

  await page.evaluate(() => globalThis.held.dispatchEvent(new ProgressEvent("timeout")));
  await expect(page.getByText("This is taking too long.")).toBeVisible();
  await shot("slow-call");
  await press(page, "Retry");
  await expect(page.getByText("Enter your code")).toBeVisible();
});

test.describe("on a device set to Hindi", () => {
  test.use({ locale: "hi-IN" });

  test("the app and its SMS follow the device until the rider chooses", async ({ backend, openApp }) => {
    const page = await openApp();
    await page.getByLabel("मोबाइल नंबर").fill("९८४५०७७००३");
    await page.keyboard.press("Enter");
    await expect(page.getByText("अपना कोड डालें")).toBeVisible();
    expect((await lastMessage(backend, "+919845077003")).text).toContain("कोड");

    await page.reload();
    await press(page, "English");
    await expect(page.getByLabel("Mobile number")).toBeVisible();
    await page.reload();
    await expect(page.getByLabel("Mobile number")).toBeVisible();
  });

  test("the profile takes the app's language", async ({ backend, openApp }) => {
    const rider = await newRider(backend, { language: "en" });
    await openApp({ rider, path: "/bookings" });
    await expect.poll(async () => (await rider.get("/me")).language).toBe("hi");
  });
});
