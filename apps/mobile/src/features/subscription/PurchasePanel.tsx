import { useMutation, useQuery } from "@tanstack/react-query";
import type { ReactElement } from "react";

import { ErrorBanner } from "../../api/ErrorBanner";
import { Banner, Button, Card, CheckMark, Column, openUrl, Row, Skeleton, Text, useColors } from "../../design-system";
import type { Offer } from "../../platform/interfaces";
import { useServices } from "../../platform/services";
import { useProfile } from "../profile/profileStore";
import { storeEntitlement } from "./entitlementStore";

export function PurchasePanel(): ReactElement {
  const { billing, config } = useServices();
  const offerQuery = useQuery({
    queryKey: ["billing", "offer"],
    queryFn: () => billing.getOffer(),
    staleTime: 0,
    gcTime: 0,
  });
  const request = useMutation({
    mutationFn: (method: "purchase" | "restore") => billing[method](),
    onSuccess: storeEntitlement,
  });
  const pendingMethod = request.isPending ? request.variables : null;
  const offer = offerQuery.data;

  return (
    <Column gap="sm">
      {offerQuery.isPending && (
        <Card>
          <Skeleton label="Loading the plan" />
        </Card>
      )}
      {offer ? <PlanCard offer={offer} /> : <ErrorBanner title="Couldn't load the plan" error={offerQuery.error} />}
      <ErrorBanner
        title={request.variables === "purchase" ? "Couldn't start your free month" : "Couldn't restore"}
        error={request.error}
      />
      {request.data?.status === "inactive" && (
        <Banner tone="warning" title="Nothing to restore" message="This account has no active subscription." />
      )}

      {!offer && (
        <Button
          label={offerQuery.isFetching ? "Loading" : "Try again"}
          isLoading={offerQuery.isFetching}
          onPress={() => void offerQuery.refetch()}
        />
      )}
      {offer?.isTrialEligible === true && (
        <Button
          label="Start free month"
          isLoading={pendingMethod === "purchase"}
          onPress={() => request.mutate("purchase")}
        />
      )}
      {offer?.isTrialEligible === false && (
        <Button label="Contact support" onPress={() => openUrl(`mailto:${config.supportEmail}`)} />
      )}
      <Button
        label="Restore purchase"
        variant="plain"
        isLoading={pendingMethod === "restore"}
        onPress={() => request.mutate("restore")}
      />
    </Column>
  );
}

function PlanCard({ offer }: { offer: Offer }): ReactElement {
  const crewId = useProfile((profile) => profile.crewId);
  return (
    <Card style={{ borderWidth: 2, borderColor: useColors().primary }}>
      <Row gap="md">
        <Column fill>
          <Text variant="headline">{offer.monthlyPrice} a month</Text>
          <Text color="textSecondary">
            {offer.isTrialEligible
              ? "After your free month"
              : `Your free month is used, and the app can't take payments yet. To continue, send support your crew ID: ${crewId}`}
          </Text>
        </Column>
        {offer.isTrialEligible && <CheckMark isChecked />}
      </Row>
    </Card>
  );
}
