const path = require('node:path');

module.exports = {
  project: {
    // Makes `npm run ios` install the pods on a fresh clone and after a dependency changes.
    ios: { automaticPodsInstallation: true },
  },
  dependencies: {
    'rv-device': { root: path.join(__dirname, 'modules/device') },
  },
};
