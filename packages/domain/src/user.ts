import { z } from "zod";
import { textSchema } from "./fields";
import { limits } from "./limits";
import { storagePathSchema } from "./media";
import { problem } from "./problems";

const emailSchema = z
  .string(problem("emailInvalid"))
  .trim()
  .toLowerCase()
  .max(254)
  .regex(z.regexes.email);
const passwordSchema = z
  .string(problem("passwordLength"))
  .normalize("NFC")
  .min(limits.password.min)
  .max(limits.password.max);
const displayNameSchema = textSchema(limits.displayName, "displayNameLength");

export const signUpSchema = z.object({
  email: emailSchema,
  password: passwordSchema,
  displayName: displayNameSchema,
});
export type SignUp = z.input<typeof signUpSchema>;

export const signInSchema = z.object({
  email: emailSchema,
  password: z
    .string(problem("passwordRequired"))
    .normalize("NFC")
    .min(1)
    .max(limits.password.max, problem("passwordLength")),
});
export type SignIn = z.input<typeof signInSchema>;

export const magicLinkSchema = z.object({
  email: emailSchema,
  displayName: displayNameSchema.optional(),
});
export type MagicLinkRequest = z.input<typeof magicLinkSchema>;

export const redeemLinkSchema = z.object({ token: z.string().min(1).max(200) });

export const profileChangesSchema = z
  .object({
    displayName: displayNameSchema,
    password: passwordSchema,
    avatar: z.object({ storagePath: storagePathSchema }).nullable(),
  })
  .partial();
export type ProfileChanges = z.input<typeof profileChangesSchema>;

/** How a person is named on a record, comment, suggestion or mission. */
export const personSchema = z.object({
  id: z.string(),
  displayName: z.string(),
  avatarUrl: z.string().nullable(),
});
export type Person = z.infer<typeof personSchema>;

export const userSchema = personSchema.extend({
  createdAt: z.string(),
  recordCount: z.int(),
});
export type User = z.infer<typeof userSchema>;

/** A user as they see themselves: private records counted, address shown. */
export const accountSchema = userSchema.extend({ contactEmail: z.string() });
export type Account = z.infer<typeof accountSchema>;

export const sessionSchema = z.object({
  token: z.string(),
  user: accountSchema,
});
export type Session = z.infer<typeof sessionSchema>;
