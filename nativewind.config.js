module.exports = {
  input: require.resolve('./global.css'),
  // NativeWind's default of 14 would shrink a 44 px target to 38.5 on phones.
  inlineRem: 16,
  disableTypeScriptGeneration: true,
};
