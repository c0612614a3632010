const DEBUG_API_URL = 'http://127.0.0.1:4000';

/** Returns the backend address to compile into the app. Throws rather than build a release without HTTPS. */
function resolveApiUrl(configuredUrl, isRelease) {
  if (isRelease && !configuredUrl?.startsWith('https://')) {
    throw new Error(`SAANJH_API_URL must be an https URL in a release build; received ${configuredUrl}`);
  }
  return new URL(configuredUrl || DEBUG_API_URL).href.replace(/\/$/, '');
}

module.exports = { resolveApiUrl };
