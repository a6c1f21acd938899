import type { ReactElement } from "react";

import { Column, openUrl, spacing, Text, TextButton } from "../../design-system";
import type { WeatherByAirport } from "./samples";

export const DISCLAIMER =
  "A planning aid only. Confirm weather and operational facts with official sources and your company.";

/** The weather source's attribution and the disclaimer. */
export function WeatherFooter({ weatherByAirport }: { weatherByAirport: WeatherByAirport }): ReactElement {
  const { text, url } = Object.values(weatherByAirport).find(Boolean)?.attribution ?? {};

  return (
    <Column gap="xs" align="center" style={{ padding: spacing.sm }}>
      {text &&
        (url ? (
          <TextButton variant="captionStrong" label={text} onPress={() => openUrl(url)} />
        ) : (
          <Text variant="captionStrong" color="textSecondary">
            {text}
          </Text>
        ))}
      <Text variant="caption" color="textSecondary" align="center">
        {DISCLAIMER}
      </Text>
    </Column>
  );
}
