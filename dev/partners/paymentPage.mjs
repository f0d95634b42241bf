import { formatMoney } from "@payana/common/money.js";

const choices = `
  <p>This stand-in takes no money.</p>
  <form method="post">
    <button formaction="?paid=yes">Pay</button>
    <button formaction="?paid=no">Decline</button>
  </form>`;

const outcome = (status) =>
  `<p>${status === "confirmed" ? "Paid" : "Not paid"}. You can go back to Payana.</p>`;

export const paymentPage = (partnerName, { status, option }) => `<!doctype html>
<html lang="en">
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <link rel="icon" href="data:,">
  <title>${partnerName}</title>
  <style>
    body { font: 17px system-ui; margin: 15vh auto; max-width: 20em; text-align: center }
    button { font: inherit; margin: 4px; padding: 12px 28px }
  </style>
  <h1>${partnerName}</h1>
  <h2>${formatMoney(option?.price ?? 0)}</h2>
  ${status === "pending" ? choices : outcome(status)}
</html>`;
