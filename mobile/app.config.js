const { describeApp } = require("./describe-app.cjs");

// The maps plugin leaves out a missing key without a word, and the app then has no map.
const needed = ["API_URL", "MAPS_KEY_ANDROID", "MAPS_KEY_IOS"];

module.exports = () => {
  const missing = needed.filter((name) => !process.env[name]?.trim());
  if (missing.length) throw new Error(`Set ${missing.join(", ")} to build Payana. See docs/phone-builds.md.`);

  const config = describeApp(process.env);
  if (!/^https:\/\/\S+\/api$/.test(config.extra.apiUrl)) {
    throw new Error("API_URL must be the backend's https address followed by /api.");
  }
  return config;
};
