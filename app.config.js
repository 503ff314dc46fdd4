// API_URL is the server that a phone talks to until someone changes it on the sign-in screen.
export default ({ config }) => ({ ...config, extra: { ...config.extra, apiUrl: process.env.API_URL } });
