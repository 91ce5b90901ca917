export const DEMO_ORGANIZATION_NAME = "Alder Bay Council";
export const DEMO_PASSWORD = "cairnfield-demo";

export const DEMO_ADMIN = {
  email: "admin@alderbay.example",
  displayName: "Alex Morgan",
  password: DEMO_PASSWORD,
};
export const DEMO_FIELD_WORKER = {
  email: "field.worker@alderbay.example",
  displayName: "Field Worker",
  password: DEMO_PASSWORD,
};
export const DEMO_NEW_MEMBER = {
  email: "new.member@alderbay.example",
  displayName: "New Member",
  password: DEMO_PASSWORD,
};

/** The authors of the demo responses. */
export const DEMO_CREW = ["Priya Nair", "Tomos Evans", "Grace Okafor", "Owen Hughes", "Lena Kowalski"].map(
  (displayName) => ({
    email: `${displayName.toLowerCase().replace(" ", ".")}@alderbay.example`,
    displayName,
    password: DEMO_PASSWORD,
  }),
);

/** The provider that the development server at `publicUrl` runs. */
export function getDemoIdentityProvider(
  publicUrl: string,
): Record<"issuerUrl" | "clientId" | "clientSecret", string> {
  return { issuerUrl: `${publicUrl}/dev-identity`, clientId: "cairnfield", clientSecret: "cairnfield-demo" };
}
