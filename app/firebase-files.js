/* global __dirname */
const { existsSync } = require('node:fs');
const { join } = require('node:path');

const present = (name) => (existsSync(join(__dirname, name)) ? `./${name}` : undefined);

const android = present('google-services.json');
const ios = present('GoogleService-Info.plist');

/** Crashlytics is built in when either service file exists; prebuild then asks for its platform's file. */
module.exports = { android, ios, enabled: Boolean(android || ios) };
