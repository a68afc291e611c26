import { createWidget } from "expo-widgets";

import { WIDGET_NAME } from "@companion/core/glance/names";
import { redrawTimes } from "@companion/core/glance/schedule";
import type { Showing } from "@companion/sync/glance/publisher";
import StoreWidget from "@/components/glance/StoreWidget";

import { LOOK } from "./look";

export async function showOnWidget({ glance, now }: Showing): Promise<void> {
  // Creating it saves the layout, so the layout and the payload always match.
  createWidget(WIDGET_NAME, StoreWidget).updateTimeline(
    redrawTimes(glance, now).map((time) => ({
      date: new Date(time),
      props: { glance, look: LOOK },
    })),
  );
}
