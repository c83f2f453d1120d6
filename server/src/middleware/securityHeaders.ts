import helmet from "helmet";

export const securityHeaders = helmet({
  contentSecurityPolicy: {
    directives: {
      // Avatars are picked as blobs and kept as data addresses.
      "img-src": ["'self'", "data:", "blob:"],
      "connect-src": ["'self'", "data:", "blob:"],
      "font-src": ["'self'", "data:"],
      "style-src": ["'self'", "'unsafe-inline'"],
      // A try-out on the home network is plain HTTP.
      "upgrade-insecure-requests": null,
    },
  },
  strictTransportSecurity: { includeSubDomains: false },
});
