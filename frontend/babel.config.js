const { resolveApiUrl } = require('./scripts/buildSettings');

module.exports = (api) => {
  const apiUrl = resolveApiUrl(process.env.SAANJH_API_URL, api.env('production'));
  return {
    // Only Expo's CLI tells the preset that the engine is Hermes, and this app uses React Native's.
    presets: [['babel-preset-expo', { unstable_transformProfile: 'hermes-stable' }]],
    plugins: [
      [
        'transform-define',
        {
          'process.env.SAANJH_API_URL': apiUrl,
          // The app uses XMLHttpRequest only. Expo's fetch would add itself and a ReadableStream polyfill to the bundle.
          'process.env.EXPO_PUBLIC_USE_RN_FETCH': '1',
        },
      ],
    ],
  };
};
