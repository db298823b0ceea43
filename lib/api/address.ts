/** The backend serves the web app, so by default it is at the page's own origin. */
export const backendAddress = (): string =>
  process.env.EXPO_PUBLIC_API_URL?.replace(/\/+$/, '') || (__DEV__ ? `http://${location.hostname}:4000` : '');
