export const INVITATION_PATH = "/join";

/** The code follows the "#", which no browser sends to a server, so it stays out of logs. */
export const invitationLink = (serverUrl: string, code: string): string =>
  `${serverUrl}${INVITATION_PATH}#${code}`;

export const codeInLink = (link: string): string | undefined =>
  new RegExp(`${INVITATION_PATH}/?#([\\w-]{1,20})`).exec(link)?.[1];
