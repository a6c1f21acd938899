import { useState, type ReactElement } from "react";

import { copyText, IconButton, ListRow, Row } from "../../design-system";
import { useWifiPassword } from "./useWifiPassword";

export function WifiRow({ wifiName, passwordKey }: { wifiName: string; passwordKey: string | null }): ReactElement {
  const { data: password, isError } = useWifiPassword(passwordKey);
  const [isRevealed, setIsRevealed] = useState(false);
  const title = wifiName || "Wi-Fi";
  if (!passwordKey) return <ListRow icon="wifi" title={title} subtitle="No password saved" />;
  if (isError)
    return (
      <ListRow
        icon="wifi"
        title={title}
        subtitle="Couldn't read the password. Unlock your phone and reopen this layover."
      />
    );

  return (
    <ListRow
      icon="wifi"
      title={title}
      subtitle={isRevealed ? password : "•••••• · this phone only"}
      accessory={
        <Row style={{ marginHorizontal: -8 }}>
          <IconButton
            label={isRevealed ? "Hide password" : "Show password"}
            icon={isRevealed ? "eye-off-outline" : "eye-outline"}
            onPress={() => setIsRevealed(!isRevealed)}
          />
          <IconButton
            label="Copy password"
            icon="copy-outline"
            onPress={() => copyText(password ?? "", "Password copied")}
          />
        </Row>
      }
    />
  );
}
