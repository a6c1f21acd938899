import type { ReactElement } from "react";

import { Chip, Column, Row, Text, Touchable } from "../../src/design-system";

interface OptionGroupProps<Option> {
  label: string;
  options: readonly Option[];
  value?: Option;
  onSelect: (option: Option) => void;
}

export function OptionGroup<Option extends string | boolean>({
  label,
  options,
  value,
  onSelect,
}: OptionGroupProps<Option>): ReactElement {
  return (
    <Column gap="xs">
      <Text variant="overline" color="textSecondary">
        {label}
      </Text>
      <Row wrap gap="xs">
        {options.map((option) => (
          <Touchable key={String(option)} aria-label={`${label}: ${option}`} onPress={() => onSelect(option)}>
            <Chip
              label={String(option)}
              tone={option === value ? "primary" : "muted"}
              icon={option === value ? "checkmark" : undefined}
            />
          </Touchable>
        ))}
      </Row>
    </Column>
  );
}
