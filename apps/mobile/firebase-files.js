const { existsSync } = require('node:fs');
const { join } = require('node:path');

const files = { android: './google-services.json', ios: './GoogleService-Info.plist' };

/** Firebase breaks a native build that lacks its files, so it is left out until both are there. */
module.exports.firebaseFiles = Object.values(files).every((file) =>
  existsSync(join(__dirname, file)),
)
  ? files
  : undefined;
