import { randomUUID } from "node:crypto";
import type { Database } from "../../db/database.ts";
import type { NewUser, User } from "../users/schemas.ts";
import { UserService } from "../users/service.ts";
import { insertOrganization, selectOrganizationNames, updateOrganizationName } from "./queries.ts";
import type { Portal } from "./schemas.ts";

const PRODUCT_NAME = "Cairnfield";

export class OrganizationService {
  constructor(private readonly database: Database) {}

  async getPortal(): Promise<Portal> {
    const [firstName, secondName] = await selectOrganizationNames(this.database, 2);
    const hasOneOrganization = firstName !== undefined && secondName === undefined;
    return { product: "cairnfield", name: hasOneOrganization ? firstName : PRODUCT_NAME };
  }

  renameOrganization(orgId: string, name: string): Promise<void> {
    return updateOrganizationName(this.database, orgId, name);
  }

  /** Creates an organization with its first admin, and returns that admin. */
  createOrganization(name: string, admin: Omit<NewUser, "role">): Promise<User> {
    return this.database.transaction(async (transaction) => {
      const orgId = randomUUID();
      await insertOrganization(transaction, { id: orgId, name });
      return new UserService(transaction).createUser({ orgId, orgName: name }, { ...admin, role: "admin" });
    });
  }
}
