import { withGradleProperties, type ConfigPlugin } from 'expo/config-plugins';

const PROPERTY_KEY = 'AsyncStorage_db_size_in_MB';
const CAPACITY_MB = 64;

/** Raises AsyncStorage's total capacity on Android from its default of 6 MB. */
const withStorageCapacity: ConfigPlugin = (config) =>
  withGradleProperties(config, (modConfig) => {
    modConfig.modResults = [
      ...modConfig.modResults.filter(
        (item) => item.type !== 'property' || item.key !== PROPERTY_KEY,
      ),
      { type: 'property', key: PROPERTY_KEY, value: String(CAPACITY_MB) },
    ];
    return modConfig;
  });

export default withStorageCapacity;
