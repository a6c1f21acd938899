import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";

import { BrandHero, Button, HeroScrollContent, Icon, Row, spacing, Text } from "../../design-system";
import { CrewGroupForm } from "../profile/CrewGroupForm";

export function WelcomeScreen(): ReactElement {
  const navigation = useNavigation();

  return (
    <HeroScrollContent
      isHeroDark
      hero={
        <BrandHero
          title={"Every layover,\nalready planned."}
          message="Weather, packing and your wake-up call, straight from your schedule."
        />
      }
      footer={<Button label="Continue" onPress={() => navigation.navigate("SignIn")} />}
    >
      <CrewGroupForm />
      <Row gap="sm" justify="center" style={{ marginTop: spacing.lg }}>
        <Icon name="lock-closed" size={14} />
        <Text variant="caption" color="textSecondary">
          Your schedule stays on this phone.
        </Text>
      </Row>
    </HeroScrollContent>
  );
}
