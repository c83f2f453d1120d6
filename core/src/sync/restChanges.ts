import * as z from "zod/mini";
import { pick } from "../collections";
import type { Patch } from "../model/familyData";
import { type Rest, type RestFields, restFieldsSchema } from "../model/records";
import { type Handlers, needPresentMember, needUnusedId, refuseProblem } from "./guards";
import { beats } from "./lastWrite";
import { needRoomForRest } from "./room";

const REST_FIELDS = z.keyof(restFieldsSchema).options;

export const restFieldsOf = (rest: RestFields): RestFields => pick(rest, REST_FIELDS);

export const withRest = (rest: Rest): Patch => ({ rests: { [rest.id]: rest } });

/** A rest is written whole. */
export const restBeats = (rest: Rest, held: Rest | undefined): boolean =>
  !held ||
  beats({ at: rest.at, value: restFieldsOf(rest) }, { at: held.at, value: restFieldsOf(held) });

export const restChanges: Handlers<"rest.set"> = {
  "rest.set": (data, change) => {
    const { restId: id, fields, at, day } = change;
    needPresentMember(data, change, fields.memberId);
    const held = data.rests[id];
    if (!held) needUnusedId(data, id);
    else if (held.memberId !== fields.memberId)
      refuseProblem({ field: "fields.memberId", code: "invalid" });
    const kept = held ? pick(held, ["createdOn", "lateDays"]) : { createdOn: day };
    const rest = { id, ...fields, at, ...kept };
    if (!restBeats(rest, held)) return {};
    if (!fields.cancelled && (!held || held.cancelled)) needRoomForRest(data);
    return withRest(rest);
  },
};
