module.exports = function withCaptureEntryPoints(config) {
  return config;
};
