import { withGradleProperties, type ConfigPlugin } from 'expo/config-plugins';

const PROPERTY_KEY = 'AsyncStorage_db_size_in_MB';

/** Sets the limit of AsyncStorage's Android database, which is 6 MB by default. */
const withAsyncStorageSize: ConfigPlugin<{ sizeMegabytes: number }> = (config, { sizeMegabytes }) =>
  withGradleProperties(config, (modConfig) => {
    const otherItems = modConfig.modResults.filter(
      (item) => item.type !== 'property' || item.key !== PROPERTY_KEY,
    );
    modConfig.modResults = [
      ...otherItems,
      { type: 'property', key: PROPERTY_KEY, value: String(sizeMegabytes) },
    ];
    return modConfig;
  });

export default withAsyncStorageSize;
