const { getConfig } = require("expo/config");
const path = require("node:path");

const { name, slug, scheme, platforms, extra } = getConfig(path.join(__dirname, "../..")).exp;

module.exports = { name, slug, scheme, platforms, extra };
