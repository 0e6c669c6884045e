const path = require('node:path');

module.exports = {
  dependencies: {
    'chalkpoint-modules': {root: path.join(__dirname, 'modules')},
  },
};
