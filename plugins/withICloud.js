module.exports = function withICloud(config) {
  return config;
};
