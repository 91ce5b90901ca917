import { useQuery } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { ssoSettingsQuery } from "~/api/organization";
import { Page } from "~/components/page";
import { QueryState } from "~/components/query-state";
import { AddressListPanel } from "~/features/addresses/address-list-panel";
import { DetailsPanel } from "./details-panel";
import { SsoPanel } from "./sso-panel";

export function OrganizationPage(): ReactNode {
  const query = useQuery(ssoSettingsQuery);
  return (
    <Page title="Organization" description="Settings that apply to every member and survey" isNarrow>
      <QueryState query={query}>
        {(settings) => (
          <>
            {/* The callback is on the server's PUBLIC_URL, which may not be this page's origin. */}
            <DetailsPanel serverUrl={new URL(settings.callbackUrl).origin} />
            <SsoPanel settings={settings} />
            <AddressListPanel />
          </>
        )}
      </QueryState>
    </Page>
  );
}
