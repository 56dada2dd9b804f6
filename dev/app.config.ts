import type { ExpoConfig } from 'expo/config';

const config: ExpoConfig = {
  name: 'Kasrat (development)',
  slug: 'kasrat',
  scheme: 'kasrat',
  platforms: ['ios', 'android', 'web'],
  orientation: 'portrait',
  userInterfaceStyle: 'dark',
  backgroundColor: '#0E0C0C',
};

export default config;
