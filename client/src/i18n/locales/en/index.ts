import album from "./album.json";
import auth from "./auth.json";
import cheers from "./cheers.json";
import child from "./child.json";
import common from "./common.json";
import editor from "./editor.json";
import family from "./family.json";
import goals from "./goals.json";
import insights from "./insights.json";
import reminders from "./reminders.json";
import review from "./review.json";
import rhythm from "./rhythm.json";
import schedule from "./schedule.json";
import settings from "./settings.json";
import sync from "./sync.json";
import templates from "./templates.json";
import today from "./today.json";
import tour from "./tour.json";
import trail from "./trail.json";

export const english = {
  album,
  auth,
  cheers,
  child,
  common,
  editor,
  family,
  goals,
  insights,
  reminders,
  review,
  rhythm,
  schedule,
  settings,
  sync,
  templates,
  today,
  tour,
  trail,
};
