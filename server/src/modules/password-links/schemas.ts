import { z } from "zod";
import { identifierSchema, timestampSchema } from "../../http/schemas.ts";
import { memberSchema, newUserSchema, passwordSchema, userSchema } from "../users/schemas.ts";

export const passwordLinkSchema = z
  .object({ url: z.string().describe("Its fragment is the single-use token."), expiresAt: timestampSchema })
  .meta({ id: "PasswordLink" });

export const newInvitationSchema = newUserSchema.omit({ password: true }).meta({ id: "NewInvitation" });

export const invitationSchema = z
  .object({ member: memberSchema, link: passwordLinkSchema })
  .meta({ id: "Invitation" });

export const passwordLinkTokenSchema = z
  .object({ token: identifierSchema })
  .meta({ id: "PasswordLinkToken" });

export const passwordLinkDetailsSchema = userSchema
  .pick({ email: true, displayName: true, orgName: true, role: true })
  .extend({ isInvitation: z.boolean().describe("False for a password reset.") })
  .meta({ id: "PasswordLinkDetails" });

export const passwordLinkRedemptionSchema = z
  .object({ token: identifierSchema, password: passwordSchema })
  .meta({ id: "PasswordLinkRedemption" });

export type PasswordLink = z.output<typeof passwordLinkSchema>;
export type NewInvitation = z.output<typeof newInvitationSchema>;
export type Invitation = z.output<typeof invitationSchema>;
export type PasswordLinkDetails = z.output<typeof passwordLinkDetailsSchema>;
export type PasswordLinkRedemption = z.output<typeof passwordLinkRedemptionSchema>;
