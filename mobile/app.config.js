module.exports = () => ({
  name: "Payana",
  slug: "payana",
  version: "1.0.0",
  scheme: "payana",
  platforms: ["ios", "android"],
  orientation: "portrait",
  userInterfaceStyle: "dark",
  plugins: ["expo-router"],
  extra: { apiUrl: process.env.API_URL }
});
