import album from "./album.json";
import editor from "./editor.json";
import family from "./family.json";
import goals from "./goals.json";
import insights from "./insights.json";
import review from "./review.json";
import schedule from "./schedule.json";
import settings from "./settings.json";
import templates from "./templates.json";

/** Words that neither Today nor Welcome shows. */
export const laterEnglish = {
  album,
  editor,
  family,
  goals,
  insights,
  review,
  schedule,
  settings,
  templates,
};
