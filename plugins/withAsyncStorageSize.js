const { withGradleProperties } = require('expo/config-plugins');

const KEY = 'AsyncStorage_db_size_in_MB';

/** Android caps AsyncStorage at 6 MB, and a catalog of 50,000 variants takes more. */
module.exports = function withAsyncStorageSize(config, { megabytes }) {
  return withGradleProperties(config, (gradle) => {
    const otherProperties = gradle.modResults.filter((property) => property.key !== KEY);
    gradle.modResults = [
      ...otherProperties,
      { type: 'property', key: KEY, value: String(megabytes) },
    ];
    return gradle;
  });
};
