/** The version of the records and of the protocol that carries them. */
export const FORMAT = 2;

/** Where a phone names its `FORMAT`; on a socket it is `auth.format`. Without it, ours is meant. */
export const FORMAT_HEADER = "Trail-Format";

/** How the server refuses a phone of another format. It applies nothing in either case. */
export const UPDATE_REQUIRED = { status: 426, code: "update_required" } as const;
export const SERVER_OUTDATED = { status: 409, code: "server_outdated" } as const;
