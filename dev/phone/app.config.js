const { describeApp } = require("@payana/mobile/describe-app.cjs");

const assets = "../../mobile/assets";

module.exports = () => ({
  ...describeApp(process.env, assets),
  platforms: ["ios", "android", "web"],
  web: { bundler: "metro", output: "single", favicon: `${assets}/splash.png` }
});
