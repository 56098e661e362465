import type { MiddlewareHandler } from 'hono';
import { secureHeaders } from 'hono/secure-headers';

const SELF = "'self'";
const NONE = "'none'";

/** The web app keeps its token in localStorage, so no script may run unless this server sent it as a file. */
export function createSecurityHeaders(crashReportOrigin: string | undefined): MiddlewareHandler {
  return secureHeaders({
    contentSecurityPolicy: {
      defaultSrc: [NONE],
      scriptSrc: [SELF],
      // react-native-web and expo-font insert style elements at run time.
      styleSrc: [SELF, "'unsafe-inline'"],
      imgSrc: [SELF, 'blob:', 'data:'],
      fontSrc: [SELF],
      // three's loaders fetch embedded buffers and textures from blob: and data: URLs.
      connectSrc: [SELF, 'blob:', 'data:', ...(crashReportOrigin ? [crashReportOrigin] : [])],
      manifestSrc: [SELF],
      baseUri: [NONE],
      formAction: [NONE],
      frameAncestors: [NONE],
    },
    // Any opener policy clears `window.opener` when the sign-in popup returns from the identity provider.
    crossOriginOpenerPolicy: false,
    permissionsPolicy: { xrSpatialTracking: ['self'], camera: false, microphone: false, geolocation: false },
    strictTransportSecurity: 'max-age=31536000',
    xFrameOptions: 'DENY',
  });
}
