// @ts-check
const { withGradleProperties } = require('expo/config-plugins');

const KEY = 'AsyncStorage_db_size_in_MB';
const MEGABYTES = 256;

/**
 * Android caps the whole of AsyncStorage at 6 MB unless the build raises it.
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = (config) =>
  withGradleProperties(config, (mod) => {
    const others = mod.modResults.filter((item) => item.type !== 'property' || item.key !== KEY);
    mod.modResults = [...others, { type: 'property', key: KEY, value: String(MEGABYTES) }];
    return mod;
  });
