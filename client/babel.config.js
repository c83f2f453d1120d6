module.exports = (api) => {
  if (api.caller((caller) => caller?.platform) !== "web") return { presets: ["babel-preset-expo"] };

  // A browser has no second thread for worklets, so it needs no copy of their source.
  const worklets = { omitNativeOnlyData: true, substituteWebPlatformChecks: true };
  return {
    presets: [["babel-preset-expo", { worklets: false, reanimated: false }]],
    plugins: [["react-native-worklets/plugin", worklets]],
  };
};
