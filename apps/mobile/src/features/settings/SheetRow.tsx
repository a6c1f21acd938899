import type { ComponentProps, ComponentType, ReactElement } from "react";

import { ListRow, useDisclosure } from "../../design-system";

interface SheetRowProps extends ComponentProps<typeof ListRow> {
  sheet: ComponentType<{ onClose: () => void }>;
}

/** A row that opens `sheet`. */
export function SheetRow({ sheet: RowSheet, ...rowProps }: SheetRowProps): ReactElement {
  const { isOpen, open, close } = useDisclosure();
  return (
    <>
      <ListRow {...rowProps} onPress={open} />
      {isOpen && <RowSheet onClose={close} />}
    </>
  );
}
