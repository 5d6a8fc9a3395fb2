const { withGradleProperties } = require('expo/config-plugins');

/** AsyncStorage stops at 6 MB on Android, and a list of 5,000 scanned cards takes about 15. */
module.exports = (config) =>
  withGradleProperties(config, (gradle) => {
    const key = 'AsyncStorage_db_size_in_MB';
    const others = gradle.modResults.filter((property) => property.key !== key);
    return { ...gradle, modResults: [...others, { type: 'property', key, value: '200' }] };
  });
