export const formatDistance = (t, metres) =>
  t("common:km", { value: Number((metres / 1000).toFixed(metres < 100_000 ? 1 : 0)) });

export function formatDuration(t, seconds) {
  const total = Math.max(1, Math.round(seconds / 60));
  const hours = Math.floor(total / 60);
  const minutes = total % 60;
  return [hours && t("common:hours", { value: hours }), minutes && t("common:minutes", { value: minutes })]
    .filter(Boolean)
    .join(" ");
}
