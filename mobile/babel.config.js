module.exports = {
  presets: [["babel-preset-expo", { jsxImportSource: "nativewind" }], "nativewind/babel"],
  // Leaves out the parts of Paper that are not imported.
  env: { production: { plugins: ["react-native-paper/babel"] } },
};
