import { createLocalJWKSet, exportJWK, generateKeyPair, SignJWT, type JWTPayload } from "jose";

import type { TrustedIssuer } from "../src/modules/accounts/identityVerifier.ts";

const ISSUER = "nightstop-test-issuer";
const AUDIENCE = "nightstop-dev";
const TOKEN_LIFETIME_SECONDS = 600;

const { publicKey, privateKey } = await generateKeyPair("RS256");

/** Stands in for Apple and Google. Its key pair lasts for one process. */
export const testIssuer: TrustedIssuer = {
  issuer: ISSUER,
  audience: AUDIENCE,
  getKey: createLocalJWKSet({ keys: [await exportJWK(publicKey)] }),
};

export function signIdentityToken(claims: JWTPayload, now: Date): Promise<string> {
  const issuedAt = Math.floor(now.getTime() / 1000);
  return new SignJWT({ iss: ISSUER, aud: AUDIENCE, iat: issuedAt, exp: issuedAt + TOKEN_LIFETIME_SECONDS, ...claims })
    .setProtectedHeader({ alg: "RS256" })
    .sign(privateKey);
}
