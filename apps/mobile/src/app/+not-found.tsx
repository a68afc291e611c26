import type { ReactElement } from "react";

import { Redirect } from "expo-router";

export default function NotFoundRoute(): ReactElement {
  return <Redirect href="/" />;
}
