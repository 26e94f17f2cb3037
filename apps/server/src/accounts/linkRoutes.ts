import {
  magicLinkSchema,
  redeemLinkSchema,
  sessionSchema,
} from "@deulpan/domain";
import { z } from "zod";
import type { Config } from "../config";
import type { Db } from "../db";
import { noContent, Refusal, sendPage, type Api } from "../http";
import type { SendMail } from "../mail";
import { countAttempt } from "./attempts";
import {
  linkMail,
  linkPage,
  linkTitle,
  noAccountMail,
  spentLinkPage,
} from "./linkWording";
import { isLinkLive, issueLink, redeemLink } from "./magicLinks";
import type { OnSessionsEnded } from "./sessions";

type LinkServices = { db: Db; config: Config; sendMail: SendMail | null };

export function linkRoutes(
  app: Api,
  { db, config, sendMail }: LinkServices,
  onSessionsEnded: OnSessionsEnded,
): void {
  app.post(
    "/auth/magic-link",
    {
      config: { ignoresSession: true },
      schema: {
        summary: "Mail a sign-in link; with displayName it signs up too",
        body: magicLinkSchema,
        response: { 202: noContent },
      },
    },
    async (request, reply) => {
      if (!sendMail) throw new Refusal("mail_unavailable");
      const { email } = request.body;
      await countAttempt(db, { kind: "link", email, address: request.ip });
      const token = await issueLink(db, request.body);
      const text = token
        ? linkMail(`${config.publicUrl}/auth/magic-link?token=${token}`)
        : noAccountMail;
      await sendMail({ to: email, subject: linkTitle, text });
      return reply.code(202).send();
    },
  );

  app.get(
    "/auth/magic-link",
    {
      schema: {
        summary: "The mailed link: a page into the app, which spends nothing",
        querystring: z.object({ token: z.string().default("") }),
      },
    },
    async ({ query: { token } }, reply) =>
      (await isLinkLive(db, token))
        ? sendPage(reply, { title: linkTitle, body: linkPage(token) })
        : sendPage(reply, {
            title: linkTitle,
            body: spentLinkPage,
            status: 410,
          }),
  );

  app.post(
    "/auth/magic-link/redeem",
    {
      config: { ignoresSession: true },
      schema: {
        summary: "Spend a link's token for a session",
        body: redeemLinkSchema,
        response: { 200: sessionSchema },
      },
    },
    async (request) => {
      const session = await redeemLink(db, request.body.token, request.ip);
      await onSessionsEnded(session.user.id);
      return session;
    },
  );
}
