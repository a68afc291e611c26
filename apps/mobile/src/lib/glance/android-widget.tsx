import { requireOptionalNativeModule } from "expo";
import { requestWidgetUpdate } from "react-native-android-widget";

import { EMPTY_GLANCE } from "@companion/core/glance/glance";
import { WIDGET_NAME } from "@companion/core/glance/names";
import { redrawTimes } from "@companion/core/glance/schedule";
import { stillFace } from "@companion/core/glance/still-face";
import type { Showing } from "@companion/sync/glance/publisher";
import { readGlance } from "@companion/sync/glance/read-glance";
import { systemClock } from "@companion/sync/ports";
import AndroidStoreWidget from "@/components/glance/AndroidStoreWidget";
import { openRealSync } from "@/lib/runtime/runtime";

/** Our own, in `modules/widget-alarm`. */
interface WidgetAlarm {
  redrawAt(widgetName: string, time: number): void;
}

/** Draws the widget, and has it drawn again when something that it shows ends. */
export async function showOnWidget({
  glance,
  now,
}: Pick<Showing, "glance" | "now">): Promise<void> {
  await requestWidgetUpdate({
    widgetName: WIDGET_NAME,
    renderWidget: ({ height }) => (
      <AndroidStoreWidget face={stillFace(glance, now)} height={height} />
    ),
  });
  const [, next] = redrawTimes(glance, now);
  if (next)
    requireOptionalNativeModule<WidgetAlarm>("WidgetAlarm")?.redrawAt(
      WIDGET_NAME,
      next,
    );
}

/** Runs with no screen: when a widget is added or resized, at its alarm, and every half hour. */
export async function redrawWidget(): Promise<void> {
  // The last picture cannot expire by itself, so a failed read replaces it too.
  const glance = await openRealSync()
    .then(readGlance)
    .catch(() => EMPTY_GLANCE);
  await showOnWidget({ glance, now: systemClock.now() });
}
