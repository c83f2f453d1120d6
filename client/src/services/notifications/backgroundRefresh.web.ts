import type * as onPhones from "./backgroundRefresh";

/** A browser runs nothing for a closed page. */
export const enrolBackgroundRefresh: typeof onPhones.enrolBackgroundRefresh = async () => {};
