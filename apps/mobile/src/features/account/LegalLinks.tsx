import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";

import { openUrl, Row, TextButton } from "../../design-system";
import { useServices } from "../../platform/services";

export function LegalLinks(): ReactElement {
  const { termsUrl, supportEmail } = useServices().config;
  const navigation = useNavigation();
  const links = [
    { label: "Terms", onPress: () => openUrl(termsUrl) },
    { label: "Privacy", onPress: () => navigation.navigate("Privacy") },
    { label: "Support", onPress: () => openUrl(`mailto:${supportEmail}`) },
  ];

  return (
    <Row wrap gap="lg" justify="center">
      {links.map((link) => (
        <TextButton key={link.label} variant="caption" color="textSecondary" {...link} />
      ))}
    </Row>
  );
}
