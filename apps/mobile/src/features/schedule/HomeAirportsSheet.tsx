import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactElement } from "react";
import { useForm, useWatch } from "react-hook-form";
import { z } from "zod";

import { Button, FormField, Sheet } from "../../design-system";
import { findAirport, type Airport } from "../../geo/airports";
import { updateProfile } from "../profile/profileStore";
import { useHomeAirports } from "./scheduleStore";

const CODE_INPUT_PROPS = { autoCapitalize: "characters", autoCorrect: false } as const;

function findTypedAirport(text: string): Airport | undefined {
  return findAirport(text.replace(/\s/g, "").toUpperCase());
}

const formSchema = z.object({
  base: z.string().refine(findTypedAirport, "Enter one airport code, such as ATL."),
  home: z
    .string()
    .refine((text) => text.trim() === "" || findTypedAirport(text), "Enter one airport code, or leave this empty."),
});

export function HomeAirportsSheet({ onClose }: { onClose: () => void }): ReactElement {
  const [base = "", home = ""] = useHomeAirports();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { base, home },
  });
  const [baseAirport, homeAirport] = useWatch({ control, name: ["base", "home"] }).map(findTypedAirport);

  const saveAirports = handleSubmit((values) => {
    const codes = [values.base, values.home].flatMap((text) => findTypedAirport(text)?.code ?? []);
    updateProfile({ homeAirports: [...new Set(codes)] });
    onClose();
  });

  return (
    <Sheet title="Home airports" hasUnsavedChanges={formState.isDirty} onClose={onClose}>
      <FormField
        control={control}
        name="base"
        label="Base"
        hint={baseAirport?.name ?? "Other airports in the same city count too."}
        {...CODE_INPUT_PROPS}
      />
      <FormField
        control={control}
        name="home"
        label="Home, if you commute"
        hint={homeAirport?.name ?? "Nights there won't count as layovers."}
        {...CODE_INPUT_PROPS}
      />
      <Button label="Save" onPress={() => void saveAirports()} />
    </Sheet>
  );
}
