import { randomUUID } from "node:crypto";
import type { Database } from "../../db/database.ts";
import { hashPassword } from "../auth/passwords.ts";
import { insertUser } from "./queries.ts";
import type { NewUser, User } from "./schemas.ts";

export class UserService {
  constructor(private readonly database: Database) {}

  async createUser(
    { orgId, orgName }: Pick<User, "orgId" | "orgName">,
    { password, ...profile }: NewUser,
  ): Promise<User> {
    const user = { id: randomUUID(), ...profile, orgId };
    await insertUser(this.database, { ...user, passwordHash: await hashPassword(password) });
    return { ...user, orgName };
  }
}
