const productConfig = require("@payana/mobile/app.config.js");

module.exports = () => ({
  ...productConfig(),
  platforms: ["ios", "android", "web"],
  web: { bundler: "metro", output: "single" }
});
