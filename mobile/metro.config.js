const { join } = require("node:path");
const { getDefaultConfig } = require("expo/metro-config");
const { withNativeWind } = require("nativewind/metro");

const config = getDefaultConfig(__dirname);

// expo-sqlite runs as WebAssembly in a browser.
config.resolver.assetExts.push("wasm");

// Only the demo resolves `name.demo.ts` ahead of `name.ts`, so no other bundle can reach the simulator.
if (process.env.PASSPORT_DEMO === "1") config.resolver.sourceExts.unshift("demo.ts", "demo.tsx");

module.exports = withNativeWind(config, {
  input: join(__dirname, "global.css"),
  configPath: join(__dirname, "tailwind.config.js"),
  inlineRem: 16,
  disableTypeScriptGeneration: true,
});
