import { randomUUID } from "node:crypto";
import type { Database } from "../../db/database.ts";
import { ProblemError } from "../../http/problem.ts";
import { hashPassword } from "../auth/passwords.ts";
import { insertUser, selectUsers } from "./queries.ts";
import type { NewUser, User } from "./schemas.ts";

export class UserService {
  constructor(private readonly database: Database) {}

  listUsers(orgId: string): Promise<User[]> {
    return selectUsers(this.database, orgId);
  }

  async createUser(
    { orgId, orgName }: Pick<User, "orgId" | "orgName">,
    { password, ...profile }: NewUser,
  ): Promise<User> {
    const user = { id: randomUUID(), ...profile, orgId };
    const isInserted = await insertUser(this.database, {
      ...user,
      passwordHash: await hashPassword(password),
    });
    if (!isInserted) throw new ProblemError("email_taken", `email ${user.email} is already registered`);
    return { ...user, orgName };
  }
}
