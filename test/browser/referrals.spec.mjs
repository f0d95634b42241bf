import { newRider } from "../support/riders.mjs";
import { takeRide } from "../support/rides.mjs";
import {
  accountToVerify,
  earnRoyalty,
  newFriend,
  payWithdrawal,
  thousandRupeeTrip
} from "../support/royalties.mjs";
import { newStaff } from "../support/staff.mjs";
import { button } from "./support/booking.mjs";
import { expect, expectAccessible, sharedText, test } from "./support/fixtures.mjs";

const balance = (page) => page.getByRole("group", { name: "Royalty balance" });

test("acceptance 10: a friend's first ride of ₹1,000 adds ₹50 and shows as qualified", async ({
  backend,
  openApp,
  shot
}) => {
  const rider = await newRider(backend);
  const code = rider.user.referralCode;
  const page = await openApp({ rider, path: "/refer" });
  await expect(page.getByText("No referrals yet")).toBeVisible();
  await shot("refer-empty");

  await button(page, "Share your code").click();
  await expect.poll(() => sharedText(page)).toContain(`${backend.url}/r/${code}`);

  const friend = await newFriend(backend, rider);
  await expect(page.getByText("Meera", { exact: true })).toBeVisible();
  await expect(page.getByText("Joined")).toBeVisible();
  await expect(balance(page)).toHaveText(/₹0$/);

  const { ride } = await takeRide(backend, friend, { plan: thousandRupeeTrip });
  expect(ride.finalFare).toBe(1000_00);
  await expect(balance(page)).toHaveText(/₹50$/);
  await expect(page.getByText("Qualified")).toBeVisible();
  await expect(page.getByText("₹450 to go.")).toBeVisible();
  await expect(button(page, "Withdraw")).toBeDisabled();
  await expectAccessible(page);
  await shot("refer");

  await button(page, "Copy").click();
  await expect.poll(() => sharedText(page)).toBe(code);
});

test("a rider adds a bank account, withdraws, is sent back once and then paid", async ({
  backend,
  openApp,
  shot
}) => {
  const rider = await newRider(backend);
  const finance = await newStaff(backend, "finance");
  await earnRoyalty(backend, rider, 12_345_00);
  const page = await openApp({ rider, path: "/refer" });
  await button(page, "Withdraw").click();
  await expect(page.getByText("Add a bank account to withdraw your balance.")).toBeVisible();

  await button(page, /^Bank account/).click();
  await page.getByLabel("Account number", { exact: true }).fill("0012 3456 7890");
  await page.getByLabel("Account number again").fill("1234567890");
  await page.getByLabel("IFSC").fill("hdfc0001234");
  await button(page, "Save").click();
  await expect(page.getByText("The two account numbers don't match.")).toBeVisible();
  await shot("bank-form");
  await page.getByLabel("Account number again").fill("001234567890");
  await button(page, "Save").click();
  await expect(page.getByText("Being checked", { exact: true })).toBeVisible();

  const { id } = await accountToVerify(finance, rider);
  await finance.post(`/staff/bank-accounts/${id}/verify`, { nameAtBank: "ASHA RAO" });
  await expect(page.getByText("Verified", { exact: true })).toBeVisible();
  await shot("bank-account");
  await page.goBack();

  async function withdraw() {
    await backend.advance(1);
    await button(page, "Withdraw").click();
    await expect(page.getByText("₹617.25 · Requested")).toBeVisible();
    await expect(balance(page)).toHaveText(/₹0$/);
    return (await finance.get("/staff/withdrawals")).withdrawals[0];
  }
  await finance.post(`/staff/withdrawals/${(await withdraw()).id}/reject`, { reason: "The bank was closed" });
  await expect(page.getByText("₹617.25 · Rejected")).toBeVisible();
  await shot("refer-ready");
  await payWithdrawal(finance, await withdraw(), "HDFCN27011100042");
  await expect(page.getByText("Paid", { exact: true })).toBeVisible();

  await button(page, /^Withdrawals/).click();
  await expect(page.getByText("Bank reference: HDFCN27011100042")).toBeVisible();
  await expect(page.getByText("Reason: The bank was closed")).toBeVisible();
  await shot("withdrawals");
});
