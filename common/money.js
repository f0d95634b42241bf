export const PAISE_PER_RUPEE = 100;

const indianGrouping = new Intl.NumberFormat("en-IN");

/** `₹1,23,456`, with paise only when there are some. */
export function formatMoney(paise) {
  const size = Math.abs(paise);
  const rupees = indianGrouping.format(Math.floor(size / PAISE_PER_RUPEE));
  const rest = size % PAISE_PER_RUPEE;
  return `${paise < 0 ? "−" : ""}₹${rupees}${rest ? `.${String(rest).padStart(2, "0")}` : ""}`;
}
