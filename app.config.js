// API_URL is the server that a phone talks to until someone changes it on the sign-in screen.
const apiUrl = process.env.API_URL;

// iOS lets an app use the passkeys of only those sites that it named when it was built.
const passkeySites = apiUrl?.startsWith('https:') && {
  associatedDomains: [`webcredentials:${new URL(apiUrl).hostname}`],
};

export default ({ config }) => ({
  ...config,
  ios: { ...config.ios, ...passkeySites },
  extra: { ...config.extra, apiUrl },
});
