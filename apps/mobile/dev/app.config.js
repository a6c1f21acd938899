const { getConfig } = require("expo/config");
const path = require("node:path");

const { name, slug, scheme, userInterfaceStyle } = getConfig(path.join(__dirname, ".."), { skipPlugins: true }).exp;

module.exports = {
  name,
  slug,
  scheme,
  userInterfaceStyle,
  platforms: ["ios", "android", "web"],
  web: { output: "single" },
};
