/** Returns every required variable, with `serviceUrl` as the address of each external service. */
export function buildProductionEnvironment(databaseUrl, serviceUrl) {
  return {
    DATABASE_URL: databaseUrl,
    ACCOUNT_HASH_KEY: "k".repeat(32),
    IOS_BUNDLE_ID: "com.example.nightstop",
    GOOGLE_WEB_CLIENT_ID: "web-client-id",
    WEATHER_ATTRIBUTION_TEXT: "Test data",
    WEATHER_SOURCE_URL: serviceUrl,
    DELAY_FEED_URL: serviceUrl,
    PUSH_GATEWAY_URL: serviceUrl,
  };
}
