import type { ReactElement } from "react";

import { IconButton } from "./Button";
import { Column, Row } from "./layout";
import { playSelectionHaptic } from "./systemActions";
import { Text } from "./Text";

interface StepperProps {
  value: number;
  unit: string;
  caption: string;
  range: { min: number; max: number };
  step?: number;
  onChange: (value: number) => void;
}

export function Stepper({ value, unit, caption, range: { min, max }, step = 1, onChange }: StepperProps): ReactElement {
  function changeValue(delta: number): void {
    playSelectionHaptic();
    onChange(Math.min(max, Math.max(min, value + delta)));
  }

  return (
    <Row gap="md">
      <IconButton
        label="Decrease"
        icon="remove"
        variant="secondary"
        isDisabled={value <= min}
        onPress={() => changeValue(-step)}
      />
      <Column fill accessible aria-live="polite" align="center">
        <Text variant="metric">{`${value} ${unit}`}</Text>
        <Text variant="caption" color="textSecondary" align="center">
          {caption}
        </Text>
      </Column>
      <IconButton
        label="Increase"
        icon="add"
        variant="secondary"
        isDisabled={value >= max}
        onPress={() => changeValue(step)}
      />
    </Row>
  );
}
