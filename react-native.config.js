const path = require('node:path');

module.exports = {
  dependencies: {
    'rv-device': { root: path.join(__dirname, 'modules/device') },
  },
};
