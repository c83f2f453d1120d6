import auth from "./auth.json";
import cheers from "./cheers.json";
import child from "./child.json";
import common from "./common.json";
import reminders from "./reminders.json";
import rhythm from "./rhythm.json";
import sync from "./sync.json";
import today from "./today.json";
import tour from "./tour.json";
import trail from "./trail.json";

export const english = {
  auth,
  cheers,
  child,
  common,
  reminders,
  rhythm,
  sync,
  today,
  tour,
  trail,
};
