import { sessionSchema, signInSchema, signUpSchema } from "@deulpan/domain";
import { hash, verify } from "@node-rs/argon2";
import type { Db } from "../db";
import {
  bearerToken,
  callerId,
  noContent,
  Refusal,
  signedIn,
  type Api,
} from "../http";
import { countAttempt, forgiveAttempts } from "./attempts";
import { endSession, startSession, type OnSessionsEnded } from "./sessions";
import { createUser, findUser, lockPassword } from "./users";

async function isRightPassword(
  passwordHash: string | null | undefined,
  password: string,
): Promise<boolean> {
  if (passwordHash) return verify(passwordHash, password);
  // The same work, so that the time taken does not tell who has an account.
  await hash(password);
  return false;
}

export function authRoutes(
  app: Api,
  { db }: { db: Db },
  onSessionsEnded: OnSessionsEnded,
): void {
  app.post(
    "/auth/signup",
    {
      config: { ignoresSession: true },
      schema: {
        summary: "Create an account",
        body: signUpSchema,
        response: { 201: sessionSchema },
      },
    },
    async (request, reply) => {
      const { email, password, displayName } = request.body;
      const passwordHash = await hash(password);
      const session = await db.transaction().execute(async (trx) => {
        const user = await createUser(trx, {
          email,
          displayName,
          passwordHash,
        });
        return user && startSession(trx, user);
      });
      if (!session) throw new Refusal("email_taken");
      return reply.code(201).send(session);
    },
  );

  app.post(
    "/auth/login",
    {
      config: { ignoresSession: true },
      schema: {
        summary: "Sign in with a password",
        body: signInSchema,
        response: { 200: sessionSchema },
      },
    },
    async ({ body: { email, password }, ip: address }) => {
      await countAttempt(db, { kind: "password", email, address });
      const user = await findUser(db, "email", email);
      const isRight = await isRightPassword(user?.passwordHash, password);
      if (!user || !isRight) throw new Refusal("wrong_credentials");
      return db.transaction().execute(async (trx) => {
        // Checking takes a while, and a password changed meanwhile must start no session.
        if (!(await lockPassword(trx, user)))
          throw new Refusal("wrong_credentials");
        await forgiveAttempts(trx, { email, address });
        return startSession(trx, user);
      });
    },
  );

  app.post(
    "/auth/logout",
    {
      onRequest: signedIn,
      schema: { summary: "End this session", response: { 204: noContent } },
    },
    async (request, reply) => {
      await endSession(db, bearerToken(request)!);
      await onSessionsEnded(callerId(request));
      return reply.code(204).send();
    },
  );
}
