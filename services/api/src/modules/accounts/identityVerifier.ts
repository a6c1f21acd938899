import { createRemoteJWKSet, errors, jwtVerify, type JWTVerifyGetKey } from "jose";

import { ApiError } from "../../plugins/errors.ts";
import type { IdentityProviderName } from "./schemas.ts";

export interface TrustedIssuer {
  issuer: string | string[];
  audience: string;
  getKey: JWTVerifyGetKey;
}

type TrustedIssuers = Record<IdentityProviderName, TrustedIssuer>;

export interface IdentityVerifier {
  /** Returns the token's subject. Throws `identity_rejected`, or `service_unavailable` if the keys cannot be loaded. */
  verifyToken(provider: IdentityProviderName, identityToken: string, now: Date): Promise<string>;
}

export function buildPlatformIssuers(iosBundleId: string, googleWebClientId: string): TrustedIssuers {
  return {
    apple: {
      issuer: "https://appleid.apple.com",
      audience: iosBundleId,
      getKey: createRemoteJWKSet(new URL("https://appleid.apple.com/auth/keys")),
    },
    google: {
      issuer: ["https://accounts.google.com", "accounts.google.com"],
      audience: googleWebClientId,
      getKey: createRemoteJWKSet(new URL("https://www.googleapis.com/oauth2/v3/certs")),
    },
  };
}

/** Distinguishes a key server outage from a token whose key ID is unknown. */
function wrapKeyLookup(getKey: JWTVerifyGetKey): JWTVerifyGetKey {
  return async (header, token) => {
    try {
      return await getKey(header, token);
    } catch (error) {
      if (error instanceof errors.JWKSNoMatchingKey || error instanceof errors.JWKSMultipleMatchingKeys) throw error;
      throw new ApiError("service_unavailable", "The identity provider's keys could not be loaded");
    }
  };
}

export function createIdentityVerifier(issuers: TrustedIssuers): IdentityVerifier {
  return {
    async verifyToken(provider, identityToken, now) {
      const { issuer, audience, getKey } = issuers[provider];
      try {
        const { payload } = await jwtVerify<{ sub: string }>(identityToken, wrapKeyLookup(getKey), {
          issuer,
          audience,
          algorithms: ["RS256"],
          requiredClaims: ["exp", "sub"],
          // Apple's tokens can be valid for 24 hours.
          maxTokenAge: "1 hour",
          clockTolerance: "30 seconds",
          currentDate: now,
        });
        return payload.sub;
      } catch (error) {
        if (!(error instanceof errors.JOSEError)) throw error;
        throw new ApiError("identity_rejected", `identityToken was rejected: ${error.code}`);
      }
    },
  };
}
